import type { ErrorBoundaryProps } from "expo-router";
import { Button } from "@/ui/Button";
import { goHome } from "@/ui/navigation";
import { PlacardScreen } from "@/ui/PlacardScreen";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const recover = () => {
    goHome();
    void retry();
  };

  return (
    <PlacardScreen
      icon="warning"
      title="Something went wrong"
      message="This screen couldn't be shown. Your saved ports and notes are safe."
    >
      <Button label="Back to Home" onPress={recover} />
    </PlacardScreen>
  );
}
