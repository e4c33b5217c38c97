import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { moonOn } from "@/core/sky/moon";
import { inWords } from "@/core/text/numbers";
import { hasTide } from "@/core/tides/engine";
import { tidesOn } from "@/core/tides/tideSpan";
import { nameDayAndDate, type PlainDate } from "@/core/time/plainDate";
import { DayLevel } from "@/features/level/components/LevelWindows";
import { DayNotes } from "@/features/notes/components/DayNotes";
import { useActivePort } from "@/features/ports/activePort";
import { NoHarmonics } from "@/features/ports/components/NoHarmonics";
import { describeFrame } from "@/features/ports/portText";
import { LockedScreen } from "@/features/pro/components/Locked";
import { useForecastDates } from "@/features/pro/hooks/useTier";
import { WEEK_DAYS } from "@/features/pro/limits";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { TideChart } from "@/ui/chart/TideChart";
import { MissingScreen } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { BelowTheFold, ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { SkyCard } from "@/ui/sky/SkyCard";
import { DayStepper } from "./DayStepper";
import { HourlyHeights } from "./HourlyHeights";
import { TurnList } from "./TurnList";

export function DayScreen() {
  const { date: linkedDate } = useLocalSearchParams<{ date: string }>();
  const { today, open, locked } = useForecastDates(useActivePort());
  const [openedOn] = useState(today);
  // A day that ends while it is on screen gives way to the new today.
  const date = linkedDate >= openedOn && linkedDate < today ? today : linkedDate;

  if (open.includes(date)) return <DayInFull date={date} title={nameDayAndDate(date, today)} />;
  if (locked.includes(date)) {
    return (
      <LockedScreen
        title={nameDayAndDate(date, today)}
        message={`Today and tomorrow are free. Pro shows all ${inWords(WEEK_DAYS)} days.`}
      />
    );
  }
  return (
    <MissingScreen
      title="Not in the forecast"
      message={`The forecast covers today and the ${inWords(WEEK_DAYS - 1)} days after it.`}
    />
  );
}

function DayInFull({ date, title }: { date: PlainDate; title: string }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const day = tidesOn(port, date);

  return (
    <Screen
      title={title}
      subtitle={describeFrame(port, day, format.unit)}
      footer={<DayStepper date={date} onChange={(next) => router.setParams({ date: next })} />}
    >
      <ScrollBody>
        {hasTide(port) ? (
          <>
            <TideChart
              extent="day"
              tides={day}
              format={format}
              level={port.level?.height ?? null}
            />
            <TurnList turns={day.turns} format={format} />
            <SkyCard moon={moonOn(day)} sun={day.sun} formatTime={format.time} />
            <BelowTheFold>
              <Section title="Water level">
                <DayLevel date={date} />
              </Section>
              <Section title="Notes">
                <DayNotes date={date} />
              </Section>
              <Section title="Hour by hour">
                <HourlyHeights day={day} format={format} />
              </Section>
            </BelowTheFold>
          </>
        ) : (
          <NoHarmonics />
        )}
      </ScrollBody>
    </Screen>
  );
}
