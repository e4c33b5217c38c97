import { SymbolView, type AndroidSymbol, type SFSymbol } from "expo-symbols";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import { usePageMetrics } from "./Page";
import type { Tone } from "./theme";
import { usePalette } from "./Themed";

const SYMBOLS = {
  add: ["plus", "add"],
  active: ["checkmark.circle", "check_circle"],
  back: ["chevron.left", "chevron_left"],
  calendar: ["calendar", "calendar_month"],
  close: ["xmark", "close"],
  credits: ["books.vertical", "menu_book"],
  dark: ["moon.fill", "dark_mode"],
  daylight: ["sun.max", "light_mode"],
  delete: ["trash", "delete"],
  edit: ["pencil", "edit"],
  expand: ["chevron.down", "keyboard_arrow_down"],
  export: ["square.and.arrow.up", "upload"],
  falling: ["arrow.down", "arrow_downward"],
  forward: ["chevron.right", "chevron_right"],
  import: ["square.and.arrow.down", "download"],
  level: ["water.waves", "waves"],
  lock: ["lock", "lock"],
  match: ["slider.horizontal.3", "tune"],
  narrow: ["arrow.down.and.line.horizontal.and.arrow.up", "compress"],
  notes: ["square.and.pencil", "edit_note"],
  paste: ["doc.on.clipboard", "content_paste"],
  ports: ["sailboat", "anchor"],
  privacy: ["hand.raised", "shield"],
  pro: ["star", "star"],
  rising: ["arrow.up", "arrow_upward"],
  search: ["magnifyingglass", "search"],
  settings: ["gearshape", "settings"],
  sunrise: ["sunrise", "light_mode"],
  sunset: ["sunset", "wb_twilight"],
  warning: ["exclamationmark.triangle", "warning"],
  weather: ["wind", "air"],
  wide: ["arrow.up.and.line.horizontal.and.arrow.down", "expand"],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

// iOS stretches a symbol to fill its box, where Material leaves these a wide margin.
const SLIM_SYMBOLS: IconName[] = ["back", "forward", "expand", "close", "add"];

const MAX_SCALE = 1.35;

type Props = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size: baseSize = 22, tone = "water" }: Props) {
  const size = baseSize * Math.min(usePageMetrics().textScale, MAX_SCALE);
  const [ios, material] = SYMBOLS[name];
  const side = Platform.OS === "ios" && SLIM_SYMBOLS.includes(name) ? size * 0.65 : size;
  // Android draws a symbol as text, which the system's text size would push out of its box.
  const glyphSize = Platform.OS === "android" ? side / PixelRatio.getFontScale() : side;

  return (
    <View aria-hidden style={[styles.centred, { width: size, height: size }]}>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        resizeMode="scaleAspectFit"
        tintColor={usePalette()[tone]}
        style={[styles.centred, { width: side, height: side }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
});
