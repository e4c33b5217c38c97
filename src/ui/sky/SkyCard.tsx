import { StyleSheet, View } from "react-native";
import type { MoonState } from "@/core/sky/moon";
import type { Sunlight } from "@/core/sky/sun";
import { formatDecimal } from "@/core/text/numbers";
import { Card } from "../Card";
import { Column, fill, Row } from "../Flex";
import { useFits } from "../Page";
import { Text } from "../Text";
import { MoonFace } from "./MoonFace";

const SUN_EVENT_NAMES = { sunrise: "Sunrise", sunset: "Sunset" };

// Points: the page's width up to the end of the moon's words, and a letter of the sun's.
const MOON_WIDTH = 280;
const LETTER_WIDTH = 7.2;

type Props = { moon: MoonState; sun: Sunlight; formatTime: (timeMs: number) => string };

export function SkyCard({ moon, sun, formatTime }: Props) {
  const direction = moon.waxing ? "Waxing" : "Waning";
  const lit = `${Math.round(moon.illumination * 100)}% lit`;
  const sunLines = describeSun(sun, formatTime);
  const longest = Math.max(...sunLines.map(({ length }) => length));
  const isSunBeside = useFits(MOON_WIDTH + longest * LETTER_WIDTH);

  return (
    <Card testID="sky" style={[styles.card, isSunBeside && styles.halves]}>
      <Row accessible gap={10} style={[styles.moon, isSunBeside && fill]}>
        <MoonFace moon={moon} size={42} />
        <Column fill>
          <Text variant="strong">
            {moon.phaseName}
            {moon.isPrincipalPhase && (
              <Text inline variant="detail" tone="quiet">{` · ${direction}`}</Text>
            )}
          </Text>
          <Text variant="detail" tone="quiet">
            {`${lit} · ${formatDecimal(moon.ageDays, 1)}\u00a0days\u00a0old`}
          </Text>
        </Column>
      </Row>
      <View accessible style={isSunBeside ? styles.sunBeside : styles.sunBelow}>
        {sunLines.map((line) => (
          <Text key={line} variant="detail" tone="quiet">
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}

function describeSun({ events, periods }: Sunlight, formatTime: Props["formatTime"]): string[] {
  if (events.length === 0) return [periods[0]!.light === "day" ? "No sunset" : "No sunrise"];
  return events.map(({ type, timeMs }) => `${SUN_EVENT_NAMES[type]} ${formatTime(timeMs)}`);
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 10, paddingLeft: 10, paddingRight: 12 },
  halves: { flexDirection: "row", alignItems: "center" },
  moon: { alignItems: "flex-start" },
  sunBeside: { alignItems: "flex-end", gap: 1, paddingTop: 1 },
  sunBelow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
    paddingLeft: 2,
  },
});
