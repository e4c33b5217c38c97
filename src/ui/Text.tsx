import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { usePageMetrics } from "./hooks/usePageMetrics";
import { usePalette } from "./hooks/usePalette";
import { TYPE, type Tone } from "./theme";

type Variant = keyof typeof TYPE;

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
  const color = usePalette()[tone];
  const { lineHeight, ...font } = useTypeStyle(variant, maxScale);
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[{ ...font, color }, !inline && { lineHeight }, tabular && TABULAR, props.style]}
    />
  );
}

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

/** Text is scaled here and not by the platform, so that layouts know the size that is drawn. */
export function useTypeStyle(variant: Variant, maxScale = TYPE[variant].maxScale) {
  const { font, size, leading } = TYPE[variant];
  const scale = Math.min(usePageMetrics().textScale, maxScale);
  return { fontFamily: font, fontSize: size * scale, lineHeight: leading * scale };
}
