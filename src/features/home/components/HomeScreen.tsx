import { moonAt } from "@/core/sky/moon";
import { hasTide } from "@/core/tides/engine";
import { tideNow } from "@/core/tides/tideNow";
import { tidesOn } from "@/core/tides/tideSpan";
import { LevelLine } from "@/features/level/components/LevelLine";
import { useActivePort } from "@/features/ports/activePort";
import { NoHarmonics } from "@/features/ports/components/NoHarmonics";
import { useTideFormat } from "@/features/settings/hooks/useSettings";
import { TideChart } from "@/ui/chart/TideChart";
import { useNow, useToday } from "@/ui/Clock";
import { Column } from "@/ui/Flex";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { SkyCard } from "@/ui/sky/SkyCard";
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
  const day = tidesOn(port, today);
  const now = tideNow(port, nowMs);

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
          <TideChart
            grows
            extent="day"
            tides={day}
            format={format}
            level={port.level?.height ?? null}
          />
        ) : (
          <NoHarmonics />
        )}
        <SkyCard moon={moonAt(nowMs)} sun={day.sun} formatTime={format.time} />
        <DataNotices port={port} />
      </ScrollBody>
    </Screen>
  );
}
