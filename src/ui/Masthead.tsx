import { Image, StyleSheet } from "react-native";
import { centredText, Column } from "./Flex";
import { Text } from "./Text";
import { usePalette } from "./Themed";

/** The app's mark over a title. The mark is tinted, so that it suits the red palette too. */
export function Masthead({ title, message }: { title: string; message: string }) {
  return (
    <Column gap={4} style={styles.masthead}>
      <Image
        aria-hidden
        source={require("../../assets/android-monochrome.png")}
        tintColor={usePalette().water}
        style={styles.mark}
      />
      <Text role="heading" variant="figure" style={centredText}>
        {title}
      </Text>
      <Text tone="quiet" style={centredText}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  masthead: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: 14 },
  // The image has a launcher icon's wide margin.
  mark: { width: 150, height: 150, marginVertical: -30 },
});
