import type { createFinder } from "./finder";

export type Finder = Awaited<ReturnType<typeof loadFinder>>;

let searches: ReturnType<typeof createFinder> | undefined;

/** Thousands of towns and stations, which no screen should pay for until its user searches. */
export async function loadFinder() {
  const [{ listStations, findStation }, finder] = await Promise.all([
    import("@/features/stations/catalogue"),
    import("./finder"),
  ]);
  searches ??= finder.createFinder(listStations());
  return { ...searches, findStation };
}
