import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { usePageMetrics } from "../Page";
import { GUTTER, RADIUS } from "../theme";
import { OnSea, usePalette } from "../Themed";
import { Waves } from "./Waves";

/** A card of deep water, for the one thing on a page that should be read first. */
export function SeaCard({ children }: PropsWithChildren) {
  const { card, seaDeep } = usePalette();
  const width = usePageMetrics().pageWidth - 2 * GUTTER;

  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <Waves width={width} height={36} crests={3} />
      <View style={{ backgroundColor: seaDeep }}>
        <OnSea>{children}</OnSea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden", paddingTop: 8 },
});
