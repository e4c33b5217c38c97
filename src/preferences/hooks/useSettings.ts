import { createContext } from "react";
import { useProvided } from "@/ui/hooks/useProvided";
import type { Settings } from "../settingsRow";

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useProvided(SettingsContext);
}
