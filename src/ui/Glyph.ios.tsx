import { SymbolView, type SFSymbol } from "expo-symbols";
import { View } from "react-native";
import type { GlyphProps } from "./Glyph";

/** SF Symbols come with the system. */
export const GLYPH_FONTS = {};

// iOS stretches a symbol to fill its box, where Material leaves these a wide margin.
const SLIM: SFSymbol[] = [
  "chevron.left",
  "chevron.right",
  "chevron.down",
  "xmark",
  "plus",
  "ellipsis",
];

export function Glyph({ symbol: [name], size, color }: GlyphProps) {
  const side = SLIM.includes(name) ? size * 0.65 : size;
  return (
    <View aria-hidden style={{ padding: (size - side) / 2 }}>
      <SymbolView name={name} size={side} resizeMode="scaleAspectFit" tintColor={color} />
    </View>
  );
}
