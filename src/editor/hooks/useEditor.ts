import { createContext } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { Port } from "@/ports/port";
import type { useFormExit } from "@/ui/form/useFormExit";
import { useProvided } from "@/ui/hooks/useProvided";
import type { Draft, ParsedDraft } from "../draft";

/** What the editor shares with the screens that fill it. */
export type Editor = ReturnType<typeof useFormExit> & {
  /** The port as it was opened, unless it is new. */
  port: Port | undefined;
  form: UseFormReturn<Draft, unknown, ParsedDraft>;
  /** Replaces some of the fields. Nothing is saved until the user saves. */
  fill: (fields: Partial<Draft>) => void;
  open: (step: "station" | "match" | "paste" | "zone") => void;
};

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useProvided(EditorContext);
}
