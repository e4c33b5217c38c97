import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Text } from "../Text";
import { RADIUS } from "../theme";
import { usePalette } from "../Themed";
import { boxAround, clamp, collide, type Interval, type Point } from "./layout/geometry";
import { EDGE_MARGIN, measureLines } from "./layout/label";
import { PILL_LANE, type ChartLayout } from "./layout/layoutChart";
import { uprightPieces } from "./layout/paths";

export const PILL_HEIGHT = 26;
const PILL_FONT = 15;
const HALO = 30;

type Props = { layout: ChartLayout; point: Point };

/** A dot on the curve at now. While a reading has the pill's lane, that is all it is. */
export function NowMarker({ layout, point, isNamed }: Props & { isNamed: boolean }) {
  const width = pillWidth("Now");
  const left = clamp(point.x - width / 2, EDGE_MARGIN, layout.width - EDGE_MARGIN - width);

  return (
    <View testID="now-marker" aria-hidden style={StyleSheet.absoluteFill}>
      {isNamed && <Stem layout={layout} point={point} left={point.x} />}
      <Dot left={point.x} top={point.y} hasHalo={isNamed && hasRoomForHalo(layout, point)} />
      {isNamed && <Pill text="Now" left={left} />}
    </View>
  );
}

type ReadingProps = Props & {
  text: string;
  /** How far along the curve the marker is, from 0 to 1. */
  progress: SharedValue<number>;
  /** The part of the lane that the pill may use. */
  lane: Interval;
};

/** Follows the finger on the UI thread, with no render but for its words. */
export function ReadingMarker({ layout, point, text, progress, lane: [start, end] }: ReadingProps) {
  const { left, ys } = layout;
  const length = layout.width - left;
  const width = pillWidth(text);

  const across = useAnimatedStyle(() => ({
    transform: [{ translateX: left + progress.get() * length }],
  }));
  const onCurve = useAnimatedStyle(() => {
    const place = progress.get() * (ys.length - 1);
    const [before, after] = [ys[Math.floor(place)]!, ys[Math.ceil(place)]!];
    return { transform: [{ translateY: before + (after - before) * (place % 1) }] };
  });
  const inLane = useAnimatedStyle(() => {
    const centred = left + progress.get() * length - width / 2;
    return {
      transform: [{ translateX: clamp(centred, start + EDGE_MARGIN, end - EDGE_MARGIN - width) }],
    };
  });

  return (
    <View testID="reading" aria-hidden style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, across]}>
        <Stem layout={layout} point={point} left={0} />
        <Animated.View style={[StyleSheet.absoluteFill, onCurve]}>
          <Dot left={0} top={0} hasHalo={hasRoomForHalo(layout, point)} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, inLane]}>
        <Pill text={text} left={0} />
      </Animated.View>
    </View>
  );
}

/** The upright line: dark on the sky, pale on the sea, and broken at each label. */
function Stem({
  layout: { top, bottom, labels },
  point: { x, y },
  left,
}: Props & { left: number }) {
  const { text, quietOnSea } = usePalette();
  const pieces = (extent: Interval, backgroundColor: string) =>
    uprightPieces(x, extent, labels).map(([from, to]) => ({
      left,
      top: from,
      height: to - from,
      backgroundColor,
    }));

  return [...pieces([top, y], text), ...pieces([y, bottom], quietOnSea)].map((piece, index) => (
    <View key={index} style={[styles.stem, piece]} />
  ));
}

/** Over a label, as at a high or a low, the halo would dim its figures. */
function hasRoomForHalo({ labels }: ChartLayout, point: Point): boolean {
  const halo = boxAround(point, HALO / 2);
  return !labels.some((label) => collide(label, halo));
}

function Dot({ left, top, hasHalo }: { left: number; top: number; hasHalo: boolean }) {
  const { crest, textOnSea, seaDeep } = usePalette();
  return (
    <View
      testID="dot"
      style={[styles.halo, { left, top }, hasHalo && { backgroundColor: `${crest}66` }]}
    >
      <View style={[styles.dot, { backgroundColor: textOnSea, borderColor: seaDeep }]} />
    </View>
  );
}

function Pill({ text, left }: { text: string; left: number }) {
  const backgroundColor = usePalette().text;
  return (
    <View style={[styles.pill, { left, width: pillWidth(text), backgroundColor }]}>
      <Text variant="label" tone="page" maxScale={1} tabular>
        {text}
      </Text>
    </View>
  );
}

function pillWidth(text: string): number {
  return measureLines([text], PILL_FONT).width + 14;
}

const styles = StyleSheet.create({
  stem: { position: "absolute", width: 1.5, marginLeft: -0.75 },
  halo: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: HALO,
    height: HALO,
    margin: -HALO / 2,
    borderRadius: HALO / 2,
  },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 3 },
  pill: {
    position: "absolute",
    top: PILL_LANE - PILL_HEIGHT,
    height: PILL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
