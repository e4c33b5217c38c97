import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { TideFormat } from "@/core/tides/tideFormat";
import { formatOffsetOver } from "@/core/time/clockText";
import { shiftDate, type PlainDate } from "@/core/time/plainDate";
import { portDay } from "@/core/time/portTime";
import type { Port } from "@/features/ports/port";
import { useDates, useNow, useToday } from "@/ui/Clock";
import { fill, Row, shrink } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";

// Points: the gutters, the chevron and Tomorrow together, and a letter of the port's name.
const BESIDE_NAME = 184;
const LETTER_WIDTH = 12.5;

type Props = {
  port: Port;
  /** The latest time on Home, which may be on a later day and so in another offset. */
  lastShownMs: number;
  format: TideFormat;
};

export function PortHeading({ port, lastShownMs, format }: Props) {
  const today = useToday(port);
  const { fromMs, toMs } = portDay(port, today);
  const portTime = [
    useDates().short(today).replaceAll(" ", "\u00a0"),
    format.time(useNow()),
    formatOffsetOver(port, { fromMs, toMs: Math.max(toMs, lastShownMs + 1) }),
  ].join("\u00a0· ");
  // A long name has its line to itself, and Tomorrow moves down beside the date.
  const isNameShort = useFits(BESIDE_NAME + port.name.length * LETTER_WIDTH);
  const tomorrow = <TomorrowLink date={shiftDate(today, 1)} />;

  return (
    <>
      <Row style={styles.nameLine}>
        <Tappable
          label={`${port.name}, change port`}
          onPress={() => router.navigate("/ports")}
          style={fill}
        >
          <Row gap={4}>
            <Text role="heading" variant="title" style={shrink}>
              {port.name}
            </Text>
            <Icon name="expand" size={22} tone="quiet" />
          </Row>
        </Tappable>
        {isNameShort && tomorrow}
      </Row>
      <Row style={styles.dateLine}>
        <Text variant="detail" tone="quiet" tabular maxScale={1.4} style={fill}>
          {portTime}
        </Text>
        {!isNameShort && tomorrow}
      </Row>
    </>
  );
}

function TomorrowLink({ date }: { date: PlainDate }) {
  return (
    <Tappable label="Tomorrow's tides" onPress={() => router.navigate(`/forecast/${date}`)}>
      <Row gap={0} style={[styles.pill, { backgroundColor: usePalette().card }]}>
        <Text variant="label" tone="water" maxScale={1.25}>
          Tomorrow
        </Text>
        <Icon name="forward" size={18} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  nameLine: { paddingLeft: 4, paddingTop: 2, zIndex: 1 },
  dateLine: { paddingLeft: 4, marginTop: -6, marginBottom: 4 },
  pill: { height: 34, paddingLeft: 14, paddingRight: 8, borderRadius: RADIUS.pill },
});
