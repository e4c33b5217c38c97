import { useEffect } from "react";
import { useStore } from "@/storage/hooks/useStore";
import { showToast } from "@/ui/overlays/Toasts";
import { announce } from "../announce";
import { checkProAtLaunch } from "../ownership";
import { useBilling } from "./useBilling";

/** Asks the app store once whether Pro is owned. Nothing waits for the answer. */
export function useLaunchCheck() {
  const store = useStore();
  const billing = useBilling();

  useEffect(() => {
    checkProAtLaunch(store, billing).then(
      (result) => result.status === "revoked" && announce(result),
      () => showToast("Couldn't save the store's answer about Pro", "error"),
    );
  }, [store, billing]);
}
