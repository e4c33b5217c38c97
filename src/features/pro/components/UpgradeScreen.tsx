import { router, useLocalSearchParams } from "expo-router";
import { inWords } from "@/core/text/numbers";
import { NEW_PORT_ID } from "@/features/ports/port";
import { SEEDS } from "@/features/ports/seeds";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useAdoption } from "@/features/stations/hooks/useAdoption";
import { useStation } from "@/features/stations/hooks/useStation";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { goBack } from "@/ui/navigation";
import { ShoreScreen } from "@/ui/sea/ShoreScreen";
import { usePurchase } from "../hooks/usePurchase";
import { WEEK_DAYS } from "../limits";

/** Opened for a station, it names that station, and unlocking Pro goes on to use or match it. */
export function UpgradeScreen() {
  const { isPro } = useSettings();
  const errand = useErrand();
  const { send, pending } = usePurchase(errand?.finish ?? goBack);

  const sends = (request: "buy" | "restore") => ({
    busy: pending === request,
    disabled: pending !== undefined,
    onPress: () => send(request),
  });
  const buttons = (
    <>
      {!isPro && <Button label="Buy Pro" {...sends("buy")} />}
      {isPro && errand && <Button label={errand.label} onPress={errand.finish} />}
      <Button kind="plain" label="Restore purchase" {...sends("restore")} />
    </>
  );

  return (
    <ShoreScreen
      title="Upgrade"
      headline={errand?.headline ?? "More harbours,\nfurther ahead"}
      message={isPro ? "You have Pro. Thank you!" : "Ebbmark Pro. Pay once, with no account."}
      crests={2 * WEEK_DAYS - 1}
      buttons={buttons}
    >
      <ListRow
        icon="search"
        title="Your own harbours"
        detail={`Thousands of places, and all ${inWords(SEEDS.length)} ports`}
      />
      <ListRow
        icon="calendar"
        title={`All ${inWords(WEEK_DAYS)} days, and any date`}
        detail="The week, the month and its best lows"
      />
      <ListRow
        icon="match"
        title="Calibration"
        detail="Match a tide table, or edit the constants"
      />
    </ShoreScreen>
  );
}

/** What the user was about to do with a station when Pro stopped them, if anything. */
function useErrand() {
  const link = useLocalSearchParams<{ station?: string; next?: "match" }>();
  const station = useStation(link.station);
  const { adopt } = useAdoption();
  if (!station) return undefined;

  if (link.next === "match") {
    const params = { id: NEW_PORT_ID, station: station.stationId };
    return {
      headline: `Get the tides near ${station.name}`,
      label: "Match my tide table",
      finish: () => router.replace({ pathname: "/ports/[id]/match", params }, { withAnchor: true }),
    };
  }
  return {
    headline: `Get the tides at ${station.name}`,
    label: "Use this port",
    finish: () => adopt(station),
  };
}
