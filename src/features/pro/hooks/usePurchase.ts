import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useServices } from "@/services/services";
import { showFailure, showToast } from "@/ui/overlays/Toasts";
import { useAction } from "@/ui/useAction";
import { buyPro, checkProAtLaunch, restorePro, type ProResult } from "../ownership";

const REQUESTS = { buy: buyPro, restore: restorePro };

type Request = keyof typeof REQUESTS;

/** Sends one request to the app store at a time, and moves on when it unlocks Pro. */
export function usePurchase(moveOn: () => unknown) {
  const { database, billing } = useServices();
  const navigation = useNavigation();
  const { run, isBusy } = useAction();
  const [latest, setLatest] = useState<Request>();

  const send = (request: Request) =>
    run(async () => {
      setLatest(request);
      const result = await REQUESTS[request](database, billing);
      announce(result);
      // The user may have left while the store was thinking.
      if (unlocksPro(result) && navigation.isFocused()) await moveOn();
    }, "Couldn't save Pro on this phone. Tap Restore to try again.");

  return { send, pending: isBusy ? latest : undefined };
}

/** Asks the app store once whether Pro is owned. Nothing waits for the answer. */
export function useLaunchCheck() {
  const { database, billing } = useServices();

  useEffect(() => {
    checkProAtLaunch(database, billing).then(
      (result) => result.status === "revoked" && announce(result),
      (error) => showFailure("Couldn't save the store's answer about Pro", error),
    );
  }, [database, billing]);
}

const MESSAGES = {
  purchased: "Pro is unlocked. Thank you!",
  owned: "Pro restored",
  not_owned: "No Pro purchase found",
  cancelled: "Purchase cancelled",
  unavailable: "Purchase unavailable, try later",
  revoked: "Pro is no longer active. Nothing was deleted.",
};

function unlocksPro({ status }: ProResult): boolean {
  return status === "purchased" || status === "owned";
}

function announce(result: ProResult) {
  const newPort = result.status === "revoked" ? result.newActivePort : undefined;
  const message = MESSAGES[result.status] + (newPort ? ` Now showing ${newPort.name}.` : "");
  showToast(message, unlocksPro(result) ? "success" : "error");
}
