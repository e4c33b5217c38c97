import { Placard } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { UpgradeButton } from "./UpgradeButton";

/** Stands in for a Pro screen that a free user reaches by a link. */
export function LockedScreen({ title, message }: { title: string; message: string }) {
  return (
    <Screen title={title}>
      <ScrollBody>
        <Placard icon="lock" title="Part of Ebbmark Pro" message={message}>
          <UpgradeButton label="See what Pro adds" />
        </Placard>
      </ScrollBody>
    </Screen>
  );
}
