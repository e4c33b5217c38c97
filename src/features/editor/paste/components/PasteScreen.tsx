import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { countOf } from "@/core/text/numbers";
import { useEditor } from "@/features/editor/components/EditorStack";
import { draftHarmonics } from "@/features/editor/draft";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FormTextField } from "@/ui/form/TextField";
import { useFormExit } from "@/ui/form/useFormExit";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Tag } from "@/ui/Tag";
import { isSameTable, pasteFormSchema } from "../pasteForm";
import { readConstants, type PastedTable } from "../readConstants";
import { PasteFacts } from "./PasteFacts";

export function PasteScreen() {
  const { fill } = useEditor();
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(pasteFormSchema),
    defaultValues: { text: "", unit: null, phaseOffsetMin: "", z0: "" },
  });
  const { finish } = useFormExit(formState.isDirty);
  const apply = handleSubmit((harmonics) => finish(() => fill(draftHarmonics(harmonics))));

  const [reading, setReading] = useState<ReturnType<typeof readConstants>>();
  const table = reading?.ok ? reading.table : undefined;

  // The user's answers outlast a correction, but not a change to another table.
  const answeredFor = useRef<PastedTable>(undefined);
  function read(text: string) {
    const result = text.trim() ? readConstants(text) : undefined;
    setReading(result);
    if (!result?.ok) return;
    const isCorrection = answeredFor.current && isSameTable(answeredFor.current, result.table);
    answeredFor.current = result.table;
    if (isCorrection) return;

    const { unit, phaseOffsetMin, z0 } = result.table.stated;
    setValue("unit", unit);
    setValue("phaseOffsetMin", String(phaseOffsetMin ?? ""));
    setValue("z0", String(z0 ?? ""));
  }

  return (
    <Screen title="Paste constants" footer={<Button label="Use these constants" onPress={apply} />}>
      <ScrollBody>
        <Card>
          <FormTextField
            control={control}
            name="text"
            label="Table of constants"
            placeholder={"Name  Amplitude  Phase\nM2  0.576  208.2\nS2  0.137  216.2"}
            help="From NOAA, XTide, t_tide or a spreadsheet, with its headings. It replaces the port's whole list."
            error={reading?.ok === false ? reading.message : undefined}
            keyboard="verbatim"
            multiline
            onEdit={read}
          />
          {table && (
            <Tag
              icon="active"
              tone="water"
              text={`Read ${countOf(table.rows.length, "constituent")}, skipped ${table.skipped}`}
            />
          )}
        </Card>
        {table && <PasteFacts control={control} statedOffset={table.stated.phaseOffsetMin} />}
      </ScrollBody>
    </Screen>
  );
}
