import { zodResolver } from "@hookform/resolvers/zod";
import { getCalendars } from "expo-localization";
import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { NEW_PORT_ID, returnToPorts } from "@/ports/links";
import type { Port } from "@/ports/port";
import { useFormExit } from "@/ui/form/useFormExit";
import { ScreenStack } from "@/ui/ScreenStack";
import { blankDraft, draftOf, draftSchema } from "../draft";
import { EditorContext, type Editor } from "../hooks/useEditor";

/** Holds the form, so that it outlives each visit to a screen that fills it. */
export function EditorStack({ port }: { port: Port | undefined }) {
  const [defaultValues] = useState(() =>
    port ? draftOf(port) : blankDraft(getCalendars()[0].timeZone),
  );
  const form = useForm({ resolver: zodResolver(draftSchema), defaultValues });

  const editor: Editor = {
    ...useFormExit(form.formState.isDirty, returnToPorts),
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
