import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, use, useEffect, type PropsWithChildren } from "react";
import { Appearance as SystemAppearance, Platform, useColorScheme } from "react-native";
import { PALETTES, type Appearance } from "./theme";

const PaletteContext = createContext(PALETTES.light);

export function usePalette() {
  return use(PaletteContext);
}

// What the system draws for us: keyboards, menus and Android's navigation bar.
const SYSTEM_SCHEMES = {
  system: "unspecified",
  light: "light",
  dark: "dark",
  red: "dark",
} as const;

export function Themed({ appearance, children }: PropsWithChildren<{ appearance: Appearance }>) {
  const systemPalette = useColorScheme() === "dark" ? "dark" : "light";
  const name = appearance === "system" ? systemPalette : appearance;
  const palette = PALETTES[name];

  useEffect(() => {
    if (Platform.OS !== "web") SystemAppearance.setColorScheme(SYSTEM_SCHEMES[appearance]);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      {/* The status bar can't be red, and white would spoil night vision. */}
      <StatusBar style={name === "light" ? "dark" : "light"} hidden={name === "red"} />
      {children}
    </PaletteContext>
  );
}
