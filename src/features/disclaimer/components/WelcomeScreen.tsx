import { useState } from "react";
import { StyleSheet } from "react-native";
import { HEIGHT_UNITS, UNIT_NAMES } from "@/core/tides/heights";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { acceptDisclaimer, chooseUnit } from "@/features/settings/settingsRow";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { Column } from "@/ui/Flex";
import { ListRow } from "@/ui/ListRow";
import { ShoreScreen } from "@/ui/sea/ShoreScreen";
import { Segmented } from "@/ui/Segmented";
import { useAction } from "@/ui/useAction";
import { CAUTIONS } from "../cautions";

const UNITS = HEIGHT_UNITS.map((value) => ({ value, label: UNIT_NAMES[value] }));

/** Shown in place of every route until it is accepted. The button comes after the last caution. */
export function WelcomeScreen() {
  const { database } = useServices();
  const [unit, setUnit] = useState(useSettings().unit);
  const { run } = useAction();
  const accept = () =>
    run(async () => {
      await chooseUnit(database, unit);
      await acceptDisclaimer(database);
    }, "Couldn't save that. Try again.");

  return (
    <ShoreScreen
      headline="Ebbmark"
      message="Tides and moon, with no signal."
      control={
        <Column style={styles.units}>
          <Segmented label="Height unit" options={UNITS} value={unit} onChange={setUnit} />
        </Column>
      }
      crests={2}
      buttons={<Button label="I understand" onPress={accept} />}
    >
      {CAUTIONS.map((caution) => (
        <ListRow key={caution.title} {...caution} />
      ))}
    </ShoreScreen>
  );
}

const styles = StyleSheet.create({
  units: { maxWidth: 280, marginTop: 6 },
});
