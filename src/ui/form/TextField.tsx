import { useState, type Ref } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useBodyFont } from "../Text";
import { usePalette } from "../Themed";
import { Field, useControlStyle, type FieldProps } from "./Field";

const VERBATIM = { autoCorrect: false, autoCapitalize: "none", autoComplete: "off" } as const;

const KEYBOARDS = {
  prose: {},
  name: { autoCorrect: false, autoCapitalize: "words" },
  verbatim: VERBATIM,
  time: { ...VERBATIM, keyboardType: Platform.select({ ios: "numbers-and-punctuation" } as const) },
  // iOS's number pads have no minus key. React Native lifts Android's filter on the
  // numeric pad, so a decimal comma can be typed there.
  number: {
    ...VERBATIM,
    keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "numeric" } as const),
  },
} satisfies Record<string, TextInputProps>;

const MULTILINE_HEIGHT = 160;
const BORDERS = 2;

type TextFieldProps = FieldProps &
  Pick<TextInputProps, "autoFocus" | "multiline" | "placeholder"> & {
    keyboard?: keyof typeof KEYBOARDS;
  };

type Props = TextFieldProps & {
  value: string;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
};

export function TextField(props: Props) {
  const { value, onChange, ref, keyboard, autoFocus, multiline, placeholder, ...field } = props;
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const [textHeight, setTextHeight] = useState(0);
  const font = useBodyFont();
  const controlStyle = useControlStyle({ hasError: field.error !== undefined, isFocused });
  const height = field.grows
    ? { minHeight: Math.max(MULTILINE_HEIGHT, textHeight + BORDERS) }
    : { height: MULTILINE_HEIGHT };

  return (
    <Field {...field} isFocused={isFocused}>
      <TextInput
        {...KEYBOARDS[keyboard ?? "prose"]}
        {...{ ref, value, autoFocus, multiline, placeholder }}
        aria-label={field.spokenLabel ?? field.label}
        accessibilityHint={field.error ?? field.help}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        allowFontScaling={false}
        placeholderTextColor={palette.quiet}
        selectionColor={palette.fieldLine}
        cursorColor={palette.water}
        scrollEnabled={!field.grows}
        // A phone's field grows by itself.
        onContentSizeChange={Platform.select({
          web: ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height),
        })}
        style={[
          controlStyle,
          { ...font, color: palette.text },
          multiline && [styles.multiline, height],
        ]}
      />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** Runs after the user changes the text. */
  onEdit?: (text: string) => void;
};

export function FormTextField<Values extends FieldValues, Parsed>(
  props: FormTextFieldProps<Values, Parsed>,
) {
  const { control, name, onEdit, ...textField } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  return (
    <TextField
      {...textField}
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? textField.error}
      onChange={(text) => {
        onChange(text);
        onEdit?.(text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { paddingVertical: 12, textAlignVertical: "top" },
});
