import { useEffect, useRef, type ReactElement } from "react";
import { Keyboard, SectionList, StyleSheet, View } from "react-native";
import { Divider } from "./Card";
import { bodyPadding } from "./ScrollBody";
import { RADIUS } from "./theme";
import { usePalette } from "./Themed";

/** A card's rows, and what stands on the page above and below it. */
type RowCard<Item> = { data: readonly Item[]; above?: ReactElement; below?: ReactElement };

type Props<Item> = {
  /** A card with no rows is left out. */
  cards: readonly RowCard<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** The list goes back to its top whenever this changes. */
  subject?: unknown;
};

/** A screen's body as virtualised cards of rows. */
export function CardFlatList<Item>({ cards, renderRow, header, empty, subject }: Props<Item>) {
  const backgroundColor = usePalette().card;
  const list = useRef<SectionList<Item, RowCard<Item>>>(null);

  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [subject]);

  return (
    <SectionList
      ref={list}
      sections={cards.filter(({ data }) => data.length > 0)}
      // By position, so that each keystroke of a search reuses the rows of the last.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            { backgroundColor },
            index === 0 && styles.first,
            index === section.data.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      renderSectionHeader={({ section: { above } }) =>
        above ? <View style={styles.above}>{above}</View> : null
      }
      renderSectionFooter={({ section: { below } }) =>
        below ? <View style={styles.below}>{below}</View> : null
      }
      stickySectionHeadersEnabled={false}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={bodyPadding}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: 8 },
  below: { paddingTop: 8 },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: "hidden",
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    overflow: "hidden",
  },
});
