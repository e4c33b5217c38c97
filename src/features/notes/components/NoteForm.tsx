import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useController, useForm, useWatch } from "react-hook-form";
import { countCharacters } from "@/core/text/fieldRules";
import { formatWhole } from "@/core/text/numbers";
import { FIRST_DATE, LAST_DATE, type PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import type { Port } from "@/features/ports/port";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useToday } from "@/ui/Clock";
import { DateField } from "@/ui/form/DateField";
import { FormTextField } from "@/ui/form/TextField";
import { useFormExit } from "@/ui/form/useFormExit";
import { ListRow } from "@/ui/ListRow";
import { useConfirm } from "@/ui/overlays/Questions";
import { Screen } from "@/ui/Screen";
import { BelowTheFold, ScrollBody } from "@/ui/ScrollBody";
import { useShowsTides } from "../hooks/useNotes";
import { NOTE_LIMIT, noteFormSchema, type NoteFields } from "../note";
import { flushCard } from "./NoteCard";
import { NoteTides } from "./NoteTides";

const COUNT_SHOWN_FROM = 0.9 * NOTE_LIMIT;

type Props = {
  title: string;
  port: Port;
  initial: NoteFields;
  save: (fields: NoteFields) => Promise<unknown>;
  remove?: () => Promise<void>;
};

export function NoteForm({ title, port, initial, save, remove }: Props) {
  const confirm = useConfirm();
  const activePort = useActivePort();
  const today = useToday(port);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: initial,
  });
  const { field: date } = useController({ control, name: "forDate" });
  const length = countCharacters(useWatch({ control, name: "text" }));
  const count = `${formatWhole(length)} of ${formatWhole(NOTE_LIMIT)} characters`;

  const { finish, isBusy } = useFormExit(formState.isDirty);
  const submit = handleSubmit((fields) => finish(() => save(fields)));
  const question = {
    title: "Delete this note?",
    message: "This can't be undone.",
    confirmLabel: "Delete",
  };

  return (
    <Screen
      title={title}
      subtitle={port.name}
      footer={<Button label="Save" disabled={isBusy} onPress={submit} />}
    >
      <ScrollBody>
        <Card>
          <FormTextField
            control={control}
            name="text"
            label="Note"
            help={length >= COUNT_SHOWN_FROM ? count : undefined}
            multiline
            grows
            autoFocus={initial.text === ""}
          />
          <DateField
            label="Date (optional)"
            help="A dated note also shows on that day in Forecast."
            value={date.value}
            today={today}
            onChange={date.onChange}
            onClear={() => date.onChange(null)}
          />
        </Card>
        <BelowTheFold>
          {date.value !== null && port.id === activePort.id && <TidesOfTheDay date={date.value} />}
          {remove && (
            <Button
              kind="danger"
              icon="delete"
              label="Delete note"
              onPress={async () => {
                if (await confirm(question)) await finish(remove, "Couldn't delete the note");
              }}
            />
          )}
        </BelowTheFold>
      </ScrollBody>
    </Screen>
  );
}

function TidesOfTheDay({ date }: { date: PlainDate }) {
  const showsTides = useShowsTides();
  // An imported note's date may lie outside the calendar.
  if (date < FIRST_DATE || date > LAST_DATE) return null;

  return (
    <Card style={flushCard}>
      {showsTides(date) ? (
        <NoteTides date={date} />
      ) : (
        <ListRow
          icon="lock"
          title="That day's tides"
          detail="Pro shows the highs and lows of any date"
          onPress={() => router.navigate("/upgrade")}
        />
      )}
    </Card>
  );
}
