/**
 * A long computation that can be paused. It yields after each short step, with the fraction that
 * is done where it knows one. `runSteps` in `services/longTask.ts` runs it between frames.
 */
export type Steps<Result> = Generator<number | void, Result, void>;

/** Suits a callback of up to about 20 µs. For a slower one, write a loop that yields each time. */
export const ITEMS_PER_STEP = 500;

/** Runs `steps` without a pause, for an input that is known to be short. */
export function runWithoutPause<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export function* forEachInSteps<Item>(
  items: Item[],
  visit: (item: Item, index: number) => void
): Steps<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_STEP) {
    const endIndex = Math.min(startIndex + ITEMS_PER_STEP, items.length);
    for (let index = startIndex; index < endIndex; index++) visit(items[index], index);
    yield;
  }
}

export function* mapInSteps<Item, Result>(
  items: Item[],
  convert: (item: Item, index: number) => Result
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, (item, index) => results.push(convert(item, index)));
  return results;
}

export function filterInSteps<Item, Kept extends Item>(
  items: Item[],
  predicate: (item: Item, index: number) => item is Kept
): Steps<Kept[]>;
export function filterInSteps<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => boolean
): Steps<Item[]>;
export function* filterInSteps<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => boolean
): Steps<Item[]> {
  const keptItems: Item[] = [];
  yield* forEachInSteps(items, (item, index) => {
    if (predicate(item, index)) keptItems.push(item);
  });
  return keptItems;
}

export function* everyInSteps<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => boolean
): Steps<boolean> {
  for (let index = 0; index < items.length; index++) {
    if (!predicate(items[index], index)) return false;
    if (index % ITEMS_PER_STEP === 0) yield;
  }
  return true;
}

export function* flattenInSteps<Item>(groups: Item[][]): Steps<Item[]> {
  const items: Item[] = [];
  for (const group of groups) yield* forEachInSteps(group, (item) => items.push(item));
  return items;
}

/** Cuts `items` into arrays of `batchSize`, of which the last may be shorter. */
export function splitIntoBatches<Item>(items: Item[], batchSize = ITEMS_PER_STEP): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize)
  );
}
