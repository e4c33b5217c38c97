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
};

export function Text({ variant = "body", tone = "text", tabular, maxScale, ...props }: Props) {
  const color = usePalette()[tone];
  const typeStyle = useTypeStyle(variant, maxScale);
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[typeStyle, { color }, tabular && TABULAR, props.style]}
    />
  );
}

export const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

/** Text is scaled here and not by the platform, so that layouts know the size that is drawn. */
export function useTypeStyle(variant: Variant, maxScale = TYPE[variant].maxScale) {
  const { font, size, leading } = TYPE[variant];
  const scale = Math.min(usePageMetrics().textScale, maxScale);
  return { fontFamily: font, fontSize: size * scale, lineHeight: leading * scale };
}
