import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollBody>
        <CardList>
          <ListRow
            icon="privacy"
            title="Ebbmark collects nothing"
            detail="There is no account, no tracking, no analytics and no advertising."
          />
          <ListRow
            icon="ports"
            title="No network and no location"
            detail="Tides are worked out on your phone. The app never goes online, and never asks where you are."
          />
          <ListRow
            icon="lock"
            title="Your data stays on this phone"
            detail="Ports and notes are kept out of cloud backup and device transfer. They leave only in a backup that you export, which anyone who has the file can read."
          />
          <ListRow
            icon="pro"
            title="Purchases go through your app store"
            detail="Ebbmark learns only whether you own Pro."
          />
        </CardList>
      </ScrollBody>
    </Screen>
  );
}
