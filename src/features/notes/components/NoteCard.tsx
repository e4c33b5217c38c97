import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { dateAt } from "@/core/time/portTime";
import { useActivePort } from "@/features/ports/activePort";
import { Card, CARD_PADDING } from "@/ui/Card";
import { useDates } from "@/ui/Clock";
import { Tag } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { openingOf, type Note } from "../note";
import { NoteTides } from "./NoteTides";

export function NoteCard({
  id,
  text,
  forDate,
  createdAt,
  showsTides,
}: Note & { showsTides?: boolean }) {
  const port = useActivePort();
  const dates = useDates();
  const [isExpanded, setExpanded] = useState(false);
  const opening = openingOf(text);
  const shown = isExpanded ? text : opening;
  const dating = forDate
    ? `For ${dates.withYear(forDate)}`
    : `Written ${dates.withYear(dateAt(port, Date.parse(createdAt)))}`;

  return (
    <Card style={flushCard}>
      <Tappable
        testID="note"
        label={`${shown}. ${dating}`}
        accessibilityHint="Opens the note, to edit or delete it"
        onPress={() => router.navigate({ pathname: "/notes/[id]", params: { id } })}
        style={styles.note}
      >
        <Text>{shown}</Text>
        {!showsTides && (
          <Tag
            text={dating}
            icon={forDate ? "calendar" : "edit"}
            tone={forDate ? "water" : "quiet"}
          />
        )}
      </Tappable>
      {opening !== text && (
        <Tappable
          label={isExpanded ? "Show less" : "Read all"}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.more}
        >
          <Text variant="strong" tone="water">
            {isExpanded ? "Show less" : "Read all"}
          </Text>
        </Tappable>
      )}
      {showsTides && forDate && <NoteTides date={forDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  flushCard: { gap: 0, padding: 0, overflow: "hidden" },
  note: { gap: 6, padding: CARD_PADDING },
  more: { marginTop: -CARD_PADDING / 2, paddingHorizontal: CARD_PADDING },
});

/** A card whose parts run to its edges. */
export const { flushCard } = styles;
