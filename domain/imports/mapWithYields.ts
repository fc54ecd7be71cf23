import { delay } from 'es-toolkit/promise';

const YIELD_INTERVAL_MS = 16;

/** Like `Array.map`, but yields to the event loop once a frame, so that the screen responds. */
export async function mapWithYields<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let nextYieldAt = 0;
  for (const item of items) {
    if (Date.now() >= nextYieldAt) {
      await delay(0);
      nextYieldAt = Date.now() + YIELD_INTERVAL_MS;
    }
    results.push(mapItem(item));
  }
  return results;
}
