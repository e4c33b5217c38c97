import { router, usePathname, type ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { explain } from "@/core/failures";
import { useActivePort } from "@/features/ports/activePort";
import { Button } from "@/ui/Button";
import { Failure } from "@/ui/Failure";
import { Column } from "@/ui/Flex";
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

/** Stands in for a screen that threw. Home may be that screen, so this leads past it too. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const [isHome] = useState(usePathname() === "/");
  const port = useActivePort();
  const [portAtFault] = useState(port);

  useEffect(() => {
    if (port !== portAtFault) void retry();
  }, [port, portAtFault, retry]);

  const recover = () => {
    goHome();
    void retry();
  };

  return (
    <Screen>
      <ScrollBody>
        <Failure
          title="Something went wrong"
          message="This screen couldn't be shown. Your saved ports and notes are safe."
          error={error}
        >
          <Column gap={8}>
            <Button label={isHome ? "Try again" : "Back to Home"} onPress={recover} />
            <Button
              kind="secondary"
              label="Choose another port"
              onPress={() => router.navigate("/ports")}
            />
            <Button
              kind="secondary"
              label="Export from Settings"
              onPress={() => router.navigate("/settings")}
            />
          </Column>
        </Failure>
      </ScrollBody>
    </Screen>
  );
}

export function UnknownLinkScreen() {
  return <MissingScreen title="No such screen" message="That link leads nowhere in Ebbmark." />;
}
