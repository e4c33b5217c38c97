import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** Runs after the user changes the text. */
  onEdit?: (text: string) => void;
};

export function FormTextField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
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
