import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../feedback";
import { fill, Row } from "../Flex";
import { Icon, type IconName } from "../Icon";
import { usePageMetrics } from "../Page";
import { useKeepInSight } from "../ScrollBody";
import { Segmented, type ChoiceProps } from "../Segmented";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { RADIUS } from "../theme";
import { usePalette } from "../Themed";

export type FieldProps = {
  label: string;
  /** A fuller label for screen readers, where a form repeats the visible one. */
  spokenLabel?: string;
  help?: string;
  error?: string;
  /** For a field that no focus will bring into view. */
  scrollsToError?: boolean;
  /** In a FieldRow: the least width at the default text size, below which the field wraps. */
  minWidth?: number;
  /** In a table, which shows the label over the column and the error under the row. */
  isCell?: boolean;
  /** As tall as its text, which may be taller than the screen, so only the caret is kept in sight. */
  grows?: boolean;
};

type Props = PropsWithChildren<FieldProps & { isFocused?: boolean }>;

/** A control with its label above, and its error and help below. */
export function Field(props: Props) {
  const { label, help, error, minWidth, isCell, grows, isFocused = false, children } = props;
  const { textScale } = usePageMetrics();
  const view = useKeepInSight(isFocused && !grows, error);

  const inRow = minWidth !== undefined && [styles.inRow, { flexBasis: minWidth * textScale }];
  return (
    <View ref={view} collapsable={false} style={[styles.field, inRow]}>
      {!isCell && <Text variant="label">{label}</Text>}
      {children}
      {!isCell && <ErrorText message={error} scrollsIntoView={props.scrollsToError || grows} />}
      {help !== undefined && (
        <Text variant="detail" tone="quiet">
          {help}
        </Text>
      )}
    </View>
  );
}

export function FieldRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** The outline that every control in a field shares. */
export function useControlStyle({ hasError = false, isFocused = false } = {}) {
  const palette = usePalette();
  const restingEdge = isFocused ? palette.water : palette.fieldLine;
  const edge = hasError ? palette.danger : restingEdge;
  return [
    styles.control,
    { backgroundColor: palette.card, borderColor: edge, outlineColor: edge },
    (isFocused || hasError) && styles.stressed,
  ];
}

type ButtonFieldProps = FieldProps & {
  text: string;
  icon: IconName;
  onPress: () => void;
  beside?: ReactNode;
};

/** A field whose value is picked elsewhere, and not typed. */
export function ButtonField({ text, icon, onPress, beside, ...field }: ButtonFieldProps) {
  const controlStyle = useControlStyle({ hasError: field.error !== undefined });

  return (
    <Field {...field}>
      <Row gap={4}>
        <Tappable
          label={`${field.spokenLabel ?? field.label}: ${text}`}
          onPress={onPress}
          style={[controlStyle, fill]}
        >
          <Row gap={4}>
            <Text style={fill}>{text}</Text>
            <Icon name={icon} size={20} />
          </Row>
        </Tappable>
        {beside}
      </Row>
    </Field>
  );
}

/** A field whose few choices are all in view. */
export function ChoiceField<Value extends string>(props: FieldProps & ChoiceProps<Value>) {
  return (
    <Field {...props}>
      <Segmented {...props} />
    </Field>
  );
}

type ErrorTextProps = {
  message: string | undefined;
  /** For an error that belongs to no one field, and so has no focus to bring it into view. */
  scrollsIntoView?: boolean;
};

export function ErrorText({ message, scrollsIntoView = false }: ErrorTextProps) {
  const view = useKeepInSight(scrollsIntoView && message !== undefined, message);
  useAnnouncement(message);
  if (message === undefined) return null;

  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" variant="label" tone="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  inRow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  control: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  stressed: { outlineStyle: "solid", outlineWidth: 1 },
});
