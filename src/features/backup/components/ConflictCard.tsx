import { StyleSheet, View } from "react-native";
import type { Port } from "@/features/ports/port";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { Card } from "@/ui/Card";
import { useDates, useHourStyle } from "@/ui/Clock";
import { fill, Row, shrink, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import { SIDES, type Conflict, type Side } from "../conflicts";
import { describeCopy } from "../conflictText";

const SIDE_NAMES = { phone: "On this phone", backup: "In the backup" };

const KINDS = {
  port: { icon: "ports", lead: "" },
  level: { icon: "level", lead: "Water level at " },
  note: { icon: "notes", lead: "Note for " },
} as const;

type Props = { conflict: Conflict; port: Port; kept: Side; onChoose: (side: Side) => void };

/** The two copies of a port, a level or a note, as a pair of radio buttons. */
export function ConflictCard({ conflict, port, kept, onChoose }: Props) {
  const palette = usePalette();
  const isWide = useFits(560);
  const wording = {
    dates: useDates(),
    hourStyle: useHourStyle(),
    level: useTideFormat(port).level,
  };
  const { icon, lead } = KINDS[conflict.kind];

  const copies = SIDES.map((side) => {
    const { date, isNewer, content } = describeCopy(conflict, side, wording);
    const isKept = side === kept;
    const frame = isKept
      ? { borderColor: palette.water, backgroundColor: palette.page }
      : { borderColor: palette.line };
    const dot = isKept
      ? { borderColor: palette.water, borderWidth: 6 }
      : { borderColor: palette.fieldLine };

    return (
      <Tappable
        key={side}
        role="radio"
        label={[SIDE_NAMES[side], isNewer && "Newer", date, content].filter(Boolean).join(", ")}
        aria-checked={isKept}
        onPress={() => onChoose(side)}
        style={[styles.copy, frame, isWide && fill]}
      >
        <Spread>
          <Row style={shrink}>
            <View style={[styles.dot, dot]} />
            <Text variant="strong" style={shrink}>
              {SIDE_NAMES[side]}
            </Text>
          </Row>
          {isNewer && (
            <Text variant="label" tone="water">
              Newer
            </Text>
          )}
        </Spread>
        <Text variant="detail" tone="quiet">
          {date}
        </Text>
        <Text>{content}</Text>
      </Tappable>
    );
  });

  return (
    <Card role="radiogroup" aria-label={lead + port.name} style={styles.card}>
      <Row>
        <Icon name={icon} />
        <Text variant="heading" style={shrink}>
          {lead + port.name}
        </Text>
      </Row>
      <View style={[styles.copies, isWide && styles.abreast]}>{copies}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 10 },
  copies: { gap: 8 },
  abreast: { flexDirection: "row" },
  copy: {
    justifyContent: "flex-start",
    gap: 3,
    padding: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
});
