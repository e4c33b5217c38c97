import { memo } from "react";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { formatDate } from "@/time/plainDate";
import { dateAt } from "@/time/portTime";
import { useCardStyle } from "@/ui/Card";
import { Tag } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { openNote } from "../links";
import type { Note } from "../note";

const PREVIEW_LINES = 6;

export const NoteCard = memo(function NoteCard({ id, text, forDate, createdAt }: Note) {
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
      onPress={() => openNote(id)}
      style={[cardStyle, { gap: 6 }]}
    >
      <Text numberOfLines={PREVIEW_LINES}>{text}</Text>
      <Tag text={dating} icon={forDate ? "calendar" : "edit"} tone={forDate ? "water" : "quiet"} />
    </Tappable>
  );
});
