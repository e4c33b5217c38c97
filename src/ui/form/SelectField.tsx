import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "../Button";
import { Dialog } from "../overlays/Dialog";
import type { ChoiceProps } from "../Segmented";
import { useBodyFont } from "../Text";
import { usePalette } from "../Themed";
import { ButtonField, Field, useControlStyle, type FieldProps } from "./Field";

/** The platform's own picker: a menu on Android, and a wheel in a dialog on iOS. */
export function SelectField<Value extends string>(props: FieldProps & ChoiceProps<Value>) {
  const { options, value, onChange, ...field } = props;
  const palette = usePalette();
  const controlStyle = useControlStyle();
  const font = useBodyFont();
  const [isWheelOpen, setWheelOpen] = useState(false);
  const colours = { color: palette.text, backgroundColor: palette.card };

  const picker = (
    <Picker
      accessibilityLabel={field.spokenLabel ?? field.label}
      selectedValue={value ?? undefined}
      onValueChange={(picked) => onChange(picked)}
      mode="dropdown"
      dropdownIconColor={palette.water}
      {...Platform.select({ ios: { itemStyle: colours, selectionColor: `${palette.water}22` } })}
      style={[styles.picker, colours, font]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={palette.text} style={colours} />
      ))}
    </Picker>
  );

  if (Platform.OS !== "ios") {
    return (
      <Field {...field}>
        <View style={[controlStyle, styles.menu]}>{picker}</View>
      </Field>
    );
  }

  const chosen = options.find((option) => option.value === value)?.label ?? "Choose";
  return (
    <>
      <ButtonField {...field} text={chosen} icon="expand" onPress={() => setWheelOpen(true)} />
      {isWheelOpen && (
        <Dialog title={field.label} onClose={() => setWheelOpen(false)}>
          {picker}
          <Button label="Done" onPress={() => setWheelOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: 6, paddingVertical: 0, justifyContent: "center", overflow: "hidden" },
  picker: { minHeight: 46, borderWidth: 0 },
});
