import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { useLaunchCheck } from "@/pro/hooks/useLaunchCheck";

/** What happens once, when the first screen is ready. */
export function Launched() {
  useEffect(() => hideSplash(), []);
  useLaunchCheck();
  return null;
}
