import { StyleSheet, useWindowDimensions, View } from "react-native";
import { moonOfDay } from "@/core/sky/moon";
import { hasTide } from "@/core/tides/engine";
import { tidesOn } from "@/core/tides/tideSpan";
import { useActivePort } from "@/features/ports/activePort";
import { NoHarmonics } from "@/features/ports/components/NoHarmonics";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { PortNotices } from "@/features/stations/components/PortNotices";
import { TideChart } from "@/ui/chart/TideChart";
import { useNow, useToday } from "@/ui/Clock";
import { SkyCard } from "@/ui/sky/SkyCard";
import { GUTTER } from "@/ui/theme";
import { OnSea, usePalette } from "@/ui/Themed";

// Points. On a screen shorter than this Home may scroll, and the warning goes before the moon.
const SHORT_SCREEN = 740;

/** Today's curve, and in the deep water under it the moon and where the tides come from. */
export function Seascape() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const day = tidesOn(port, useToday(port));
  const moon = moonOfDay(day, useNow());
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const notices = <PortNotices port={port} />;

  return (
    <>
      {hasTide(port) ? (
        <TideChart grows endsInSea extent="day" tides={day} format={format} level={port.level} />
      ) : (
        <View style={styles.noTide}>
          <NoHarmonics />
        </View>
      )}
      <View
        style={[
          styles.deep,
          !hasTide(port) && styles.still,
          { backgroundColor: usePalette().seaDeep },
        ]}
      >
        <OnSea>
          {isShort && notices}
          <SkyCard moon={moon} sun={day.sun} formatTime={format.time} />
          {!isShort && notices}
        </OnSea>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  noTide: { flexGrow: 1, paddingHorizontal: GUTTER },
  // It laps the chart by a point, so that no seam shows where a size rounds to whole pixels.
  deep: { marginTop: -1, paddingTop: 3, paddingHorizontal: GUTTER },
  still: { paddingTop: GUTTER },
});
