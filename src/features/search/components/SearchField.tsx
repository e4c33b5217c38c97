import { useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "@/ui/Button";
import { useControlStyle } from "@/ui/form/Field";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { useBodyFont } from "@/ui/Text";
import { GUTTER, RADIUS } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";

export const FIND_A_PLACE = "Find a beach, town or harbour";

type Props = {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
};

export function SearchField({ label, query, onChange, onFocus, autoFocus }: Props) {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const look = [useControlStyle({ isFocused }), { ...useBodyFont(), color: palette.text }];
  const hasRoomForLabel = useFits(320);

  function clear() {
    onChange("");
    input.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={hasRoomForLabel ? label : "Search"}
        value={query}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={120}
        allowFontScaling={false}
        placeholderTextColor={palette.quiet}
        selectionColor={palette.fieldLine}
        cursorColor={palette.water}
        style={[look, styles.input, query !== "" && styles.besideClear]}
      />
      <View style={styles.lens}>
        <Icon name="search" tone="quiet" />
      </View>
      {query !== "" && (
        <View style={styles.clear}>
          <IconButton icon="close" tone="quiet" label="Clear the search" onPress={clear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center", marginHorizontal: GUTTER, marginBottom: 10 },
  input: { paddingLeft: 44, paddingRight: 8, borderRadius: RADIUS.card },
  besideClear: { paddingRight: 46 },
  lens: { position: "absolute", left: 12, pointerEvents: "none" },
  clear: { position: "absolute", right: 2 },
});
