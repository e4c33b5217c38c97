import { useController, useFormState } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { CONSTITUENT_NAMES } from "@/core/tides/engine";
import { IconButton } from "@/ui/Button";
import { Divider } from "@/ui/Card";
import { Column, fill, Row } from "@/ui/Flex";
import { ErrorText, FieldRow } from "@/ui/form/Field";
import { SelectField } from "@/ui/form/SelectField";
import { FormTextField } from "@/ui/form/TextField";
import { Text } from "@/ui/Text";
import { TOUCH_SIZE } from "@/ui/theme";
import type { Editor } from "./EditorStack";

const NAMES = CONSTITUENT_NAMES.map((name) => ({ value: name, label: name }));
const NAME_FIELDS = NAMES.map((_, index) => `constituents.${index}.name` as const);

const NUMBERS = [
  { key: "amplitude", label: "Amplitude (m)", share: { flex: 1.3 } },
  { key: "phaseDeg", label: "Phase (°)", share: { flex: 1 } },
] as const;

// Android's menu pads its text and its arrow widely.
const NAME_WIDTH = Platform.OS === "android" ? 132 : 92;

/** The narrowest page on which a constituent fits one line. */
export const TABLE_WIDTH = NAME_WIDTH + 268;

export function ConstituentHeadings() {
  return (
    <Row aria-hidden gap={6} style={[styles.row, styles.headings]}>
      <Text variant="caption" style={styles.name}>
        Name
      </Text>
      {NUMBERS.map(({ key, label, share }) => (
        <Text key={key} variant="caption" style={share}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

type Props = {
  control: Editor["form"]["control"];
  index: number;
  /** One line under the headings, or else two lines with labels of their own. */
  isTable: boolean;
  onRemove: (index: number) => void;
};

export function ConstituentRow(props: Props) {
  const { control, index, isTable, onRemove } = props;
  const { field, fieldState } = useController({
    control,
    name: `constituents.${index}.name`,
    // Renaming one row can make or mend a duplicate in another.
    rules: { deps: NAME_FIELDS },
  });
  const { errors } = useFormState({ control, name: `constituents.${index}` });
  const { value: name, onChange } = field;

  const numbers = NUMBERS.map(({ key, label }) => (
    <FormTextField
      key={key}
      control={control}
      name={`constituents.${index}.${key}`}
      label={label}
      spokenLabel={`${name} ${label.toLowerCase()}`}
      keyboard="number"
      isCell={isTable}
      minWidth={isTable ? undefined : 110}
    />
  ));

  return (
    <Column gap={6}>
      {!isTable && <Divider />}
      <Row gap={0} style={styles.row}>
        <Row fill gap={6}>
          <View style={isTable ? styles.name : fill}>
            <SelectField
              label={`Constituent ${index + 1}`}
              isCell
              options={NAMES}
              value={name}
              onChange={onChange}
            />
          </View>
          {isTable &&
            NUMBERS.map(({ key, share }, column) => (
              <View key={key} style={share}>
                {numbers[column]}
              </View>
            ))}
        </Row>
        <IconButton
          icon="close"
          tone="quiet"
          label={`Remove ${name}`}
          onPress={() => onRemove(index)}
        />
      </Row>
      <ErrorText message={fieldState.error?.message} scrollsIntoView />
      {isTable ? (
        NUMBERS.map(({ key }) => (
          <ErrorText key={key} message={errors.constituents?.[index]?.[key]?.message} />
        ))
      ) : (
        <FieldRow>{numbers}</FieldRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The remove button's own margin takes the place of the card's.
  row: { marginRight: -12 },
  headings: { paddingRight: TOUCH_SIZE, marginBottom: -4 },
  name: { width: NAME_WIDTH },
});
