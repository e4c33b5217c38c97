import { createContext } from "react";
import { useProvided } from "@/ui/hooks/useProvided";
import type { Port } from "../port";

export const ActivePortContext = createContext<Port | null>(null);

export function useActivePort(): Port {
  return useProvided(ActivePortContext);
}
