import { router } from "expo-router";

export function openUpgrade() {
  router.navigate("/upgrade");
}
