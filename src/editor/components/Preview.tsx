import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { TideChart, useChartHeight } from "@/chart/components/TideChart";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import { tidesOn, type TideSite } from "@/tides/tideSpan";
import { formatOffset } from "@/time/clockText";
import { useNow, useToday } from "@/time/hooks/useClock";
import { offsetAt } from "@/time/portTime";
import { Card } from "@/ui/Card";
import { centredText } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { usePreview } from "../hooks/usePreview";

/** Today's curve from the form. Once shown it keeps its room, so no field jumps under the caret. */
export function Preview() {
  const { site, lastSite } = usePreview();
  const nowMs = useNow();
  const height = useChartHeight();
  if (!lastSite) return null;

  return (
    <Section title={site ? `Today · ${formatOffset(offsetAt(site, nowMs))}` : "Today"}>
      {site ? (
        <PreviewChart site={site} />
      ) : (
        <Card style={[styles.waiting, { height }]}>
          <Icon name="level" size={32} tone="quiet" />
          <Text tone="quiet" style={centredText}>
            The curve shows when the offset and the constants are complete.
          </Text>
        </Card>
      )}
    </Section>
  );
}

const PreviewChart = memo(function PreviewChart({ site }: { site: TideSite }) {
  const today = useToday(site);
  const day = useMemo(() => tidesOn(site, today), [site, today]);
  return <TideChart extent="day" tides={day} format={useTideFormat(site)} level={null} />;
});

const styles = StyleSheet.create({ waiting: { alignItems: "center", justifyContent: "center" } });
