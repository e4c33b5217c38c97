import { router } from "expo-router";

/** The id in the editor's address while it is adding a port. */
export const NEW_PORT_ID = "new";

export function openPorts() {
  router.navigate("/ports");
}

export function openPortEditor(id: string) {
  router.navigate({ pathname: "/ports/[id]", params: { id } });
}

export function returnToPorts() {
  router.dismissTo("/ports");
}
