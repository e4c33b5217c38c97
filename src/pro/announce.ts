import { showToast } from "@/ui/overlays/Toasts";
import type { ProResult } from "./ownership";

const MESSAGES = {
  purchased: "Pro is unlocked. Thank you!",
  owned: "Pro restored",
  not_owned: "No Pro purchase found",
  cancelled: "Purchase cancelled",
  unavailable: "Purchase unavailable, try later",
  revoked: "Pro is no longer active. Nothing was deleted.",
};

export function unlocksPro({ status }: ProResult): boolean {
  return status === "purchased" || status === "owned";
}

export function announce(result: ProResult) {
  const newPort = result.status === "revoked" ? result.newActivePort : undefined;
  const message = MESSAGES[result.status] + (newPort ? ` Now showing ${newPort.name}.` : "");
  showToast(message, unlocksPro(result) ? "success" : "error");
}
