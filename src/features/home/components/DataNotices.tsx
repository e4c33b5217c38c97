import { router } from "expo-router";
import { seedOf } from "@/features/ports/bundledPorts";
import type { Port } from "@/features/ports/port";
import { describeCredit } from "@/features/ports/portText";
import { Banner } from "@/ui/Banner";
import { centredText } from "@/ui/Flex";
import { Text } from "@/ui/Text";

export function DataNotices({ port }: { port: Port }) {
  // The bundled stations are credited in Settings, which keeps Home to one screen.
  const isBundledStation = port.stationId === seedOf(port)?.stationId;
  const credit = isBundledStation ? undefined : describeCredit(port.stationId);

  return (
    <>
      {!port.isCalibrated && (
        <Banner
          lead="Sample data."
          message="Not for navigation."
          onPress={() => router.navigate("/settings/disclaimer")}
        />
      )}
      {credit !== undefined && (
        <Text variant="detail" tone="quiet" style={centredText}>
          {credit}
        </Text>
      )}
    </>
  );
}
