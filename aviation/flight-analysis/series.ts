import { forEachInSteps, mapInSteps, runWithoutPause, type Steps } from '../steps';

/** A range of array indexes, both ends included. */
export type IndexRange = { firstIndex: number; lastIndex: number };

export function getMedian(values: number[]): number | null {
  if (values.length === 0) return null;
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[sortedValues.length >> 1];
}

/** Returns for each of the ascending `times` the median of the known values within `halfWindow`. */
export function getMovingMedians(
  times: number[],
  values: (number | null)[],
  halfWindow: number
): Steps<(number | null)[]> {
  const sortedWindow: number[] = [];
  let startIndex = 0;
  let endIndex = 0;
  return mapInSteps(times, (time) => {
    while (endIndex < times.length && times[endIndex] <= time + halfWindow) {
      const value = values[endIndex++];
      if (value === null) continue;
      let rank = 0;
      while (rank < sortedWindow.length && sortedWindow[rank] < value) rank++;
      sortedWindow.splice(rank, 0, value);
    }
    while (times[startIndex] < time - halfWindow) {
      const value = values[startIndex++];
      if (value !== null) sortedWindow.splice(sortedWindow.indexOf(value), 1);
    }
    return sortedWindow[sortedWindow.length >> 1] ?? null;
  });
}

export function getMinimum(values: number[]): number | null {
  return values.length === 0 ? null : values.reduce((a, b) => Math.min(a, b));
}

export function getMaximum(values: number[]): number | null {
  return values.length === 0 ? null : values.reduce((a, b) => Math.max(a, b));
}

/** Returns the first item with the smallest value. `items` must not be empty. */
export function findMinimumBy<Item>(items: Item[], getValue: (item: Item) => number): Item {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));
}

/** Splits `items` between every two neighbours for which `isBoundary` holds. */
export function* splitBetweenInSteps<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean
): Steps<Item[][]> {
  const groups: Item[][] = [];
  let startIndex = 0;
  yield* forEachInSteps(items, (item, index) => {
    if (index < items.length - 1 && !isBoundary(item, items[index + 1])) return;
    groups.push(items.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return groups;
}

export function splitBetween<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean
): Item[][] {
  return runWithoutPause(splitBetweenInSteps(items, isBoundary));
}

/** Returns the maximal ranges of consecutive items that satisfy `predicate`. */
export function* findRunsInSteps<Item>(
  items: Item[],
  predicate: (item: Item) => boolean
): Steps<IndexRange[]> {
  const runs: IndexRange[] = [];
  let lastRun: IndexRange | null = null;
  yield* forEachInSteps(items, (item, index) => {
    if (!predicate(item)) return;
    if (lastRun?.lastIndex !== index - 1) {
      lastRun = { firstIndex: index, lastIndex: index };
      runs.push(lastRun);
    }
    lastRun.lastIndex = index;
  });
  return runs;
}

export function findRuns<Item>(items: Item[], predicate: (item: Item) => boolean): IndexRange[] {
  return runWithoutPause(findRunsInSteps(items, predicate));
}

export function sliceRange<Item>(items: Item[], { firstIndex, lastIndex }: IndexRange): Item[] {
  return items.slice(firstIndex, lastIndex + 1);
}

/** Widens `index` in both directions for as long as the items satisfy `predicate`. */
export function expandRange<Item>(
  items: Item[],
  index: number,
  predicate: (item: Item) => boolean
): IndexRange {
  let firstIndex = index;
  let lastIndex = index;
  while (firstIndex > 0 && predicate(items[firstIndex - 1])) firstIndex--;
  while (lastIndex < items.length - 1 && predicate(items[lastIndex + 1])) lastIndex++;
  return { firstIndex, lastIndex };
}

/**
 * Returns the index of every minimum from which `values` rise by `minDepth` on both sides. Where
 * `values` end during the rise, `minFinalRise` is enough.
 */
export function findValleys(values: number[], minDepth: number, minFinalRise = minDepth): number[] {
  const valleyIndexes: number[] = [];
  let peak = -Infinity;
  let valleyIndex: number | null = null;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (valleyIndex === null) {
      peak = Math.max(peak, value);
      if (value <= peak - minDepth) valleyIndex = index;
    } else if (value < values[valleyIndex]) {
      valleyIndex = index;
    } else if (value >= values[valleyIndex] + minDepth) {
      valleyIndexes.push(valleyIndex);
      valleyIndex = null;
      peak = value;
    }
  }
  if (valleyIndex !== null && values[values.length - 1] >= values[valleyIndex] + minFinalRise) {
    valleyIndexes.push(valleyIndex);
  }
  return valleyIndexes;
}
