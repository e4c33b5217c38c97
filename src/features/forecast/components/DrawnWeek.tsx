import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import { TURN_NAMES } from "@/core/tides/tideFormat";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/Themed";
import { MARKS } from "../dayRows";
import type { NoteCounts } from "../hooks/useNoteCounts";
import type { WeekLayout } from "../layout/weekLayout";
import { BAR_THICKNESS } from "../layout/weekRow";
import { DayButtons, Drawing } from "./Drawing";
import { NoteKey } from "./Keys";

type Props = { layout: WeekLayout; noteCounts: NoteCounts };

/** The table's key, and a curve for each day with its highs above and its lows below. */
export function DrawnWeek({ layout, noteCounts }: Props) {
  const palette = usePalette();
  const { paths } = layout;
  const night = { backgroundColor: palette.stripNight, borderColor: palette.fieldLine };

  return (
    <>
      <View aria-hidden style={styles.key}>
        <Text variant="small" tone="quiet" style={styles.range}>{`${MARKS.range} Range`}</Text>
        <Text variant="caption" tone="water">{`${MARKS.high} ${TURN_NAMES.high}`}</Text>
        <Text
          variant="caption"
          tone="low"
          style={styles.low}
        >{`${MARKS.low} ${TURN_NAMES.low}`}</Text>
        <NoteKey noteCounts={noteCounts} />
        <View style={[styles.night, night]} />
        <Text variant="small" tone="quiet">
          Night
        </Text>
      </View>
      <View>
        <Drawing figure={layout} moonSize={16}>
          <Path d={paths.sky} fill={palette.stripDay} />
          <Path d={paths.twilight} fill={palette.stripNight} fillOpacity={0.5} />
          <Path d={paths.night} fill={palette.stripNight} />
          <Path d={paths.water} fill={palette.stripWater} />
          <Path d={paths.rule} stroke={palette.line} />
          <Path d={paths.line} fill="none" stroke={palette.water} strokeWidth={1.75} />
          <Path d={paths.now} stroke={palette.text} strokeWidth={2} strokeLinecap="round" />
          <Path d={paths.highs} fill={palette.water} stroke={palette.water} strokeWidth={1.5} />
          <Path d={paths.lows} fill={palette.card} stroke={palette.low} strokeWidth={1.5} />
          <Path
            testID="level-bars"
            d={paths.bars}
            stroke={palette.level}
            strokeWidth={BAR_THICKNESS}
            strokeLinecap="round"
          />
        </Drawing>
        <DayButtons testID="forecast-day" days={layout.days} noteCounts={noteCounts} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  range: { marginRight: "auto" },
  low: { marginLeft: 6, marginRight: "auto" },
  night: {
    width: 14,
    height: 11,
    marginLeft: 4,
    borderRadius: 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
