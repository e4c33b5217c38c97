import { router } from "expo-router";
import { Button } from "@/ui/Button";
import { PlacardScreen } from "@/ui/Placard";

/** Shown in place of a Pro screen that a free user reaches by a link. */
export function LockedScreen({ title, message }: { title: string; message: string }) {
  return (
    <PlacardScreen screenTitle={title} icon="lock" title="Part of Ebbmark Pro" message={message}>
      <UpgradeButton label="See what Pro adds" />
    </PlacardScreen>
  );
}

export function UpgradeButton({ label }: { label: string }) {
  return <Button label={label} onPress={() => router.navigate("/upgrade")} />;
}
