import { useState } from "react";
import { inWords } from "@/core/text/numbers";
import { hasTide } from "@/core/tides/engine";
import { useActivePort } from "@/features/ports/activePort";
import { NoHarmonics } from "@/features/ports/components/NoHarmonics";
import { describeFrame } from "@/features/ports/portText";
import { UpgradeButton } from "@/features/pro/components/Locked";
import { useForecastDates } from "@/features/pro/hooks/useTier";
import { WEEK_DAYS } from "@/features/pro/limits";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Segmented } from "@/ui/Segmented";
import { ForecastTable } from "./ForecastTable";
import { WeekCurve } from "./WeekCurve";

const VIEWS = [
  { value: "table", label: "Table" },
  { value: "curve", label: "Curve" },
] as const;

export function ForecastScreen() {
  const port = useActivePort();
  const { isPro, unit } = useSettings();
  const { span } = useForecastDates(port);
  const [view, setView] = useState<"table" | "curve">("table");

  return (
    <Screen
      title="Forecast"
      subtitle={describeFrame(port, span, unit)}
      footer={!isPro && <UpgradeButton label={`Upgrade to see all ${inWords(WEEK_DAYS)} days`} />}
    >
      {hasTide(port) ? (
        <ScrollBody>
          {isPro && <Segmented label="View" options={VIEWS} value={view} onChange={setView} />}
          {isPro && view === "curve" ? <WeekCurve /> : <ForecastTable />}
        </ScrollBody>
      ) : (
        <ScrollBody>
          <NoHarmonics />
        </ScrollBody>
      )}
    </Screen>
  );
}
