import { useSettings } from "@/preferences/hooks/useSettings";
import { chooseAppearance, chooseUnit } from "@/preferences/settingsRow";
import { useStore } from "@/storage/hooks/useStore";
import { HEIGHT_UNITS, UNIT_NAMES } from "@/tides/heights";
import { Card } from "@/ui/Card";
import { Field } from "@/ui/form/Field";
import { SelectField } from "@/ui/form/SelectField";
import { showToast } from "@/ui/overlays/Toasts";
import { Segmented } from "@/ui/Segmented";

const UNITS = HEIGHT_UNITS.map((value) => ({ value, label: `${UNIT_NAMES[value]} (${value})` }));

const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "red", label: "Red night" },
] as const;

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
          options={APPEARANCES}
          value={appearance}
          onChange={(choice) => chooseAppearance(store, choice).catch(reportFailure)}
        />
      </Field>
    </Card>
  );
}
