import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import type { PlainDate } from "@/core/time/plainDate";
import { Card } from "@/ui/Card";
import { useDates } from "@/ui/Clock";
import { shrink, Spread } from "@/ui/Flex";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/Themed";
import { MARKS } from "../dayRows";
import { useNoteCounts } from "../hooks/useNoteCounts";
import type { MonthLayout } from "../layout/monthLayout";
import { DayButtons, Drawing } from "./Drawing";
import { NoteKey } from "./Keys";

export function MonthCalendar({ open, layout }: { open: PlainDate[]; layout: MonthLayout }) {
  const { paths, scale } = layout;
  const palette = usePalette();
  const { weekdays } = useDates();
  const noteCounts = useNoteCounts(open);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Text key={weekday} variant="small" tone="quiet" maxScale={scale} style={styles.weekday}>
            {weekday.slice(0, "Mon".length)}
          </Text>
        ))}
      </View>
      <View>
        <Drawing figure={layout} moonSize={12}>
          <Path d={paths.best} fill={palette.warningFill} />
          <Path d={paths.rule} stroke={palette.line} />
          <Path d={paths.water} fill={palette.stripWater} />
          <Path
            d={paths.line + paths.today}
            fill="none"
            stroke={palette.water}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
          <Path d={paths.lows} fill={palette.card} stroke={palette.low} strokeWidth={1.25} />
        </Drawing>
        <DayButtons testID="month-day" days={layout.days} noteCounts={noteCounts} />
      </View>
      <Spread aria-hidden style={[styles.key, { borderColor: palette.line }]}>
        <Text variant="small" tone="quiet" style={shrink}>
          <Text inline variant="caption" tone="low">{`${MARKS.low} `}</Text>
          Height of the daylight low, – if none
        </Text>
        <NoteKey noteCounts={noteCounts} />
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  weekdays: { flexDirection: "row", paddingVertical: 6 },
  weekday: { flex: 1, textAlign: "center" },
  key: { paddingHorizontal: 12, paddingVertical: 6, borderTopWidth: 1 },
});
