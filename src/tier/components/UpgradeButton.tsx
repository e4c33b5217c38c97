import { Button } from "@/ui/Button";
import { openUpgrade } from "../links";

export function UpgradeButton({ label }: { label: string }) {
  return <Button label={label} onPress={openUpgrade} />;
}
