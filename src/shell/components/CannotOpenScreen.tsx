import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { explain } from "@/text/Refusal";
import { Button } from "@/ui/Button";
import { PlacardScreen } from "@/ui/PlacardScreen";
import { Themed } from "@/ui/Themed";

export function CannotOpenScreen({ error, retry }: { error: unknown; retry: () => void }) {
  useEffect(() => hideSplash(), []);
  const cause = explain(error, "If the phone is short of storage, free some and try again.");

  return (
    <Themed appearance="system">
      <PlacardScreen
        icon="warning"
        title="Couldn't open your data"
        message={`${cause} Nothing has been deleted.`}
      >
        <Button label="Try again" onPress={retry} />
      </PlacardScreen>
    </Themed>
  );
}
