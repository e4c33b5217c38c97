import { Children, Fragment, type PropsWithChildren } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS } from "./theme";
import { usePalette } from "./Themed";

export const CARD_PADDING = 14;

/** The look of a card, for one that is also a control. */
export function useCardStyle() {
  return [styles.card, { backgroundColor: usePalette().card }];
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), style]} />;
}

/** A card of full-width rows with a line between each. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: usePalette().line }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: CARD_PADDING, gap: 10 },
  list: { padding: 0, gap: 0 },
  divider: { height: 1 },
});
