/** Less than one frame at 60 Hz. */
const SLICE_MS = 12;

/** Maps a lazy sequence, returning to the event loop between slices so that the UI responds. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEnd = Date.now() + SLICE_MS;
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() > sliceEnd) {
      await new Promise(resolve => setTimeout(resolve));
      sliceEnd = Date.now() + SLICE_MS;
    }
  }
  return results;
}

export function collectInSlices<Item>(items: Iterable<Item>): Promise<Item[]> {
  return mapInSlices(items, item => item);
}
