import { createContext, use, useDeferredValue, useState, type PropsWithChildren } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { tidesOn, type TideSite } from "@/core/tides/tideSpan";
import { formatOffset } from "@/core/time/clockText";
import { offsetAt } from "@/core/time/portTime";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { Card } from "@/ui/Card";
import { TideChart, useChartHeight } from "@/ui/chart/TideChart";
import { useNow, useToday } from "@/ui/Clock";
import { centredText } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { siteOf } from "../draft";
import { useEditor } from "./EditorStack";

type Previewed = {
  /** The tide that the form describes now, unless it is half typed. */
  site?: TideSite;
  /** The last that it did describe, for what should hold still during typing. */
  lastSite?: TideSite;
};

const PreviewContext = createContext<Previewed>({});

export function usePreview(): Previewed {
  return use(PreviewContext);
}

/** Parses the form once per keystroke, for every part of the editor that previews it. */
export function PreviewProvider({ children }: PropsWithChildren) {
  const { control } = useEditor().form;
  const site = useDeferredValue(useWatch({ control, compute: siteOf }));
  const [lastSite, setLastSite] = useState(site);
  if (site && site !== lastSite) setLastSite(site);

  const preview = { site, lastSite };
  return <PreviewContext value={preview}>{children}</PreviewContext>;
}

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

function PreviewChart({ site }: { site: TideSite }) {
  const today = useToday(site);
  const day = tidesOn(site, today);
  return <TideChart extent="day" tides={day} format={useTideFormat(site)} level={null} />;
}

const styles = StyleSheet.create({
  waiting: { alignItems: "center", justifyContent: "center" },
});
