import { createContext, use } from "react";
import { PALETTES } from "../theme";

export const PaletteContext = createContext(PALETTES.light);

export function usePalette() {
  return use(PaletteContext);
}
