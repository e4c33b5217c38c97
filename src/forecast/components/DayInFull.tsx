import { router } from "expo-router";
import { useMemo } from "react";
import { TideChart } from "@/chart/components/TideChart";
import { DayLevel } from "@/level/components/DayLevel";
import { DayNotes } from "@/notes/components/DayNotes";
import { NoHarmonics } from "@/ports/components/NoHarmonics";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { describeFrame } from "@/ports/portText";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import { SkyCard } from "@/sky/components/SkyCard";
import { moonOn } from "@/sky/moon";
import { hasTide } from "@/tides/engine";
import { tidesOn } from "@/tides/tideSpan";
import type { PlainDate } from "@/time/plainDate";
import { BelowTheFold } from "@/ui/BelowTheFold";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { DayStepper } from "./DayStepper";
import { HourlyHeights } from "./HourlyHeights";
import { TurnList } from "./TurnList";

export function DayInFull({ date, title }: { date: PlainDate; title: string }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const day = useMemo(() => tidesOn(port, date), [port, date]);

  return (
    <Screen
      title={title}
      subtitle={describeFrame(port, day, format.unit)}
      footer={<DayStepper date={date} onChange={(next) => router.setParams({ date: next })} />}
    >
      <ScrollBody>
        {hasTide(port) ? (
          <>
            <TideChart extent="day" tides={day} format={format} level={port.markHeight} />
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
