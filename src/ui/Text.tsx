import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { usePageMetrics } from "./Page";
import type { Tone } from "./theme";
import { usePalette } from "./Themed";

export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

type TypeStyle = { font: keyof typeof FONTS; size: number; leading: number; maxScale: number };

// Type that is already large grows less with the system's text size, so that it still fits.
export const TYPE = {
  display: { font: "Inter_700Bold", size: 64, leading: 68, maxScale: 1 },
  headline: { font: "Inter_700Bold", size: 30, leading: 37, maxScale: 1.3 },
  figure: { font: "Inter_700Bold", size: 26, leading: 32, maxScale: 1.6 },
  title: { font: "Inter_700Bold", size: 23, leading: 29, maxScale: 1.5 },
  heading: { font: "Inter_700Bold", size: 17, leading: 23, maxScale: 2 },
  strong: { font: "Inter_600SemiBold", size: 16, leading: 22, maxScale: 2 },
  body: { font: "Inter_400Regular", size: 16, leading: 23, maxScale: 2 },
  label: { font: "Inter_600SemiBold", size: 15, leading: 20, maxScale: 2 },
  detail: { font: "Inter_400Regular", size: 15, leading: 20, maxScale: 2 },
  caption: { font: "Inter_600SemiBold", size: 13, leading: 17, maxScale: 2 },
  small: { font: "Inter_400Regular", size: 13, leading: 17, maxScale: 2 },
} satisfies Record<string, TypeStyle>;

export type Variant = keyof typeof TYPE;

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
