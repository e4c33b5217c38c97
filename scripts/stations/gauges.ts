import type { Station as Gauge } from "@neaps/tide-database";

export type { Gauge };

// The first two keep phases by local clocks, not Greenwich: beside their neighbours, South
// Florida's gauges run 5 hours early and California's 7. The third is TICON's copy of NOAA.
const UNUSED_NETWORKS = ["sfwmd", "cm", "noaa"];

// Rejections that find no fault with the record itself.
const OUTRANKED = ["duplicate", "superseded"];
// Many older records of this kind date from before dams that changed their tides.
const RECENT_SINCE = "2010";

/**
 * The tide gauges that are free to ship and that the database has no fault with. It rejects some
 * only because it prefers a twin, and those come back where the twin isn't free to ship.
 */
export function offeredGauges(gauges: readonly Gauge[]): Gauge[] {
  const free = gauges.filter(
    (gauge) =>
      gauge.kind === "tide" &&
      gauge.license.commercial_use &&
      !UNUSED_NETWORKS.includes(networkOf(gauge)),
  );
  const acceptedIds = new Set(free.filter(isAccepted).map(({ id }) => id));

  return free.filter(
    ({ id, quality: { reason = "", redundant = "" } = {}, epoch }) =>
      acceptedIds.has(id) ||
      (OUTRANKED.includes(reason) && !acceptedIds.has(redundant) && epoch!.end >= RECENT_SINCE),
  );
}

export function isAccepted({ quality }: Gauge): boolean {
  return quality?.accepted ?? false;
}

/** The database gives the open sea a nautical zone, such as "Etc/GMT+5". */
export function isNautical({ timezone }: Gauge): boolean {
  return timezone.startsWith("Etc/");
}

export function isFromTicon({ id }: Gauge): boolean {
  return id.startsWith("ticon/");
}

/** Louisiana's have only numbers. The database names each for a town, which can be far away. */
export function isMarshGauge(gauge: Gauge): boolean {
  return networkOf(gauge) === "crms";
}

/** TICON's ids end in the network that kept the record: "ticon/dover-dov-gbr-bodc". */
function networkOf({ id }: Gauge): string {
  return id.slice(id.lastIndexOf("-") + 1);
}
