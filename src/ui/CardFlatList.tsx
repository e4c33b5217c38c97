import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "./Card";
import { bodyPadding } from "./ScrollBody";
import { RADIUS } from "./theme";
import { usePalette } from "./Themed";

type Props<Item> = {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  empty?: ReactElement;
};

/** A screen's body as one virtualised card of rows. */
export function CardFlatList<Item>({ items, renderRow, empty }: Props<Item>) {
  const backgroundColor = usePalette().card;

  return (
    <FlatList
      data={items}
      // By position, so that each keystroke of a search reuses the rows of the last.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor },
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={empty}
      contentContainerStyle={bodyPadding}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
