import { StyleSheet, View } from "react-native";
import { centredText } from "./Flex";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { RADIUS } from "./theme";
import { usePalette } from "./Themed";

export type ChoiceProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** One choice among a few, all in view. */
export function Segmented<Value extends string>(props: ChoiceProps<Value>) {
  const palette = usePalette();
  const chosenStyle = { backgroundColor: palette.card, borderColor: palette.fieldLine };

  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      {props.options.map(({ value, label }) => (
        <Tappable
          key={value}
          role="radio"
          label={label}
          aria-checked={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.segment}
        >
          {value === props.value && <View style={[styles.chosen, chosenStyle]} />}
          <Text
            variant="label"
            tone={value === props.value ? "water" : "text"}
            maxScale={1.5}
            style={centredText}
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const GAP = 3;

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.control },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 9 },
  // Inside its segment, so that the gap around it is part of the target. Its edge is what shows it at night.
  chosen: {
    position: "absolute",
    top: GAP,
    right: GAP,
    bottom: GAP,
    left: GAP,
    borderRadius: RADIUS.control - GAP,
    borderWidth: 1,
  },
});
