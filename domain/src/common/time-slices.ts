/** How long a computation runs before other requests, or the phone's touches, get a turn. */
const TIME_SLICE_MS = 10;

/** Shared by all callers, so that consecutive and nested loops do not each start a new slice. */
let sliceStartTime = 0;

function isTimeSliceOver(): boolean {
  return performance.now() - sliceStartTime >= TIME_SLICE_MS;
}

/** Uses a timer, because React Native's `setImmediate` is a microtask. */
async function yieldToEventLoop(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartTime = performance.now();
}

/** Like `forEach`, but yields to the event loop between items whenever the time slice is over. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  for (const item of items) {
    if (isTimeSliceOver()) await yieldToEventLoop();
    visit(item);
  }
}

/** Like `map`, but yields as `forEachInSlices` does. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, (item) => results.push(transform(item, results.length)));
  return results;
}
