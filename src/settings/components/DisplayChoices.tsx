import { useSettings } from "@/preferences/hooks/useSettings";
import { chooseAppearance, chooseUnit } from "@/preferences/settingsRow";
import { useStore } from "@/storage/hooks/useStore";
import { HEIGHT_UNITS, UNIT_NAMES } from "@/tides/heights";
import { Card } from "@/ui/Card";
import { Field } from "@/ui/form/Field";
import { SelectField } from "@/ui/form/SelectField";
import { showToast } from "@/ui/overlays/Toasts";
import { Segmented } from "@/ui/Segmented";
import { APPEARANCE_NAMES, APPEARANCES } from "@/ui/theme";

const UNITS = HEIGHT_UNITS.map((value) => ({ value, label: `${UNIT_NAMES[value]} (${value})` }));

const LOOKS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_NAMES[value] }));

const reportFailure = () => showToast("Couldn't save that setting", "error");

export function DisplayChoices() {
  const store = useStore();
  const { unit, appearance } = useSettings();

  return (
    <Card>
      <SelectField
        label="Height unit"
        options={UNITS}
        value={unit}
        onChange={(choice) => chooseUnit(store, choice).catch(reportFailure)}
      />
      <Field label="Appearance" help="Red night keeps your eyes used to the dark.">
        <Segmented
          label="Appearance"
          options={LOOKS}
          value={appearance}
          onChange={(choice) => chooseAppearance(store, choice).catch(reportFailure)}
        />
      </Field>
    </Card>
  );
}
