import { StyleSheet } from "react-native";
import type { MoonState } from "@/core/sky/moon";
import type { Sunlight } from "@/core/sky/sun";
import { formatDecimal } from "@/core/text/numbers";
import { Card } from "../Card";
import { Column, Row, shrink, Spread } from "../Flex";
import { Icon } from "../Icon";
import { Tag } from "../Tag";
import { Text } from "../Text";
import { MoonGlyph } from "./MoonGlyph";

const SUN_EVENT_NAMES = { sunrise: "Sunrise", sunset: "Sunset" };

type Props = { moon: MoonState; sun: Sunlight; formatTime: (timeMs: number) => string };

export function SkyCard({ moon, sun, formatTime }: Props) {
  const direction = moon.waxing ? "Waxing" : "Waning";
  const lit = `${Math.round(moon.illumination * 100)}% lit`;

  return (
    <Card testID="sky" style={styles.card}>
      <Spread style={styles.halves}>
        <Row accessible gap={12} style={shrink}>
          <MoonGlyph moon={moon} size={46} />
          <Column style={shrink}>
            <Text variant="heading">
              {moon.phaseName}
              {moon.isPrincipalPhase && (
                <Text inline variant="detail" tone="quiet">{` · ${direction}`}</Text>
              )}
            </Text>
            <Text variant="detail" tone="quiet" tabular>
              {`${lit} · ${formatDecimal(moon.ageDays, 1)} days`}
            </Text>
          </Column>
        </Row>
        <Column gap={2}>
          {sun.events.map(({ type, timeMs }) => (
            <Row
              key={timeMs}
              accessible
              role="img"
              aria-label={`${SUN_EVENT_NAMES[type]} ${formatTime(timeMs)}`}
              gap={6}
            >
              <Icon name={type} size={18} tone="quiet" />
              <Text variant="detail" tone="quiet" tabular>
                {formatTime(timeMs)}
              </Text>
            </Row>
          ))}
          {sun.events.length === 0 &&
            (sun.periods[0]!.light !== "day" ? (
              <Tag icon="dark" text="No sunrise" />
            ) : (
              <Tag icon="daylight" text="No sunset" />
            ))}
        </Column>
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 11 },
  halves: { rowGap: 8 },
});
