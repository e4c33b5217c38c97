import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { PlainDate } from "@/core/time/plainDate";
import { Button } from "@/ui/Button";
import { Loaded } from "@/ui/Loaded";
import { Tag } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { useNotes } from "../hooks/useNotes";
import { NoteCard } from "./NoteCard";

const MOST_SHOWN = 10;
const ADD_A_NOTE = "Add a note for this day";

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
      <Tappable
        label={ADD_A_NOTE}
        onPress={() => router.navigate({ pathname: "/notes/new", params: { date } })}
        style={styles.add}
      >
        <Tag icon="add" tone="water" text={ADD_A_NOTE} />
      </Tappable>
    </>
  );
}

// Its touch area reaches into the gaps on either side, so a day with no notes spends one line on them.
const styles = StyleSheet.create({ add: { marginVertical: -8, paddingHorizontal: 4 } });
