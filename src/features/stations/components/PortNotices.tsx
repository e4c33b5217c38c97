import { router } from "expo-router";
import type { Port } from "@/features/ports/port";
import { Banner } from "@/ui/Banner";
import { usePortStation } from "../hooks/useStation";

/** Home's line about where its tides come from. */
export function PortNotices({ port }: { port: Port }) {
  const station = usePortStation(port);
  if (port.isCalibrated) return null;

  return (
    <Banner
      slim
      lead={station && !port.isBundled ? `${station.name} gauge.` : "Sample data."}
      message="Not for navigation."
      onPress={() => router.navigate("/about")}
    />
  );
}
