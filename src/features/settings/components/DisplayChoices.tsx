import { HEIGHT_UNITS, UNIT_NAMES } from "@/core/tides/heights";
import { useServices } from "@/services/services";
import { Card } from "@/ui/Card";
import { Field } from "@/ui/form/Field";
import { SelectField } from "@/ui/form/SelectField";
import { showFailure } from "@/ui/overlays/Toasts";
import { Segmented } from "@/ui/Segmented";
import { APPEARANCE_NAMES, APPEARANCES } from "@/ui/theme";
import { useSettings } from "../hooks/useSettings";
import { chooseAppearance, chooseUnit } from "../settingsRow";

const UNITS = HEIGHT_UNITS.map((value) => ({ value, label: `${UNIT_NAMES[value]} (${value})` }));

const LOOKS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_NAMES[value] }));

const reportFailure = (error: unknown) => showFailure("Couldn't save that setting", error);

export function DisplayChoices() {
  const { database } = useServices();
  const { unit, appearance } = useSettings();

  return (
    <Card>
      <SelectField
        label="Height unit"
        options={UNITS}
        value={unit}
        onChange={(choice) => chooseUnit(database, choice).catch(reportFailure)}
      />
      <Field label="Appearance" help="Red night keeps your eyes used to the dark.">
        <Segmented
          label="Appearance"
          options={LOOKS}
          value={appearance}
          onChange={(choice) => chooseAppearance(database, choice).catch(reportFailure)}
        />
      </Field>
    </Card>
  );
}
