import { router } from "expo-router";

export function openWaterLevel() {
  router.navigate("/level");
}
