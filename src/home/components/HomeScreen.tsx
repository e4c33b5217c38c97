import { useMemo } from "react";
import { TideChart } from "@/chart/components/TideChart";
import { LevelLine } from "@/level/components/LevelLine";
import { NoHarmonics } from "@/ports/components/NoHarmonics";
import { useActivePort } from "@/ports/hooks/useActivePort";
import { useTideFormat } from "@/preferences/hooks/useTideFormat";
import { SkyCard } from "@/sky/components/SkyCard";
import { moonAt } from "@/sky/moon";
import { hasTide } from "@/tides/engine";
import { tideNow } from "@/tides/tideNow";
import { tidesOn } from "@/tides/tideSpan";
import { useNow, useToday } from "@/time/hooks/useClock";
import { Column } from "@/ui/Flex";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { ActionBar } from "./ActionBar";
import { CurrentTide } from "./CurrentTide";
import { DataNotices } from "./DataNotices";
import { NextTurns } from "./NextTurns";
import { PortHeading } from "./PortHeading";

export function HomeScreen() {
  const port = useActivePort();
  const format = useTideFormat(port);
  const nowMs = useNow();
  const today = useToday(port);
  const day = useMemo(() => tidesOn(port, today), [port, today]);
  const now = useMemo(() => tideNow(port, nowMs), [port, nowMs]);

  return (
    <Screen footer={<ActionBar />}>
      <ScrollBody>
        <Column>
          <PortHeading port={port} nowMs={nowMs} format={format} />
          {hasTide(port) && (
            <>
              <CurrentTide now={now} datum={port.datum} format={format} />
              <LevelLine />
              <NextTurns turns={now.nextTurns} nowMs={nowMs} format={format} />
            </>
          )}
        </Column>
        {hasTide(port) ? (
          <TideChart grows extent="day" tides={day} format={format} level={port.markHeight} />
        ) : (
          <NoHarmonics />
        )}
        <SkyCard moon={moonAt(nowMs)} sun={day.sun} formatTime={format.time} />
        <DataNotices port={port} />
      </ScrollBody>
    </Screen>
  );
}
