import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { hasTide } from "@/core/tides/engine";
import { tideNow } from "@/core/tides/tideNow";
import { LevelCard, SetLevelLink } from "@/features/level/components/LevelLinks";
import { levelNow } from "@/features/level/levelNow";
import { useActivePort } from "@/features/ports/activePort";
import { aboveDatum } from "@/features/ports/port";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { StationNotice } from "@/features/stations/components/StationNotice";
import { useNow } from "@/ui/Clock";
import { Column, Row, shrink, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { CurrentTide } from "./CurrentTide";
import { NextTurns } from "./NextTurns";
import { PortHeading } from "./PortHeading";

/** The port, its tide now and what comes next. A tall summary has a tablet's column to fill. */
export function TideSummary({ isTall = false }: { isTall?: boolean }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const nowMs = useNow();
  const now = tideNow(port, nowMs);
  const level = port.level && levelNow(port, port.level, nowMs, format);
  const timesAhead = [...now.nextTurns, level?.crossing].map((next) => next?.timeMs ?? nowMs);

  return (
    <Column style={[styles.summary, isTall && styles.tall]}>
      <PortHeading port={port} lastShownMs={Math.max(...timesAhead)} format={format} />
      <StationNotice port={port} />
      {hasTide(port) && (
        <>
          <CurrentTide now={now} format={format} isTall={isTall} />
          <Spread style={styles.links}>
            <DatumLink datum={port.datum} />
            {!level && <SetLevelLink />}
          </Spread>
          <Column gap={8} style={styles.ahead}>
            <NextTurns port={port} turns={now.nextTurns} format={format} isTall={isTall} />
            {level && (
              <LevelCard testID="level-now" text={level.text} detail={level.crossing?.countdown} />
            )}
          </Column>
        </>
      )}
    </Column>
  );
}

function DatumLink({ datum }: { datum: string | null }) {
  return (
    <Tappable
      label={`${aboveDatum(datum)}, about these tides`}
      onPress={() => router.navigate("/about")}
      style={styles.datum}
    >
      <Row gap={4}>
        <Text variant="detail" tone="quiet" style={shrink}>
          {aboveDatum(datum)}
        </Text>
        <Icon name="info" size={17} tone="quiet" />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER },
  tall: { flex: 1, paddingRight: 4, paddingBottom: GUTTER },
  ahead: { marginTop: "auto" },
  // A link is a thumb high, and its spare height tucks under the figure.
  links: { marginTop: -10, columnGap: 0 },
  datum: { flexShrink: 1, paddingHorizontal: 4 },
});
