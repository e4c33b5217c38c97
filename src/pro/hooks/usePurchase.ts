import { useNavigation } from "expo-router";
import { useState } from "react";
import { useStore } from "@/storage/hooks/useStore";
import { useAction } from "@/ui/hooks/useAction";
import { goBack } from "@/ui/navigation";
import { announce, unlocksPro } from "../announce";
import { buyPro, restorePro } from "../ownership";
import { useBilling } from "./useBilling";

const REQUESTS = { buy: buyPro, restore: restorePro };

type Request = keyof typeof REQUESTS;

/** Sends one request to the app store at a time, and goes back when it unlocks Pro. */
export function usePurchase() {
  const store = useStore();
  const billing = useBilling();
  const navigation = useNavigation();
  const { run, isBusy } = useAction();
  const [latest, setLatest] = useState<Request>();

  const send = (request: Request) =>
    run(async () => {
      setLatest(request);
      const result = await REQUESTS[request](store, billing);
      announce(result);
      // The user may have left while the store was thinking.
      if (unlocksPro(result) && navigation.isFocused()) goBack();
    }, "Couldn't save Pro on this phone. Tap Restore to try again.");

  return { send, pending: isBusy ? latest : undefined };
}
