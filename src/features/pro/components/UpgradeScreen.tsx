import { inWords } from "@/core/text/numbers";
import { SEEDS } from "@/features/ports/seeds";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Masthead } from "@/ui/Masthead";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { usePurchase } from "../hooks/usePurchase";
import { MAX_PORTS, WEEK_DAYS } from "../limits";

export function UpgradeScreen() {
  const { isPro } = useSettings();
  const { send, pending } = usePurchase();

  const sends = (request: "buy" | "restore") => ({
    busy: pending === request,
    disabled: pending !== undefined,
    onPress: () => send(request),
  });
  const footer = (
    <>
      {!isPro && <Button label="Buy Pro" {...sends("buy")} />}
      <Button kind="secondary" label="Restore purchase" {...sends("restore")} />
    </>
  );

  return (
    <Screen title="Upgrade" footer={footer}>
      <ScrollBody>
        <Masthead
          title="Ebbmark Pro"
          message={isPro ? "You have Pro. Thank you!" : "Pay once. No subscription and no account."}
        />
        <CardList>
          <ListRow
            icon="ports"
            title={`All ${inWords(SEEDS.length)} ports`}
            detail="From Seattle to the Gold Coast."
          />
          <ListRow
            icon="calendar"
            title={`All ${inWords(WEEK_DAYS)} days`}
            detail="The week as a table and as a curve, with its best daylight low marked."
          />
          <ListRow
            icon="search"
            title="Your own harbours"
            detail={`Add custom ports from thousands of stations, up to ${MAX_PORTS} ports in all.`}
          />
          <ListRow
            icon="match"
            title="Calibration"
            detail="Match a tide table that you trust, or edit the harmonic constants."
          />
        </CardList>
      </ScrollBody>
    </Screen>
  );
}
