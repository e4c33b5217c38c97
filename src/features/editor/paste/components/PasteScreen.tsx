import isEqual from "fast-deep-equal";
import { useState } from "react";
import { Refusal } from "@/core/failures";
import { countOf } from "@/core/text/numbers";
import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { useEditor } from "@/features/editor/components/EditorStack";
import { draftOfPaste } from "@/features/editor/draft";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorText } from "@/ui/form/Field";
import { TextField } from "@/ui/form/TextField";
import { useFormExit } from "@/ui/form/useFormExit";
import { useConfirm } from "@/ui/overlays/Questions";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Tag } from "@/ui/Tag";
import { clearColumns, readColumns, type Columns } from "../columns";
import { AnswerRefusal, convertConstants, type Answers } from "../convertConstants";
import { readTable, type Table } from "../readTable";
import { ColumnQuestions, UnitQuestions } from "./PasteQuestions";

/** What the user has said about a table, which overrides what the table says of itself. */
type Said = {
  about?: Table;
  columns?: Partial<Columns>;
  answers?: Partial<Answers>;
  /** Questions left unanswered are errors only after a try at using the table. */
  hasTried?: true;
};

export function PasteScreen() {
  const { form, fill } = useEditor();
  const confirm = useConfirm();
  const [text, setText] = useState("");
  const [[table, tableRefusal], setParsed] = useState<Tried<Table>>([]);
  const [said, setSaid] = useState<Said>({});
  const { finish } = useFormExit(text !== "");

  const portLon = form.getValues("lon");
  const columns = said.columns ?? (table && clearColumns(table)) ?? {};
  const [reading, columnRefusal] = attempt(() => table && readColumns(table, columns));
  const answers = reading && { ...reading.stated, lon: portLon, ...said.answers };
  const [harmonics, refusal] = attempt(
    () => answers && convertConstants(reading.constituents, answers),
  );

  function edit(edited: string) {
    const parsed = attempt(() => (edited.trim() ? readTable(edited) : undefined));
    const [about] = parsed;
    setText(edited);
    setParsed(parsed);
    if (about) setSaid({ ...(said.about && isCorrection(said.about, about) && said), about });
  }

  async function apply() {
    setSaid({ ...said, hasTried: true });
    if (!answers || !harmonics) return;
    const message = reading.doubts.join(" ");
    const question = { title: "Is this table right?", message, confirmLabel: "Use it anyway" };
    if (message && !(await confirm(question))) return;
    await finish(() => fill(draftOfPaste(form.getValues(), harmonics, answers.lon)));
  }

  const isPointed = said.hasTried || (columns.amplitude && columns.phase);
  return (
    <Screen title="Paste constants" footer={<Button label="Use these constants" onPress={apply} />}>
      <ScrollBody>
        <Card>
          <TextField
            label="Table of constants"
            placeholder={"Name  Amplitude  Phase\nM2  0.576  208.2\nS2  0.137  216.2"}
            help="From a web page, a program or a spreadsheet. It replaces the port's whole list."
            error={said.hasTried && !text.trim() ? "Paste a table first" : tableRefusal?.message}
            keyboard="verbatim"
            multiline
            value={text}
            onChange={edit}
          />
        </Card>
        {table && (
          <Section
            title="Columns"
            detail={`From line ${table.sample.line}. Tap a number to choose it.`}
          >
            <Card>
              <ColumnQuestions
                row={table.sample}
                columns={columns}
                onPoint={(pointed) => setSaid({ ...said, columns: pointed })}
              />
              <ErrorText
                message={isPointed ? columnRefusal?.message : undefined}
                scrollsIntoView={said.hasTried}
              />
              {reading && <Tag icon="active" tone="water" text={summaryOf(table)} />}
              {reading?.doubts.map((doubt) => (
                <Tag key={doubt} icon="warning" tone="warning" text={doubt} />
              ))}
            </Card>
          </Section>
        )}
        {answers && (
          <Section title="Units">
            <UnitQuestions
              answers={answers}
              refusal={said.hasTried && refusal instanceof AnswerRefusal ? refusal : undefined}
              onAnswer={(more) => setSaid({ ...said, answers: { ...said.answers, ...more } })}
            />
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

type Tried<Value> = [value?: Value, refusal?: Refusal];

function attempt<Value>(step: () => Value): Tried<Value> {
  try {
    return [step()];
  } catch (error) {
    if (error instanceof Refusal) return [undefined, error];
    throw error;
  }
}

/** What was said outlasts the correction of a row, but not a change to another table. */
function isCorrection(before: Table, after: Table): boolean {
  const kept = before.rows.filter((row) =>
    after.rows.some(({ cells }) => isEqual(cells, row.cells)),
  );
  return kept.length >= Math.max(1, before.rows.length - 1);
}

function summaryOf({ rows, skipped }: Table): string {
  const absent = CONSTITUENT_NAMES.filter((name) => !rows.some((row) => row.name === name));
  const count = `Read ${countOf(rows.length, "constituent")}, skipped ${skipped}`;
  return absent.length > 0 ? `${count}. Not found: ${absent.join(", ")}` : count;
}
