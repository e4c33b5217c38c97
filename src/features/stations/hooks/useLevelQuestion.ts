import { formatHeight } from "@/core/tides/heights";
import type { Port } from "@/features/ports/port";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useAsk } from "@/ui/overlays/Questions";

type LevelAnswer = { clearsLevel: boolean };

/** Asks whether a port's water level should outlive a change of Z0. Null means "cancel". */
export function useLevelQuestion() {
  const { unit } = useSettings();
  const ask = useAsk();

  return async ({ level, z0 }: Port, newZ0: number): Promise<LevelAnswer | null> => {
    if (level === null || newZ0 === z0) return { clearsLevel: false };
    return ask<LevelAnswer>({
      title: "Keep your water level?",
      message: `A new mean sea level (Z0) moves every height, so ${formatHeight(level.height, unit)} may no longer mean the same water.`,
      answers: [
        { label: "Keep the level", value: { clearsLevel: false } },
        { label: "Remove the level", value: { clearsLevel: true }, kind: "danger" },
      ],
    });
  };
}
