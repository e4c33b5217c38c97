import { useState } from "react";
import { NoHarmonics } from "@/ports/components/NoHarmonics";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { describeFrame } from "@/ports/portText";
import { useSettings } from "@/preferences/hooks/useSettings";
import { hasTide } from "@/tides/engine";
import { UpgradeButton } from "@/tier/components/UpgradeButton";
import { useForecastDates } from "@/tier/hooks/useForecastDates";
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
      footer={!isPro && <UpgradeButton label="Upgrade to see all seven days" />}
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
