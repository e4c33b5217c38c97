import type { Port } from "@/ports/port";
import { addPort, editPort } from "@/ports/portActions";
import { useSettings } from "@/preferences/hooks/useSettings";
import { useStore } from "@/storage/hooks/useStore";
import { formatHeight } from "@/tides/heights";
import { useAsk } from "@/ui/overlays/questions";
import type { ParsedDraft } from "../draft";
import { useEditor } from "./useEditor";

export function useSavePort() {
  const { port, form, finish } = useEditor();
  const { unit } = useSettings();
  const store = useStore();
  const ask = useAsk();

  async function decideOnLevel({ markHeight, z0 }: Port, newZ0: number) {
    if (markHeight === null || newZ0 === z0) return "keep";
    return ask<"keep" | "remove">({
      title: "Keep your water level?",
      message: `A new Z0 moves every height, so ${formatHeight(markHeight, unit)} may no longer mean the same water.`,
      answers: [
        { label: "Keep the level", value: "keep" },
        { label: "Remove the level", value: "remove", kind: "danger" },
      ],
    });
  }

  async function save({ station, ...fields }: ParsedDraft) {
    if (!port) return addPort(store, { fields, station });

    const level = await decideOnLevel(port, fields.z0);
    if (level === null) return false;
    return editPort(store, port.id, { fields, station, clearsLevel: level === "remove" });
  }

  return form.handleSubmit((draft) => finish(() => save(draft)));
}
