import { useController, useWatch, type Control } from "react-hook-form";
import { TURN_NAMES } from "@/core/tides/tideFormat";
import type { PlainDate } from "@/core/time/plainDate";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { IconButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Flex";
import { DateField } from "@/ui/form/DateField";
import { ErrorText, FieldRow } from "@/ui/form/Field";
import { FormTextField } from "@/ui/form/TextField";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { entryName } from "../entryFaults";
import type { ParsedTable, TableForm } from "../tableForm";

const TYPES = (["high", "low"] as const).map((value) => ({ value, label: TURN_NAMES[value] }));

type Props = {
  control: Control<TableForm, unknown, ParsedTable>;
  index: number;
  today: PlainDate;
  refusal: string | undefined;
  onDate: (date: PlainDate) => void;
  onRemove: (() => void) | undefined;
};

export function EntryCard({ control, index, today, refusal, onDate, onRemove }: Props) {
  const { unit } = useSettings();
  const { field: type } = useController({ control, name: `entries.${index}.type` });
  const date = useWatch({ control, name: `entries.${index}.date` });
  const title = entryName(index);
  const labelled = (label: string) => ({ label, spokenLabel: `${title} ${label.toLowerCase()}` });

  return (
    <Card testID="table-entry">
      <Row gap={12}>
        <Text variant="heading" maxScale={1.5}>
          {title}
        </Text>
        <Column fill>
          <Segmented
            label={`${title} type`}
            options={TYPES}
            value={type.value}
            onChange={type.onChange}
          />
        </Column>
        {onRemove && (
          <IconButton icon="close" tone="quiet" label={`Remove ${title}`} onPress={onRemove} />
        )}
      </Row>
      <DateField {...labelled("Date")} value={date} today={today} onChange={onDate} />
      <FieldRow>
        <FormTextField
          {...labelled("Time")}
          control={control}
          name={`entries.${index}.time`}
          keyboard="time"
          minWidth={110}
        />
        <FormTextField
          {...labelled(`Height (${unit})`)}
          control={control}
          name={`entries.${index}.height`}
          keyboard="number"
          minWidth={110}
        />
      </FieldRow>
      <ErrorText message={refusal} scrollsIntoView />
    </Card>
  );
}
