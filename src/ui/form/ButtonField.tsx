import { fill, Row } from "../Flex";
import { Icon, type IconName } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { Field, useControlStyle, type FieldProps } from "./Field";

type Props = FieldProps & { text: string; icon: IconName; onPress: () => void };

/** A field whose value is picked elsewhere, and not typed. */
export function ButtonField({ text, icon, onPress, ...field }: Props) {
  const controlStyle = useControlStyle({ hasError: field.error !== undefined });

  return (
    <Field {...field}>
      <Tappable
        label={`${field.spokenLabel ?? field.label}: ${text}`}
        onPress={onPress}
        style={controlStyle}
      >
        <Row gap={4}>
          <Text style={fill}>{text}</Text>
          <Icon name={icon} size={20} />
        </Row>
      </Tappable>
    </Field>
  );
}
