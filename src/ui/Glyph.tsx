import { MaterialSymbols_400Regular } from "@expo-google-fonts/material-symbols/400Regular";
import type { SFSymbol } from "expo-symbols";
import { StyleSheet, Text } from "react-native";

export const GLYPH_FONTS = { MaterialSymbols_400Regular };

export type GlyphProps = { symbol: [SFSymbol, string]; size: number; color: string };

/**
 * Not by expo-symbols, which lets Android scale the glyph as text. From Android 14 that scaling
 * isn't linear, so no size that we ask for can undo it.
 */
export function Glyph({ symbol: [, character], size, color }: GlyphProps) {
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, box, { color }]}>
      {character}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: "MaterialSymbols_400Regular", flexShrink: 0, userSelect: "none" },
});
