import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 2;

/** Maps `items`, and yields to the event loop between slices so that scans do not wait for it. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();

  for (const item of items) {
    results.push(mapItem(item));

    if (performance.now() - sliceStartMs >= SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }

  return results;
}
