import { zodResolver } from "@hookform/resolvers/zod";
import { getCalendars } from "expo-localization";
import { router } from "expo-router";
import { createContext, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { NEW_PORT_ID, type Port } from "@/features/ports/port";
import { useProvided } from "@/services/services";
import { useFormExit } from "@/ui/form/useFormExit";
import { ScreenStack } from "@/ui/navigation";
import { blankDraft, draftOf, draftSchema, type Draft, type ParsedDraft } from "../draft";

/** What the editor shares with the screens that fill it. */
export type Editor = ReturnType<typeof useFormExit> & {
  /** The port as it was opened, unless it is new. */
  port: Port | undefined;
  form: UseFormReturn<Draft, unknown, ParsedDraft>;
  /** Replaces some of the fields. Nothing is saved until the user saves. */
  fill: (fields: Partial<Draft>) => void;
  open: (step: "station" | "match" | "paste" | "zone") => void;
};

const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useProvided(EditorContext);
}

/** Holds the form, so that it outlives each visit to a screen that fills it. */
export function EditorStack({ port }: { port: Port | undefined }) {
  const [defaultValues] = useState(() =>
    port ? draftOf(port) : blankDraft(getCalendars()[0].timeZone),
  );
  const form = useForm({ resolver: zodResolver(draftSchema), defaultValues });

  const editor: Editor = {
    ...useFormExit(form.formState.isDirty, () => router.dismissTo("/ports")),
    port,
    form,
    fill: (fields) => form.reset((draft) => ({ ...draft, ...fields }), { keepDefaultValues: true }),
    open: (step) =>
      router.navigate({ pathname: `/ports/[id]/${step}`, params: { id: port?.id ?? NEW_PORT_ID } }),
  };

  return (
    <EditorContext value={editor}>
      <ScreenStack />
    </EditorContext>
  );
}
