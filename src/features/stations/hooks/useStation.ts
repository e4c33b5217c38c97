import { useEffect, useState } from "react";
import type { Port } from "@/features/ports/port";
import { showFailure } from "@/ui/overlays/Toasts";
import { currentStation, loadCatalogue, type Catalogue } from "../loadStation";
import { evidentSource, traceSource, weaknessOf, type Source } from "../source";
import type { CatalogueStation } from "../station";

// Kept, so that each later screen has it in its first frame.
let loaded: Catalogue | undefined;

async function loadAndKeep() {
  loaded = await loadCatalogue();
  return loaded;
}

const reportFailure = (error: unknown) => showFailure("Couldn't read the stations", error);

/** The catalogue, which is loaded only when wanted, and only after the screen has been drawn. */
export function useCatalogue(isWanted = true): Catalogue | undefined {
  const [catalogue, setCatalogue] = useState(() => loaded);

  useEffect(() => {
    if (!isWanted || catalogue) return;
    // On a phone import() runs the module at once, which would hold up the splash screen's exit.
    const timer = setTimeout(() => loadAndKeep().then(setCatalogue, reportFailure));
    return () => clearTimeout(timer);
  }, [isWanted, catalogue]);

  return catalogue;
}

export function useStation(stationId: string | undefined): CatalogueStation | undefined {
  const catalogue = useCatalogue(stationId !== undefined);
  return catalogue && stationId ? currentStation(catalogue, stationId) : undefined;
}

/** Where a port's constants came from, once that is known. */
export function useSource(port: Port): Source | undefined {
  const evident = evidentSource(port);
  const catalogue = useCatalogue(!evident);
  return catalogue ? traceSource(port, catalogue) : evident;
}

/** Whether one exact minute would mislead for this port's highs and lows. */
export function useHasRoughTimes(port: Port): boolean {
  return weaknessOf(useSource(port) ?? {}, port.isCalibrated) === "roughTimes";
}
