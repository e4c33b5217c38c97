import { useController, useFieldArray, useFormState } from "react-hook-form";
import { HEIGHT_UNITS, UNIT_NAMES } from "@/core/tides/heights";
import { formatOffset } from "@/core/time/clockText";
import type { PlainDate } from "@/core/time/plainDate";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ChoiceField, ErrorText } from "@/ui/form/Field";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";
import { MATCH_TITLE } from "../matchText";
import { MAX_TIDES, MIN_TIDES } from "../tableForm";
import { useMatch } from "./MatchLayout";
import { TideCard } from "./TideCard";

const CLOCKS = [
  { value: "local", label: "Local time" },
  { value: "standard", label: "Standard" },
  { value: "utc", label: "UTC" },
] as const;

const UNITS = HEIGHT_UNITS.map((value) => ({ value, label: UNIT_NAMES[value] }));

/** Takes the highs and lows of the user's tide table. */
export function TidesScreen() {
  const { form, showReport } = useMatch();
  const { control, getValues, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "tides" });
  const { errors } = useFormState({ control, name: "tides" });

  function addNext() {
    const { type, date } = getValues(`tides.${fields.length - 1}`);
    append(
      { type: type === "high" ? "low" : "high", date, time: "", height: "" },
      { focusName: `tides.${fields.length}.time` },
    );
  }

  // Tides are copied in order, so a date carries on to the blank ones after it.
  function setDateFrom(start: number, date: PlainDate) {
    getValues("tides").forEach(({ time }, index) => {
      if (index === start || (index > start && time === ""))
        setValue(`tides.${index}.date`, date, { shouldDirty: true });
    });
  }

  return (
    <Screen title={MATCH_TITLE} footer={<Button label="Match" onPress={showReport} />}>
      <ScrollBody>
        <TableFacts />
        {fields.map(({ id }, index) => (
          <TideCard
            key={id}
            index={index}
            onDate={(date) => setDateFrom(index, date)}
            onRemove={fields.length > MIN_TIDES ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < MAX_TIDES && (
          <Button kind="secondary" icon="add" label="Add a tide" onPress={addNext} />
        )}
        <ErrorText message={errors.tides?.root?.message} scrollsIntoView />
      </ScrollBody>
    </Screen>
  );
}

function TableFacts() {
  const { site, form } = useMatch();
  const { field: clock } = useController({ control: form.control, name: "clock" });
  const { field: unit } = useController({ control: form.control, name: "unit" });
  const clockHelp = {
    local: "The time on a watch there, summer time included.",
    standard: `${formatOffset(site.tzOffsetMin)} all year, with no summer time.`,
    utc: "UTC or GMT all year.",
  };

  return (
    <Card>
      <Text tone="quiet">
        {`Copy ${MIN_TIDES} to ${MAX_TIDES} highs and lows from a table that you trust. Two whole days, a week apart, match best.`}
      </Text>
      <ChoiceField
        label="The table's clock"
        help={clockHelp[clock.value]}
        options={CLOCKS}
        value={clock.value}
        onChange={clock.onChange}
      />
      <ChoiceField
        label="The table's unit"
        options={UNITS}
        value={unit.value}
        onChange={unit.onChange}
      />
    </Card>
  );
}
