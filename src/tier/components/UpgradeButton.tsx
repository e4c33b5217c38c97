import { router } from "expo-router";
import { Button } from "@/ui/Button";

export function openUpgrade() {
  router.navigate("/upgrade");
}

export function UpgradeButton({ label }: { label: string }) {
  return <Button label={label} onPress={openUpgrade} />;
}
