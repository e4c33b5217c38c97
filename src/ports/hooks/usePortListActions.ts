import { useMemo } from "react";
import { useStore } from "@/storage/hooks/useStore";
import { tapLightly } from "@/ui/haptics";
import { useAction } from "@/ui/hooks/useAction";
import { goHome } from "@/ui/navigation";
import { useAsk } from "@/ui/overlays/questions";
import { openPortEditor } from "../links";
import { activatePort } from "../activePort";
import type { Port } from "../port";
import { DELETE_FAILED, useDeletePort } from "./useDeletePort";

const EDIT = { label: "Edit", value: "edit" } as const;
const DELETE = { label: "Delete", value: "delete", kind: "danger" } as const;

export type PortListActions = ReturnType<typeof usePortListActions>;

export function usePortListActions() {
  const store = useStore();
  const ask = useAsk();
  const askToDelete = useDeletePort();
  const { run } = useAction();

  return useMemo(
    () => ({
      activate: ({ id }: Port) =>
        run(async () => {
          await activatePort(store, id);
          tapLightly();
          goHome();
        }, "Couldn't change the port"),

      async showMenu(port: Port) {
        const answers = port.isBundled ? [EDIT] : [EDIT, DELETE];
        const choice = await ask<"edit" | "delete">({ title: port.name, answers });
        if (choice === "edit") openPortEditor(port.id);
        if (choice === "delete") await run(() => askToDelete(port), DELETE_FAILED);
      },
    }),
    [store, ask, askToDelete, run],
  );
}
