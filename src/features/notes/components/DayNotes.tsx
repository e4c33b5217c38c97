import { router } from "expo-router";
import type { PlainDate } from "@/core/time/plainDate";
import { Button } from "@/ui/Button";
import { Loaded } from "@/ui/Loaded";
import { useNotes } from "../hooks/useNotes";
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
                onPress={() => router.navigate({ pathname: "/notes", params: { date } })}
              />
            )}
          </>
        )}
      </Loaded>
      <Button
        kind="secondary"
        icon="add"
        label="Add a note for this day"
        onPress={() => router.navigate({ pathname: "/notes/new", params: { date } })}
      />
    </>
  );
}
