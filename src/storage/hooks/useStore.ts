import { createContext } from "react";
import { useProvided } from "@/ui/hooks/useProvided";
import type { Store } from "../store";

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext);
}
