import { Fragment } from "react";
import { predictedPartner, type TableTurn } from "@/core/tides/pairTurns";
import { TIDE_TONES, TURN_NAMES, type TideFormat } from "@/core/tides/tideFormat";
import { formatOffsetOver } from "@/core/time/clockText";
import { dateAt, portDay } from "@/core/time/portTime";
import { isWithin } from "@/core/time/span";
import { Card, Divider } from "@/ui/Card";
import { useDates } from "@/ui/Clock";
import { Column, fill, Row } from "@/ui/Flex";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { FURTHEST_SHIFT_MS } from "../fitToTable";
import { ChartKey, MatchChart, SERIES, type Comparison } from "./MatchChart";

type Props = Comparison & { format: TideFormat };

// Three columns of "12:45 pm" must fit the narrowest phone.
const CELL_MAX_SCALE = 1.1;

/** The table beside the port before and after, day by day on the table's own clock. */
export function MatchedDays({ format, ...comparison }: Props) {
  const dates = useDates();
  const { clock } = format;
  const inOrder = [...comparison.tides].sort((first, second) => first.timeMs - second.timeMs);

  return [...new Set(inOrder.map(({ timeMs }) => dateAt(clock, timeMs)))].map((date) => {
    const day = portDay(clock, date);
    const tides = inOrder.filter(({ timeMs }) => isWithin(day, timeMs));
    return (
      <Section key={date} title={dates.long(date)} detail={formatOffsetOver(clock, day)}>
        <Card testID="matched-day">
          <MatchChart {...comparison} tides={tides} span={day} />
          <Row aria-hidden>
            {SERIES.map((series) => (
              <Column key={series} fill>
                <ChartKey series={series} />
                <Text variant="label" maxScale={CELL_MAX_SCALE}>
                  {series}
                </Text>
              </Column>
            ))}
          </Row>
          {tides.map((tide, index) => (
            <Fragment key={index}>
              <Divider />
              <TideRow {...comparison} tide={tide} format={format} />
            </Fragment>
          ))}
        </Card>
      </Section>
    );
  });
}

function TideRow({ tide, dropped, before, after, format }: Props & { tide: TableTurn }) {
  const title = TURN_NAMES[tide.type] + (dropped.includes(tide) ? ", left out" : "");
  const date = dateAt(format.clock, tide.timeMs);
  const turns = {
    Table: tide,
    Before: predictedPartner(before, tide, FURTHEST_SHIFT_MS),
    After: predictedPartner(after, tide),
  };
  const cells = SERIES.map((series) => {
    const turn = turns[series];
    return {
      series,
      text: turn
        ? `${format.timeSeenFrom(date, turn.timeMs)}\n${format.height(turn.height)}`
        : "None",
    };
  });
  const spoken = [title, ...cells.map(({ series, text }) => `${series}: ${text}`)].join(". ");

  return (
    <Column accessible role="group" aria-label={spoken} gap={2}>
      <Text variant="label" tone={TIDE_TONES[tide.type]}>
        {title}
      </Text>
      <Row style={{ alignItems: "flex-end" }}>
        {cells.map(({ series, text }) => (
          <Text
            key={series}
            variant={series === "After" ? "label" : "detail"}
            tone={series === "Before" ? "quiet" : "text"}
            tabular
            maxScale={CELL_MAX_SCALE}
            style={fill}
          >
            {text}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
