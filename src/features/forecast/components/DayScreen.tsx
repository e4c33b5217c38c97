import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { z } from "zod/v3";
import { moonOfDay } from "@/core/sky/moon";
import { hasTide } from "@/core/tides/engine";
import { tidesOn } from "@/core/tides/tideSpan";
import { describeClockChange } from "@/core/time/clockText";
import { FIRST_DATE, formatDate, LAST_DATE } from "@/core/time/plainDate";
import { DayLevel } from "@/features/level/components/LevelWindows";
import { DayNotes } from "@/features/notes/components/DayNotes";
import { useActivePort } from "@/features/ports/activePort";
import { NoHarmonics } from "@/features/ports/components/NoHarmonics";
import { describeFrame } from "@/features/ports/portText";
import { LockedScreen } from "@/features/pro/components/Locked";
import { isDateOpen } from "@/features/pro/limits";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { ShareButton } from "@/features/sharing/components/ShareButton";
import { TideChart } from "@/ui/chart/TideChart";
import { useDates, useNow, useToday } from "@/ui/Clock";
import { MissingScreen } from "@/ui/Placard";
import { Screen } from "@/ui/Screen";
import { BelowTheFold, ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { SkyCard } from "@/ui/sky/SkyCard";
import { pageAt, type DatePage } from "../paging";
import { DatePager } from "./DatePager";
import { HourlyHeights } from "./HourlyHeights";
import { TurnList } from "./TurnList";

export function DayScreen() {
  const { date: linkedDate } = useLocalSearchParams<{ date: string }>();
  const { isPro } = useSettings();
  const today = useToday(useActivePort());
  const dates = useDates();
  const [openedOn] = useState(today);

  if (!z.string().date().safeParse(linkedDate).success || !isDateOpen(linkedDate, today, true)) {
    const [firstYear, lastYear] = [FIRST_DATE, LAST_DATE].map((date) => formatDate(date, "year"));
    return (
      <MissingScreen
        title="Not in the forecast"
        message={`That isn't a date from ${firstYear} to ${lastYear}.`}
      />
    );
  }

  // On the free tier, a day that ends while it is on screen gives way to the new today.
  const date = !isPro && linkedDate >= openedOn && linkedDate < today ? today : linkedDate;
  const title = dates.nameDayAndDate(date, today);
  if (isDateOpen(date, today, isPro))
    return <DayInFull page={pageAt("day", date, { today, isPro })} title={title} />;
  return <LockedScreen title={title} message="Today and tomorrow are free. Pro shows any date." />;
}

function DayInFull({ page, title }: { page: DatePage; title: string }) {
  const port = useActivePort();
  const format = useTideFormat(port);
  const nowMs = useNow();
  const date = page.open[0]!;
  const day = tidesOn(port, date);

  return (
    <Screen
      title={title}
      subtitle={describeFrame(port, day, format.unit)}
      action={hasTide(port) && <ShareButton extent="day" date={date} />}
      footer={<DatePager page={page} onChange={(next) => router.setParams({ date: next })} />}
    >
      <ScrollBody>
        {hasTide(port) ? (
          <>
            <TideChart extent="day" tides={day} format={format} level={port.level} />
            <TurnList day={day} format={format} />
            {port.level && <DayLevel date={date} />}
            <SkyCard moon={moonOfDay(day, nowMs)} sun={day.sun} formatTime={format.time} />
            <BelowTheFold>
              <Section title="Hour by hour" detail={describeClockChange(day.site, day)}>
                <HourlyHeights day={day} format={format} />
              </Section>
              <Section title="Notes">
                <DayNotes date={date} />
              </Section>
              {!port.level && <DayLevel date={date} />}
            </BelowTheFold>
          </>
        ) : (
          <NoHarmonics />
        )}
      </ScrollBody>
    </Screen>
  );
}
