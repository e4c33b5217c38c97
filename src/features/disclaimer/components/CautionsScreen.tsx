import { router } from "expo-router";
import { useActivePort } from "@/features/ports/activePort";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Cautions } from "./Cautions";

export function CautionsScreen() {
  const port = useActivePort();
  const { isPro } = useSettings();

  return (
    <Screen title="Disclaimer">
      <ScrollBody>
        <Cautions />
        {!port.isCalibrated && (
          <Section title="For closer predictions">
            <CardList>
              <ListRow
                icon={isPro ? "edit" : "lock"}
                title={`Calibrate ${port.name}`}
                detail="With Pro, match it to a tide table that you trust, or enter verified constants."
                onPress={() =>
                  router.navigate(
                    isPro ? { pathname: "/ports/[id]", params: { id: port.id } } : "/upgrade",
                  )
                }
              />
            </CardList>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
