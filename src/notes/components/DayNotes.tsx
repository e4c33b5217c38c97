import { Loaded } from "@/storage/components/Loaded";
import type { PlainDate } from "@/time/plainDate";
import { Button } from "@/ui/Button";
import { useNotes } from "../hooks/useNotes";
import { openNewNote, openNotesFor } from "../links";
import { NoteCard } from "./NoteCard";

const MOST_SHOWN = 10;

export function DayNotes({ date }: { date: PlainDate }) {
  const notes = useNotes(MOST_SHOWN + 1, date);

  return (
    <>
      <Loaded what="this day's notes" from={notes}>
        {(loaded) => (
          <>
            {loaded.slice(0, MOST_SHOWN).map((note) => (
              <NoteCard key={note.id} {...note} />
            ))}
            {loaded.length > MOST_SHOWN && (
              <Button
                kind="secondary"
                label="See all of this day's notes"
                onPress={() => openNotesFor(date)}
              />
            )}
          </>
        )}
      </Loaded>
      <Button
        kind="secondary"
        icon="add"
        label="Add a note for this day"
        onPress={() => openNewNote(date)}
      />
    </>
  );
}
