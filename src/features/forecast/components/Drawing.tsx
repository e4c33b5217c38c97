import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { StyleSheet, Text as NativeText, View } from "react-native";
import Svg from "react-native-svg";
import { MoonMarks } from "@/ui/sky/MoonGlyph";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { TYPE } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import { withNoteCount } from "../dayRows";
import type { NoteCounts } from "../hooks/useNoteCounts";
import type { Figure } from "../layout/figure";
import { NoteMark } from "./Keys";

type Props = PropsWithChildren<{ figure: Figure; moonSize: number }>;

/**
 * A week or a month as one picture: its children are its paths, one for each colour. Drawing it
 * whole takes far fewer views than drawing each day. A screen reader hears `DayButtons` instead.
 */
export function Drawing({ figure, moonSize, children }: Props) {
  const { width, height, scale, moons, captions } = figure;

  return (
    <View aria-hidden testID="forecast-drawing">
      <Svg width={width} height={height}>
        {children}
        <MoonMarks moons={moons} size={moonSize * scale} />
      </Svg>
      {captions.map(({ words: { text, tail, variant, tone }, left, top }, place) => (
        <Text
          key={place}
          variant={variant}
          tone={tone}
          tabular
          maxScale={scale}
          style={[styles.placed, { left, top }]}
        >
          {text}
          {tail && <NativeText style={styles.tail}>{tail}</NativeText>}
        </Text>
      ))}
    </View>
  );
}

type ButtonsProps = { days: Figure["days"]; noteCounts: NoteCounts; testID: string };

/** Lies over a `Drawing`. Keyed by place, so that the next page reuses this one's views. */
export function DayButtons({ days, noteCounts, testID }: ButtonsProps) {
  const veil = { backgroundColor: usePalette().card };

  return days.map(({ date, box, spoken }, place) => (
    <Tappable
      key={place}
      testID={testID}
      label={withNoteCount(spoken, noteCounts[date])}
      onPress={() => router.navigate(`/forecast/${date}`)}
      style={[styles.placed, box]}
      pressedStyle={veil}
    >
      {date in noteCounts && <NoteMark style={styles.corner} />}
    </Tappable>
  ));
}

const styles = StyleSheet.create({
  placed: { position: "absolute" },
  tail: { fontFamily: TYPE.body.font },
  corner: { position: "absolute", left: 0, top: 0 },
});
