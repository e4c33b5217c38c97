import { router } from "expo-router";
import { formatDate } from "@/core/time/plainDate";
import { dateAt } from "@/core/time/portTime";
import { useActivePort } from "@/features/ports/activePort";
import { useCardStyle } from "@/ui/Card";
import { Tag } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import type { Note } from "../note";

const PREVIEW_LINES = 6;

export function NoteCard({ id, text, forDate, createdAt }: Note) {
  const port = useActivePort();
  const cardStyle = useCardStyle();
  const dating = forDate
    ? `For ${formatDate(forDate, "withYear")}`
    : `Written ${formatDate(dateAt(port, Date.parse(createdAt)), "withYear")}`;

  return (
    <Tappable
      testID="note"
      label={`${text}. ${dating}`}
      accessibilityHint="Opens the note, to edit or delete it"
      onPress={() => router.navigate({ pathname: "/notes/[id]", params: { id } })}
      style={[cardStyle, { gap: 6 }]}
    >
      <Text numberOfLines={PREVIEW_LINES}>{text}</Text>
      <Tag text={dating} icon={forDate ? "calendar" : "edit"} tone={forDate ? "water" : "quiet"} />
    </Tappable>
  );
}
