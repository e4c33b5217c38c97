import { PlacardScreen } from "@/ui/PlacardScreen";
import { UpgradeButton } from "./UpgradeButton";

/** Shown in place of a Pro screen that a free user reaches by a link. */
export function LockedScreen({ title, message }: { title: string; message: string }) {
  return (
    <PlacardScreen screenTitle={title} icon="lock" title="Part of Ebbmark Pro" message={message}>
      <UpgradeButton label="See what Pro adds" />
    </PlacardScreen>
  );
}
