import { formatOffset } from "@/core/time/clockText";
import { useEditor } from "@/features/editor/components/EditorStack";
import { draftSchema } from "@/features/editor/draft";
import { Card } from "@/ui/Card";
import { ChoiceField } from "@/ui/form/Field";
import { SelectField } from "@/ui/form/SelectField";
import { TextField } from "@/ui/form/TextField";
import { isNumber } from "../cells";
import type { Columns } from "../columns";
import { OWN_MERIDIAN, type AnswerRefusal, type Answers } from "../convertConstants";
import { headingsOver } from "../headings";
import type { Row } from "../readTable";

type ColumnProps = {
  row: Row;
  columns: Partial<Columns>;
  onPoint: (columns: Partial<Columns>) => void;
};

/** One row's numbers, under their headings, for the user to point at. */
export function ColumnQuestions({ row, columns, onPoint }: ColumnProps) {
  const headings = headingsOver(row);
  const options = row.cells.flatMap((cell, at) =>
    isNumber(cell)
      ? { value: String(at - row.nameAt), label: `${headings[at] ?? ""}\n${cell}`.trim() }
      : [],
  );

  return (["amplitude", "phase"] as const).map((quantity) => (
    <ChoiceField
      key={quantity}
      label={`${row.name}'s ${quantity} is`}
      options={options}
      value={String(columns[quantity])}
      onChange={(column) => onPoint({ ...columns, [quantity]: Number(column) })}
    />
  ));
}

const UNITS = (["m", "cm", "ft"] as const).map((unit) => ({ value: unit, label: unit }));
const WHOLE_HOURS = Array.from({ length: 27 }, (_, index) => String((index - 12) * 60));
const NAMED_ZONES = new Map([
  ["", "Choose…"],
  ["0", "Greenwich (UTC or GMT)"],
  [OWN_MERIDIAN, "The station's own meridian"],
]);

type Props = {
  answers: Answers;
  refusal: AnswerRefusal | undefined;
  onAnswer: (answers: Partial<Answers>) => void;
};

export function UnitQuestions({ answers, refusal, onAnswer }: Props) {
  const { form } = useEditor();
  const portOffset = draftSchema.shape.tzOffsetMin.safeParse(form.getValues("tzOffsetMin")).data;
  const zones = [...NAMED_ZONES.keys(), String(portOffset ?? 0), ...WHOLE_HOURS, answers.phaseZone];
  const fieldFor = <Answer extends keyof Answers>(answer: Answer) => ({
    value: answers[answer],
    onChange: (value: Answers[Answer]) => onAnswer({ [answer]: value }),
    error: refusal?.answer === answer ? refusal.message : undefined,
    scrollsToError: true,
  });

  return (
    <Card>
      <ChoiceField {...fieldFor("unit")} label="Amplitudes are in" options={UNITS} />
      <SelectField
        label="Phases are in"
        help="Check the source: the wrong choice puts tides hours out. NOAA's page looks the same either way, and Japan uses the station's own meridian."
        options={[...new Set(zones)].map((value) => ({
          value,
          label: NAMED_ZONES.get(value) ?? `Local, ${formatOffset(Number(value))}`,
        }))}
        {...fieldFor("phaseZone")}
      />
      {answers.phaseZone === OWN_MERIDIAN && (
        <TextField
          label="The station's longitude"
          help="West is minus."
          keyboard="number"
          {...fieldFor("lon")}
        />
      )}
      <TextField
        label={`Mean sea level (Z0), in ${answers.unit ?? "the same unit"}`}
        help="Above the chart datum. On NOAA's datums page, it is MSL minus MLLW."
        keyboard="number"
        {...fieldFor("z0")}
      />
    </Card>
  );
}
