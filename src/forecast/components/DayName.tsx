import { formatDate, nameDay, type PlainDate } from "@/time/plainDate";
import { shrink } from "@/ui/Flex";
import { Text } from "@/ui/Text";
import type { Tone } from "@/ui/theme";

type Props = { date: PlainDate; today: PlainDate; tone?: Tone };

export function DayName({ date, today, tone }: Props) {
  return (
    <Text variant="heading" tone={tone} style={shrink}>
      {nameDay(date, today)}{" "}
      <Text inline variant="detail" tone="quiet">
        {formatDate(date, "dayMonth")}
      </Text>
    </Text>
  );
}
