import { useController, useWatch } from "react-hook-form";
import { TURN_NAMES } from "@/core/tides/tideFormat";
import type { PlainDate } from "@/core/time/plainDate";
import { IconButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useToday } from "@/ui/Clock";
import { Column, Row } from "@/ui/Flex";
import { DateField } from "@/ui/form/DateField";
import { FieldRow } from "@/ui/form/Field";
import { FormTextField } from "@/ui/form/TextField";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { tideName } from "../matchText";
import { TURN_TYPES } from "../tableForm";
import { useMatch } from "./MatchLayout";

const TYPES = TURN_TYPES.map((value) => ({ value, label: TURN_NAMES[value] }));

type Props = {
  index: number;
  onDate: (date: PlainDate) => void;
  onRemove: (() => void) | undefined;
};

export function TideCard({ index, onDate, onRemove }: Props) {
  const { site, form } = useMatch();
  const { control } = form;
  const today = useToday(site);
  const [unit, date] = useWatch({ control, name: ["unit", `tides.${index}.date`] });
  const { field: type } = useController({
    control,
    name: `tides.${index}.type`,
    rules: { deps: "tides" },
  });
  const title = tideName(index);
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
          name={`tides.${index}.time`}
          keyboard="time"
          minWidth={110}
        />
        <FormTextField
          {...labelled(`Height (${unit})`)}
          control={control}
          name={`tides.${index}.height`}
          keyboard="number"
          minWidth={110}
        />
      </FieldRow>
    </Card>
  );
}
