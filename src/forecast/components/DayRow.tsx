import { memo } from "react";
import { MoonGlyph } from "@/sky/components/MoonGlyph";
import { countOf } from "@/text/numbers";
import { principalTurns } from "@/tides/engine";
import type { TideFormat } from "@/tides/tideFormat";
import type { TideDay } from "@/tides/tideSpan";
import { nameDayAndDate, type PlainDate } from "@/time/plainDate";
import { useCardStyle } from "@/ui/Card";
import { Row, Spread } from "@/ui/Flex";
import { Tag, type TagProps } from "@/ui/Tag";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { moonOn } from "../dayFacts";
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
  const turns = principalTurns(day.turns);
  const moon = moonOn(day);
  const tags: TagProps[] = noteCount
    ? [...facts, { icon: "notes", text: countOf(noteCount, "note") }]
    : facts;

  const spoken = [
    nameDayAndDate(day.date, today),
    ...turns.map(
      (turn) =>
        `${format.turnHeight(turn)} at ${format.time(turn.timeMs)}${turn.isDark ? ", in the dark" : ""}`,
    ),
    `Range ${format.height(rangeOf(day))}`,
    `${moon.phaseName} moon`,
    ...tags.map(({ text }) => text),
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
            {`range ${format.heightValue(rangeOf(day))}`}
          </Text>
          <MoonGlyph moon={moon} size={20} />
        </Row>
      </Spread>
      <TurnColumns turns={turns} format={format} />
      {tags.map((tag) => (
        <Tag key={tag.text} {...tag} />
      ))}
    </Tappable>
  );
});
