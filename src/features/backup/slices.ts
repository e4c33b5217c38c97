/** Told how much of the work is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const SLICE_LENGTH = 500;

/** Reports one stage's progress as its share of the whole. */
export function stage(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (fraction) => onProgress?.(from + (to - from) * fraction);
}

/** Works through a list, pausing between slices so that the screen can draw. */
export async function forEachSlice<Item>(
  items: readonly Item[],
  work: (slice: Item[], start: number) => Promise<void>,
  onProgress?: OnProgress,
) {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    onProgress?.(start / items.length);
    if (start > 0) await new Promise((resume) => setTimeout(resume, 0));
    await work(items.slice(start, start + SLICE_LENGTH), start);
  }
  onProgress?.(1);
}

/** The results of every slice, in order. */
export async function mapSlices<Item, Result>(
  items: readonly Item[],
  work: (slice: Item[], start: number) => Result[] | Promise<Result[]>,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachSlice(
    items,
    async (slice, start) => void results.push(...(await work(slice, start))),
    onProgress,
  );
  return results;
}
