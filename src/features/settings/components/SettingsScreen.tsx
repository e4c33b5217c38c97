import Constants from "expo-constants";
import { router } from "expo-router";
import { BackupRows } from "@/features/backup/components/BackupRows";
import { CardList } from "@/ui/Card";
import { centredText } from "@/ui/Flex";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { SeaCard } from "@/ui/sea/SeaCard";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { useSettings } from "../hooks/useSettings";
import { DisplayChoices } from "./DisplayChoices";

export function SettingsScreen() {
  const { isPro } = useSettings();

  return (
    <Screen title="Settings">
      <ScrollBody>
        <SeaCard>
          <ListRow
            icon="pro"
            title="Ebbmark Pro"
            detail={isPro ? "Unlocked" : "Buy it, or restore a purchase"}
            onPress={() => router.navigate("/upgrade")}
          />
        </SeaCard>
        <DisplayChoices />
        <Section
          title="Your data"
          detail="It stays out of cloud backup, so export a copy before you change phones."
        >
          <BackupRows />
        </Section>
        <Section title="About">
          <CardList>
            <ListRow
              icon="warning"
              title="Disclaimer"
              detail="Sample data, with no weather or surge. Not for navigation."
              onPress={() => router.navigate("/settings/disclaimer")}
            />
            <ListRow
              icon="privacy"
              title="Privacy"
              onPress={() => router.navigate("/settings/privacy")}
            />
            <ListRow
              icon="credits"
              title="Credits"
              onPress={() => router.navigate("/settings/credits")}
            />
          </CardList>
        </Section>
        <Text variant="detail" tone="quiet" style={centredText}>
          {`Ebbmark ${Constants.expoConfig?.version}`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
