import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { tidesOver, tidesWithin, type TideDay, type TideSpan } from "@/core/tides/tideSpan";
import type { PlainDate } from "@/core/time/plainDate";
import { dateAt, portDay } from "@/core/time/portTime";
import { useActivePort } from "@/features/ports/activePort";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { TideChart } from "@/ui/chart/TideChart";
import { useDates, useNow, useToday } from "@/ui/Clock";
import { fill } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { ScrollBody } from "@/ui/ScrollBody";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { MARKS } from "../dayRows";
import { bestDaylightLows, explainBestLow } from "../highlights";
import type { Forecast } from "../hooks/useForecast";
import { Footnote } from "./Keys";

/** The whole week, and under it the day last touched, large enough to label every turn. */
export function WeekCurve({ page: { open }, span }: Forecast) {
  const port = useActivePort();
  const week = tidesOver(port, span);
  const days = open.map((date) => tidesWithin(week, portDay(port, date)));
  return <Curves week={week} days={days} />;
}

// Apart from the prediction, so that neither a touch nor the clock redraws the week.
function Curves({ week, days }: { week: TideSpan; days: TideDay[] }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const dates = useDates();
  const nowMs = useNow();
  const today = useToday(port);
  const [touchedDate, setTouchedDate] = useState<PlainDate>();

  const day = days.find(({ date }) => date === touchedDate) ?? days[0]!;
  const dayName = dates.nameDayAndDate(day.date, today);
  const best = bestDaylightLows(days, nowMs);
  const marked = best.lows[0]?.turn;
  const showDayAt = (timeMs: number) => setTouchedDate(dateAt(port, timeMs));
  const shared = { format, level: port.level };
  const { headline, aside } = explainBestLow(best, days, format);

  return (
    <ScrollBody>
      <TideChart
        grows
        extent="week"
        tides={week}
        selection={day}
        marked={marked}
        onRead={showDayAt}
        {...shared}
      />
      <Text testID="best-low" variant="detail" tone="quiet">
        <Text inline variant="label" tone="low">{`${MARKS.daylight} ${headline}`}</Text>
        {aside && `\n${aside}`}
      </Text>
      <Tappable
        label={`${dayName}, open this day`}
        onPress={() => router.navigate(`/forecast/${day.date}`)}
        style={styles.day}
      >
        <Text variant="heading" style={fill}>
          {dayName}
        </Text>
        <Icon name="forward" />
      </Tappable>
      <TideChart grows extent="day" tides={day} {...shared} />
      <Footnote />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: "row", alignItems: "center", marginVertical: -8 },
});
