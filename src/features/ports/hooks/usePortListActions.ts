import { router } from "expo-router";
import { useServices } from "@/services/services";
import { tapLightly } from "@/ui/feedback";
import { goHome } from "@/ui/navigation";
import { useAsk } from "@/ui/overlays/Questions";
import { useAction } from "@/ui/useAction";
import { activatePort } from "../activePort";
import type { Port } from "../port";
import { movePortToTop } from "../portActions";
import { useDeletePort } from "./useDeletePort";

export type PortListActions = ReturnType<typeof usePortListActions>;

/** What the rows of the list do. `topId` names the port that is already first. */
export function usePortListActions(topId: string | undefined) {
  const { database } = useServices();
  const ask = useAsk();
  const askToDelete = useDeletePort();
  const { run } = useAction();

  const activate = ({ id }: Port) =>
    run(async () => {
      await activatePort(database, id);
      tapLightly();
      goHome();
    }, "Couldn't change the port");

  const edit = ({ id }: Port) => router.navigate({ pathname: "/ports/[id]", params: { id } });
  const moveToTop = ({ id }: Port) =>
    run(() => movePortToTop(database, id), "Couldn't move the port");

  async function showMenu(port: Port) {
    const chosen = await ask<(port: Port) => void>({
      title: port.name,
      answers: [
        { label: "Edit", value: edit },
        ...(port.id === topId
          ? []
          : [{ label: "Move to top", value: moveToTop, kind: "secondary" } as const]),
        ...(port.isBundled
          ? []
          : [{ label: "Delete", value: askToDelete, kind: "danger" } as const]),
      ],
    });
    chosen?.(port);
  }

  return { activate, showMenu };
}
