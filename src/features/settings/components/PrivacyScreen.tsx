import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { SeaCard } from "@/ui/sea/SeaCard";

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollBody>
        <SeaCard>
          <ListRow
            icon="privacy"
            title="Ebbmark collects nothing"
            detail="There is no account, no tracking, no analytics and no advertising."
          />
        </SeaCard>
        <CardList>
          <ListRow
            icon="ports"
            title="No network and no location"
            detail="Tides and searches are worked out on your phone. The app never goes online, and never asks where you are."
          />
          <ListRow
            icon="lock"
            title="Your data stays on this phone"
            detail="Ports and notes are kept out of cloud backup and device transfer. They leave only when you share, print or export them. Anyone who has a backup file can read it."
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
