import { useController, useFieldArray, type UseFormReturn } from "react-hook-form";
import type { TideSite } from "@/core/tides/tideSpan";
import { formatOffset } from "@/core/time/clockText";
import type { PlainDate } from "@/core/time/plainDate";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useToday } from "@/ui/Clock";
import { ErrorText, Field } from "@/ui/form/Field";
import { ScrollBody } from "@/ui/ScrollBody";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { MAX_ENTRIES, MIN_ENTRIES } from "../fitToTable";
import type { ParsedTable, TableForm } from "../tableForm";
import { EntryCard } from "./EntryCard";

const CLOCKS = [
  { value: "local", label: "Local time" },
  { value: "standard", label: "Standard" },
  { value: "utc", label: "UTC" },
] as const;

type Props = {
  form: UseFormReturn<TableForm, unknown, ParsedTable>;
  site: TideSite;
  refusal: { message: string; entryIndex: number | null } | undefined;
};

export function TableFields({ form, site, refusal }: Props) {
  const { control, getValues, setValue } = form;
  const today = useToday(site);
  const { field: clock } = useController({ control, name: "clock" });
  const { fields, append, remove } = useFieldArray({ control, name: "entries" });
  const refusalAt = (index: number | null) =>
    refusal?.entryIndex === index ? refusal.message : undefined;
  const clockHelp = {
    local: "The time on a watch there, summer time included.",
    standard: `${formatOffset(site.tzOffsetMin)} all year, with no summer time.`,
    utc: "UTC or GMT all year.",
  };

  function addNext() {
    const { type, date } = getValues(`entries.${fields.length - 1}`);
    append(
      { type: type === "high" ? "low" : "high", date, time: "", height: "" },
      { focusName: `entries.${fields.length}.time` },
    );
  }

  // Tides are copied in order, so a date carries on to the blank entries after it.
  function setDateFrom(start: number, date: PlainDate) {
    getValues("entries").forEach(({ time }, index) => {
      if (index === start || (index > start && time === ""))
        setValue(`entries.${index}.date`, date, { shouldDirty: true });
    });
  }

  return (
    <ScrollBody>
      <Card>
        <Text tone="quiet">
          {`Copy ${MIN_ENTRIES} to ${MAX_ENTRIES} highs and lows from a table that you trust. A whole day's tides, or more, fit best.`}
        </Text>
        <Field label="The table's clock" help={clockHelp[clock.value]}>
          <Segmented
            label="The table's clock"
            options={CLOCKS}
            value={clock.value}
            onChange={clock.onChange}
          />
        </Field>
      </Card>
      {fields.map(({ id }, index) => (
        <EntryCard
          key={id}
          {...{ control, index, today }}
          refusal={refusalAt(index)}
          onDate={(date) => setDateFrom(index, date)}
          onRemove={fields.length > MIN_ENTRIES ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_ENTRIES && (
        <Button kind="secondary" icon="add" label="Add a tide" onPress={addNext} />
      )}
      <ErrorText message={refusalAt(null)} scrollsIntoView />
    </ScrollBody>
  );
}
