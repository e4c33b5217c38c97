import { heightOnCurve } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideDay } from "@/core/tides/tideSpan";
import { offsetIfRepeated } from "@/core/time/clockText";
import { HOUR_MS } from "@/core/time/span";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useTimeColumns } from "../hooks/useTimeColumns";

/** The curve as figures, for reading it without a gesture. */
export function HourlyHeights({ day, format }: { day: TideDay; format: TideFormat }) {
  const { grid, column, separator } = useTimeColumns("hours");
  const hourCount = Math.ceil((day.toMs - day.fromMs) / HOUR_MS);
  const hours = Array.from({ length: hourCount }, (_, hour) => day.fromMs + hour * HOUR_MS);

  return (
    <Card style={grid}>
      {hours.map((timeMs) => {
        const offset = offsetIfRepeated(day.site, timeMs);
        return (
          <Text key={timeMs} testID="hour" variant="detail" tone="quiet" tabular style={column}>
            {nameHour(timeMs, format) + separator}
            <Text variant="label" tabular>
              {format.heightValue(heightOnCurve(day.curve, timeMs))}
            </Text>
            {offset && <Text inline variant="caption" tone="quiet">{`\n${offset}`}</Text>}
          </Text>
        );
      })}
    </Card>
  );
}

/** "11 am", since four of "11:00 am" in a row run together. A 24-hour clock keeps its minutes. */
function nameHour(timeMs: number, format: TideFormat): string {
  const { digits, period } = format.timeParts(timeMs);
  return period && digits.endsWith(":00") ? format.hour(timeMs) : format.time(timeMs);
}
