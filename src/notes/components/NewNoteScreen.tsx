import { useState } from "react";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { useStore } from "@/storage/hooks/useStore";
import { useLinkedDate } from "../hooks/useLinkedDate";
import { addNote } from "../noteActions";
import { NoteForm } from "./NoteForm";

export function NewNoteScreen() {
  const store = useStore();
  const forDate = useLinkedDate() ?? null;
  // The note stays with the port that it was begun for, even if another becomes active.
  const [port] = useState(useActivePort());

  return (
    <NoteForm
      title="New note"
      port={port}
      initial={{ text: "", forDate }}
      save={(fields) => addNote(store, port.id, fields)}
    />
  );
}
