import { useActivePort } from "@/ports/hooks/useActivePort";
import type { PlainDate } from "@/time/plainDate";
import { Button } from "@/ui/Button";
import { openWaterLevel } from "../links";
import { LevelWindows } from "./LevelWindows";

export function DayLevel({ date }: { date: PlainDate }) {
  const { markHeight: level } = useActivePort();
  const label = level === null ? "Set a water level" : "Change the level";

  return (
    <>
      {level !== null && <LevelWindows date={date} level={level} />}
      <Button kind="secondary" icon="level" label={label} onPress={openWaterLevel} />
    </>
  );
}
