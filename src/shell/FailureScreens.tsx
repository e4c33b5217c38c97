import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { explain } from "@/core/failures";
import { Button } from "@/ui/Button";
import { Failure } from "@/ui/Failure";
import { goHome } from "@/ui/navigation";
import { MissingScreen } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Themed } from "@/ui/Themed";

export function CannotOpenScreen({ error, retry }: { error: unknown; retry: () => void }) {
  useEffect(() => hideSplash(), []);
  const cause = explain(error, "If the phone is short of storage, free some and try again.");

  return (
    <Themed appearance="system">
      <Screen>
        <ScrollBody>
          <Failure
            error={error}
            title="Couldn't open your data"
            message={`${cause} Nothing has been deleted.`}
          >
            <Button label="Try again" onPress={retry} />
          </Failure>
        </ScrollBody>
      </Screen>
    </Themed>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const recover = () => {
    goHome();
    void retry();
  };

  return (
    <Screen>
      <ScrollBody>
        <Failure
          error={error}
          title="Something went wrong"
          message="This screen couldn't be shown. Your saved ports and notes are safe."
        >
          <Button label="Back to Home" onPress={recover} />
        </Failure>
      </ScrollBody>
    </Screen>
  );
}

export function UnknownLinkScreen() {
  return <MissingScreen title="No such screen" message="That link leads nowhere in Ebbmark." />;
}
