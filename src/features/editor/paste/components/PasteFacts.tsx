import { useController, type Control } from "react-hook-form";
import type { Harmonics } from "@/core/tides/engine";
import { useEditor } from "@/features/editor/components/EditorStack";
import { draftSchema } from "@/features/editor/draft";
import { Card } from "@/ui/Card";
import { ErrorText, Field } from "@/ui/form/Field";
import { SelectField } from "@/ui/form/SelectField";
import { FormTextField } from "@/ui/form/TextField";
import { Segmented } from "@/ui/Segmented";
import { PASTE_UNITS, phaseZoneOptions, type PasteForm } from "../pasteForm";

const UNITS = PASTE_UNITS.map((unit) => ({ value: unit, label: unit }));

type Props = { control: Control<PasteForm, unknown, Harmonics>; statedOffset: number | null };

/** What a table's numbers can't say for themselves. */
export function PasteFacts({ control, statedOffset }: Props) {
  const { form } = useEditor();
  const portOffset = draftSchema.shape.tzOffsetMin.safeParse(form.getValues("tzOffsetMin")).data;
  const { field: unit, fieldState: unitState } = useController({
    control,
    name: "unit",
    // Z0's limit depends on the unit.
    rules: { deps: "z0" },
  });
  const { field: zone, fieldState: zoneState } = useController({ control, name: "phaseOffsetMin" });

  return (
    <Card>
      <Field label="Amplitudes are in">
        <Segmented
          label="Amplitudes are in"
          options={UNITS}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Field>
      <ErrorText message={unitState.error?.message} scrollsIntoView />
      <SelectField
        label="Phases are in"
        help="Check the source. NOAA's page looks the same either way, and the wrong zone puts tides hours out."
        options={phaseZoneOptions(portOffset, statedOffset)}
        value={zone.value}
        onChange={zone.onChange}
      />
      <ErrorText message={zoneState.error?.message} scrollsIntoView />
      <FormTextField
        control={control}
        name="z0"
        label={`Z0 (${unit.value ?? "in the same unit"})`}
        help="Mean sea level above the chart datum. On NOAA's datums page, it is MSL minus MLLW."
        keyboard="number"
      />
    </Card>
  );
}
