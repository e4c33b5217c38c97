import type { Station } from "@/features/ports/port";
import { useServices } from "@/services/services";
import { tapLightly } from "@/ui/feedback";
import { goHome } from "@/ui/navigation";
import { useAction } from "@/ui/useAction";
import { adoptStation } from "../stationActions";

/** Makes a station the active port and lands on Home. A refusal or a failure stays, with a toast. */
export function useAdoption() {
  const { database } = useServices();
  const { run, isBusy } = useAction();

  const adopt = (station: Station) =>
    run(async () => {
      await adoptStation(database, station);
      tapLightly();
      goHome();
    }, "Couldn't save the port. Try again.");

  return { adopt, isBusy };
}
