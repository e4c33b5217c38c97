import { router } from "expo-router";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useActivePort } from "@/features/ports/activePort";
import { Button } from "@/ui/Button";
import { useDates } from "@/ui/Clock";
import { Loaded } from "@/ui/Loaded";
import { Placard } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { bodyPadding } from "@/ui/ScrollBody";
import { useLinkedDate, useNotes, useShowsTides } from "../hooks/useNotes";
import { NoteCard } from "./NoteCard";

const FIRST_PAGE = 20;

export function NotesScreen() {
  const port = useActivePort();
  const date = useLinkedDate();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const dates = useDates();
  const showsTides = useShowsTides();
  const notes = useNotes(limit, date);

  return (
    <Screen
      title="Notes"
      subtitle={date ? `${port.name} · ${dates.short(date)}` : port.name}
      footer={
        <Button
          icon="add"
          label="Add a note"
          onPress={() => router.navigate({ pathname: "/notes/new", params: { date } })}
        />
      }
    >
      <Loaded what="your notes" from={notes}>
        {(loaded) => (
          <FlatList
            data={loaded}
            renderItem={({ item }) => <NoteCard {...item} showsTides={showsTides(item.forDate)} />}
            contentContainerStyle={bodyPadding}
            ItemSeparatorComponent={Gap}
            ListEmptyComponent={NoNotes}
            initialNumToRender={5}
            windowSize={7}
            onEndReachedThreshold={1}
            // Doubling keeps the total read proportional to how far the user scrolls.
            onEndReached={() => setLimit(Math.max(limit, 2 * loaded.length))}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

function NoNotes() {
  return (
    <Placard
      icon="notes"
      title="No notes yet"
      message="Keep what you learn about this port: when the slip dries, where the fish were, what to bring."
    />
  );
}

const styles = StyleSheet.create({ gap: { height: 10 } });
