import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { moonOn } from "@/core/sky/moon";
import { countOf } from "@/core/text/numbers";
import { principalTurns } from "@/core/tides/engine";
import type { TideFormat } from "@/core/tides/tideFormat";
import type { TideDay } from "@/core/tides/tideSpan";
import { formatDate, nameDay, nameDayAndDate, type PlainDate } from "@/core/time/plainDate";
import { CARD_PADDING, useCardStyle } from "@/ui/Card";
import { Row, shrink, Spread } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useFits } from "@/ui/Page";
import { MoonGlyph } from "@/ui/sky/MoonGlyph";
import { Tag, type TagProps } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { RADIUS, type Tone } from "@/ui/theme";
import { usePalette } from "@/ui/Themed";
import { rangeOf } from "../highlights";
import { TurnColumns } from "./TurnColumns";

type Props = {
  day: TideDay;
  today: PlainDate;
  facts: TagProps[];
  noteCount: number | undefined;
  format: TideFormat;
};

export function DayRow({ day, today, facts, noteCount, format }: Props) {
  const cardStyle = useCardStyle();
  const hasRoomForArrow = useFits(385);
  const turns = principalTurns(day.turns);
  const moon = moonOn(day);
  const range = `range ${format.heightValue(rangeOf(day))}`;
  const tags: TagProps[] = noteCount
    ? [...facts, { icon: "notes", text: countOf(noteCount, "note") }]
    : facts;

  // In the order that it is drawn, so that voice control finds the row by what it shows.
  const spoken = [
    nameDayAndDate(day.date, today),
    range,
    ...turns.map(
      (turn) => `${turn.type} ${format.time(turn.timeMs)}, ${format.heightValue(turn.height)}`,
    ),
    ...tags.map(({ text }) => text),
    ...turns.filter(({ isDark }) => isDark).map(({ timeMs }) => `Dark at ${format.time(timeMs)}`),
    `${moon.phaseName} moon`,
  ];

  return (
    <Tappable
      testID="forecast-day"
      label={spoken.join(". ")}
      onPress={() => router.navigate(`/forecast/${day.date}`)}
      style={[cardStyle, { gap: 6 }]}
    >
      <Spread>
        <DayName date={day.date} today={today} />
        <Row gap={6}>
          <Text variant="detail" tone="quiet" tabular>
            {range}
          </Text>
          <MoonGlyph moon={moon} size={20} />
          {hasRoomForArrow && <Icon name="forward" size={18} tone="quiet" />}
        </Row>
      </Spread>
      <TurnColumns turns={turns} format={format} />
      {tags.map((tag) => (
        <Tag key={tag.text} {...tag} />
      ))}
    </Tappable>
  );
}

export function LockedDayRow({ date, today }: { date: PlainDate; today: PlainDate }) {
  return (
    <Tappable
      testID="locked-day"
      label={`${nameDayAndDate(date, today)}, locked. Upgrade to see it`}
      onPress={() => router.navigate("/upgrade")}
      style={[styles.row, { borderColor: usePalette().line }]}
    >
      <DayName date={date} today={today} tone="quiet" />
      <Icon name="lock" tone="quiet" />
    </Tappable>
  );
}

type DayNameProps = { date: PlainDate; today: PlainDate; tone?: Tone };

function DayName({ date, today, tone }: DayNameProps) {
  return (
    <Text variant="heading" tone={tone} style={shrink}>
      {nameDay(date, today)}{" "}
      <Text inline variant="detail" tone="quiet">
        {formatDate(date, "dayMonth")}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
