import { zodResolver } from "@hookform/resolvers/zod";
import { getCalendars } from "expo-localization";
import { router } from "expo-router";
import { createContext, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { NEW_PORT_ID, type Port, type Station } from "@/features/ports/port";
import { useProvided } from "@/services/services";
import { useFormExit } from "@/ui/form/useFormExit";
import { ScreenStack } from "@/ui/navigation";
import { useAsk } from "@/ui/overlays/Questions";
import {
  blankDraft,
  draftOf,
  draftOfStation,
  draftSchema,
  type Draft,
  type ParsedDraft,
} from "../draft";

/** What the editor shares with the screens that fill it. */
export type Editor = ReturnType<typeof useFormExit> & {
  /** The port as it was opened, unless it is new. */
  port: Port | undefined;
  form: UseFormReturn<Draft, unknown, ParsedDraft>;
  /** Replaces some of the fields. Nothing is saved until the user saves. */
  fill: (fields: Partial<Draft>) => void;
  /** Replaces every field, and then asks about a name that the user chose. */
  fillFromStation: (station: Station) => Promise<void>;
  open: (step: "station" | "match" | "paste" | "zone") => void;
};

const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useProvided(EditorContext);
}

type Props = {
  port?: Port;
  /** The station that a new port starts from. */
  station?: Station;
};

/** Holds the form, so that it outlives each visit to a screen that fills it. */
export function EditorStack({ port, station }: Props) {
  const [defaultValues] = useState(() => {
    if (port) return draftOf(port);
    return station ? draftOfStation(station) : blankDraft(getCalendars()[0].timeZone);
  });
  const form = useForm({ resolver: zodResolver(draftSchema), defaultValues });
  const { isDirty, isSubmitted } = form.formState;
  const ask = useAsk();

  function fill(fields: Partial<Draft>) {
    const keep = { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true };
    form.reset((draft) => ({ ...draft, ...fields }), keep);
    if (isSubmitted) void form.trigger();
  }

  async function fillFromStation(picked: Station) {
    const draft = form.getValues();
    const name = draft.name.trim();
    const isOwnName = !["", picked.name, draft.station?.name].includes(name);
    fill({ ...draftOfStation(picked), ...(isOwnName && { name }) });
    if (!isOwnName) return;

    const renames = await ask({
      title: "Use the station's name?",
      message: `Your port is called “${name}”, and the station “${picked.name}”.`,
      answers: [{ label: "Use the station's name", value: true }],
      cancelLabel: "Keep my name",
    });
    if (renames) fill({ name: picked.name });
  }

  const editor: Editor = {
    ...useFormExit(isDirty, () => router.dismissTo("/ports")),
    port,
    form,
    fill,
    fillFromStation,
    open: (step) =>
      router.navigate({ pathname: `/ports/[id]/${step}`, params: { id: port?.id ?? NEW_PORT_ID } }),
  };

  return (
    <EditorContext value={editor}>
      <ScreenStack />
    </EditorContext>
  );
}
