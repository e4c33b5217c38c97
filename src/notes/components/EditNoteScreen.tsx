import { useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { readPort } from "@/ports/portQueries";
import { LoadedOnce } from "@/storage/components/LoadedOnce";
import type { Sql } from "@/storage/connection";
import { useStore } from "@/storage/hooks/useStore";
import { LockedScreen } from "@/tier/components/LockedScreen";
import { useHasHadPro } from "@/tier/hooks/useHasHadPro";
import { isPortAvailable } from "@/tier/limits";
import { MissingScreen } from "@/ui/MissingScreen";
import { deleteNote, editNote } from "../noteActions";
import { readNote } from "../noteQueries";
import { NoteForm } from "./NoteForm";

const TITLE = "Edit note";

export function EditNoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore();
  const hasHadPro = useHasHadPro();

  const query = useCallback(
    async (sql: Sql) => {
      const note = await readNote(sql, id);
      return { note, port: note && (await readPort(sql, note.portId)) };
    },
    [id],
  );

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
            save={(fields) => editNote(store, id, fields)}
            remove={() => deleteNote(store, id)}
          />
        );
      }}
    </LoadedOnce>
  );
}
