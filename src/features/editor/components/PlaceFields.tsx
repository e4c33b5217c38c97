import { useWatch } from "react-hook-form";
import { formatOffset } from "@/core/time/clockText";
import { Card } from "@/ui/Card";
import { ButtonField, FieldRow } from "@/ui/form/Field";
import { FormTextField } from "@/ui/form/TextField";
import { draftSchema, FIXED_OFFSET } from "../draft";
import { useEditor } from "./EditorStack";

export function PlaceFields() {
  const { form, open } = useEditor();
  const { control, setValue } = form;
  const [timeZone, offsetText] = useWatch({ control, name: ["timeZone", "tzOffsetMin"] });
  const offset = draftSchema.shape.tzOffsetMin.safeParse(offsetText).data;
  const number = { control, keyboard: "number" } as const;

  return (
    <Card>
      <FormTextField control={control} name="name" label="Name" keyboard="name" />
      <FieldRow>
        <FormTextField
          {...number}
          name="lat"
          label="Latitude"
          help="South is minus."
          minWidth={120}
        />
        <FormTextField
          {...number}
          name="lon"
          label="Longitude"
          help="West is minus."
          minWidth={120}
        />
      </FieldRow>
      <ButtonField
        label="Time zone"
        text={timeZone?.replaceAll("_", " ") ?? FIXED_OFFSET}
        help={
          timeZone
            ? "Adds summer time when it is in force."
            : "The same all year, with no summer time."
        }
        icon="forward"
        onPress={() => open("zone")}
      />
      <FormTextField
        {...number}
        name="tzOffsetMin"
        label="Offset (minutes)"
        help={`Standard time${offset === undefined ? "" : ` is ${formatOffset(offset)}`}. West is minus.`}
        onEdit={() => setValue("timeZone", null, { shouldDirty: true })}
      />
    </Card>
  );
}
