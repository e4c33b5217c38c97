import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { usePageMetrics } from "./Page";
import { TYPE, type Tone, type Variant } from "./theme";
import { usePalette } from "./Themed";

export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

type Props = TextProps & {
  variant?: Variant;
  tone?: Tone;
  /** Equal-width digits, for times and heights. */
  tabular?: boolean;
  /** Limits growth with the system's text size, where the space is fixed. */
  maxScale?: number;
  /** Inside larger text. A phone would give the whole line this text's line height. */
  inline?: boolean;
};

export function Text(allProps: Props) {
  const { variant = "body", tone = "text", tabular, maxScale, inline, ...props } = allProps;
  const scale = useTypeScale(variant, maxScale);
  const look = lookOf(variant, scale, usePalette()[tone], { tabular, inline });
  return <NativeText {...props} allowFontScaling={false} style={[look, props.style]} />;
}

/** The body font, for controls that draw their own text. */
export function useBodyFont() {
  return { fontFamily: TYPE.body.font, fontSize: TYPE.body.size * useTypeScale("body") };
}

// Text is scaled here and not by the platform, so that layouts know the size that is drawn.
function useTypeScale(variant: Variant, maxScale = TYPE[variant].maxScale): number {
  return Math.min(usePageMetrics().textScale, maxScale);
}

// A screen has hundreds of texts and only a few looks, so each look is made once.
const looks = new Map<string, TextStyle>();

function lookOf(variant: Variant, scale: number, color: string, { tabular, inline }: Props) {
  const key = `${variant} ${scale} ${color} ${tabular} ${inline}`;
  if (!looks.has(key)) {
    const { font, size, leading } = TYPE[variant];
    const look: TextStyle = { color, fontFamily: font, fontSize: size * scale };
    if (!inline) look.lineHeight = leading * scale;
    if (tabular) look.fontVariant = ["tabular-nums"];
    looks.set(key, StyleSheet.create({ look }).look);
  }
  return looks.get(key);
}
