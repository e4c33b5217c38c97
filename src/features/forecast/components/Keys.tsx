import type { PropsWithChildren } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useActivePort } from "@/features/ports/activePort";
import { aboveDatum } from "@/features/ports/port";
import { centredText, Row } from "@/ui/Flex";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import type { NoteCounts } from "../hooks/useNoteCounts";
import { BAR_THICKNESS } from "../layout/weekRow";

const NOTE_MARK_SIZE = 10;

/** A turned-down corner, for a day that has notes. */
export function NoteMark({ style }: Pick<ViewProps, "style">) {
  return (
    <Svg testID="note-mark" width={NOTE_MARK_SIZE} height={NOTE_MARK_SIZE} style={style}>
      <Path d={`M0 0H${NOTE_MARK_SIZE}L0 ${NOTE_MARK_SIZE}Z`} fill={usePalette().text} />
    </Svg>
  );
}

export function NoteKey({ noteCounts }: { noteCounts: NoteCounts }) {
  return (
    Object.keys(noteCounts).length > 0 && (
      <Row gap={3}>
        <NoteMark />
        <Text variant="small" tone="quiet">
          Note
        </Text>
      </Row>
    )
  );
}

export function LevelKey({ text }: { text: string }) {
  return (
    <Row gap={6} style={styles.inset}>
      <View style={[styles.bar, { backgroundColor: usePalette().level }]} />
      <Text variant="label" tone="level" tabular>
        {text}
      </Text>
    </Row>
  );
}

/** Under a week or a month: what its heights are measured from, after anything else to be said. */
export function Footnote({ children }: PropsWithChildren) {
  const { datum } = useActivePort();

  return (
    <Text variant="small" tone="quiet" style={centredText}>
      {children}
      {`Heights are ${aboveDatum(datum)}. Not for navigation.`}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { width: 22, height: BAR_THICKNESS, borderRadius: RADIUS.pill },
  inset: { paddingHorizontal: 12 },
});
