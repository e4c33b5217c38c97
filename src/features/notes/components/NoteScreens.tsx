import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import type { Sql } from "@/core/storage/connection";
import { useActivePort } from "@/features/ports/activePort";
import { readPort } from "@/features/ports/portQueries";
import { LockedScreen } from "@/features/pro/components/Locked";
import { useHasHadPro } from "@/features/pro/hooks/useTier";
import { isPortAvailable } from "@/features/pro/limits";
import { useServices } from "@/services/services";
import { LoadedOnce } from "@/ui/Loaded";
import { MissingScreen } from "@/ui/Placard";
import { useLinkedDate } from "../hooks/useNotes";
import { addNote, deleteNote, editNote } from "../noteActions";
import { readNote } from "../noteQueries";
import { NoteForm } from "./NoteForm";

export function NewNoteScreen() {
  const { database } = useServices();
  const forDate = useLinkedDate() ?? null;
  // The note stays with the port that it was begun for, even if another becomes active.
  const [port] = useState(useActivePort());

  return (
    <NoteForm
      title="New note"
      port={port}
      initial={{ text: "", forDate }}
      save={(fields) => addNote(database, port.id, fields)}
    />
  );
}

const TITLE = "Edit note";

export function EditNoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { database } = useServices();
  const hasHadPro = useHasHadPro();

  const query = async (sql: Sql) => {
    const note = await readNote(sql, id);
    return { note, port: note && (await readPort(sql, note.portId)) };
  };

  return (
    <LoadedOnce key={id} screenTitle={TITLE} what="this note" query={query}>
      {({ note, port }) => {
        if (!note || !port) {
          return <MissingScreen title="No such note" message="It may have been deleted." />;
        }
        if (!isPortAvailable(port, hasHadPro)) {
          return <LockedScreen title={TITLE} message={`This note belongs to ${port.name}.`} />;
        }
        return (
          <NoteForm
            title={TITLE}
            port={port}
            initial={{ text: note.text, forDate: note.forDate }}
            save={(fields) => editNote(database, id, fields)}
            remove={() => deleteNote(database, id)}
          />
        );
      }}
    </LoadedOnce>
  );
}
