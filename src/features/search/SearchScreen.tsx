import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CardFlatList } from "@/ui/CardFlatList";
import { TextField } from "@/ui/form/TextField";
import { useFormExit } from "@/ui/form/useFormExit";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { GUTTER } from "@/ui/theme";

type SearchResult = { id: string; title: string; detail: string };

type Props = {
  title: string;
  fieldLabel: string;
  search: (query: string) => SearchResult[];
  /** The screen goes back after this. */
  onPick: (id: string) => void;
  renderEmpty: (query: string) => ReactElement;
};

export function SearchScreen({ title, fieldLabel, ...results }: Props) {
  const [query, setQuery] = useState("");

  return (
    <Screen title={title}>
      <View style={styles.field}>
        <TextField
          label={fieldLabel}
          keyboard="verbatim"
          autoFocus
          value={query}
          onChange={setQuery}
        />
      </View>
      {/* Deferred, so that drawing the results never holds up the next keystroke. */}
      <Results {...results} query={useDeferredValue(query)} />
    </Screen>
  );
}

type ResultsProps = Omit<Props, "title" | "fieldLabel"> & { query: string };

function Results({ query, search, onPick, renderEmpty }: ResultsProps) {
  const { finish } = useFormExit(false);

  return (
    <CardFlatList
      items={search(query)}
      renderRow={({ id, ...row }) => <ListRow {...row} onPress={() => finish(() => onPick(id))} />}
      empty={renderEmpty(query.trim())}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: GUTTER, paddingBottom: 10 } });
