import { router } from "expo-router";
import type { Port } from "@/features/ports/port";
import { Banner } from "@/ui/Banner";
import { useNow } from "@/ui/Clock";
import { useSource } from "../hooks/useStation";
import { isSampleData, type Source } from "../source";
import { listWarnings, nameGauge } from "../sourceText";

/** Home's line on where its tides come from, and how far to trust them. */
export function PortNotices({ port }: { port: Port }) {
  const source = useSource(port);
  const warnings = listWarnings(port, source ?? {}, useNow()).map(({ title }) => title);
  const leads = port.isCalibrated ? warnings : [nameOrigin(port, source), ...warnings];
  if (leads.length === 0) return null;

  return (
    <Banner
      slim
      lead={`${leads.join(". ")}.`}
      message="Not for navigation."
      onPress={() => router.navigate("/about")}
    />
  );
}

function nameOrigin(port: Port, source: Source | undefined): string {
  if (isSampleData(port)) return "Sample data";
  return source?.station ? nameGauge(source.station) : "Station data";
}
