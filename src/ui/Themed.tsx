import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, use, useEffect, type PropsWithChildren } from "react";
import { Appearance as SystemAppearance, Platform, useColorScheme } from "react-native";
import { PALETTES, seaPalette, type Appearance } from "./theme";

const PaletteContext = createContext(PALETTES.light);

export function usePalette() {
  return use(PaletteContext);
}

/** Everything inside takes the colours that read on deep water. */
export function OnSea({ children }: PropsWithChildren) {
  return <PaletteContext value={seaPalette(usePalette())}>{children}</PaletteContext>;
}

// What the system draws for us: keyboards and menus.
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
  const barStyle = name === "light" ? "dark" : "light";

  useEffect(() => {
    if (Platform.OS !== "web") SystemAppearance.setColorScheme(SYSTEM_SCHEMES[appearance]);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    // The library skips a style that it has already sent, though a recreated activity has lost it.
    NavigationBar.setStyle(barStyle === "dark" ? "light" : "dark");
    NavigationBar.setStyle(barStyle);
  }, [barStyle]);

  return (
    <PaletteContext value={palette}>
      {/* The status bar can't be red, and white would spoil night vision. */}
      <StatusBar style={barStyle} hidden={name === "red"} />
      {children}
    </PaletteContext>
  );
}
