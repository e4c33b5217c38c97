import { memo } from "react";
import { MoonGlyph } from "@/sky/components/MoonGlyph";
import { moonOn } from "@/sky/moon";
import { countOf } from "@/text/numbers";
import { principalTurns } from "@/tides/engine";
import type { TideFormat } from "@/tides/tideFormat";
import type { TideDay } from "@/tides/tideSpan";
import { nameDayAndDate, type PlainDate } from "@/time/plainDate";
import { useCardStyle } from "@/ui/Card";
import { Row, Spread } from "@/ui/Flex";
import { useFits } from "@/ui/hooks/usePageMetrics";
import { Icon } from "@/ui/Icon";
import { Tag, type TagProps } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { rangeOf } from "../highlights";
import { openDay } from "../links";
import { DayName } from "./DayName";
import { TurnColumns } from "./TurnColumns";

type Props = {
  day: TideDay;
  today: PlainDate;
  facts: TagProps[];
  noteCount: number | undefined;
  format: TideFormat;
};

export const DayRow = memo(function DayRow({ day, today, facts, noteCount, format }: Props) {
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
      onPress={() => openDay(day.date)}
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
});
