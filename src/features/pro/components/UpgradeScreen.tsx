import { useLocalSearchParams } from "expo-router";
import { inWords } from "@/core/text/numbers";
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

/** Opened for a station, it names that station, and unlocking Pro goes on to its tides. */
export function UpgradeScreen() {
  const { isPro } = useSettings();
  const station = useStation(useLocalSearchParams<{ station?: string }>().station);
  const { adopt } = useAdoption();
  const { send, pending } = usePurchase(station ? () => adopt(station) : goBack);

  const sends = (request: "buy" | "restore") => ({
    busy: pending === request,
    disabled: pending !== undefined,
    onPress: () => send(request),
  });
  const buttons = (
    <>
      {!isPro && <Button label="Buy Pro" {...sends("buy")} />}
      {isPro && station && <Button label="Use this port" onPress={() => adopt(station)} />}
      <Button kind="plain" label="Restore purchase" {...sends("restore")} />
    </>
  );

  return (
    <ShoreScreen
      title="Upgrade"
      headline={station ? `Get the tides at ${station.name}` : "More harbours,\nfurther ahead"}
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
