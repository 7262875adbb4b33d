/** In the units of the axes. A `y` of `null` breaks the line. */
export type ChartPoint = { x: number; y: number | null };

type KnownPoint = { x: number; y: number };

type ReductionOptions<Item> = {
  getX(item: Item): number;
  getY(item: Item): number | null;
  columnCount: number;
  /** The line breaks where two known values are further apart than this. */
  maxStep: number;
};

export function getKnownValues(points: ChartPoint[]): number[] {
  return points.map(({ y }) => y).filter((y) => y !== null);
}

/**
 * Keeps the lowest and the highest value of each column, so that no peak is lost, and both ends of
 * each unbroken run. `items` ascend in x.
 */
export function reduceSeries<Item>(items: Item[], options: ReductionOptions<Item>): ChartPoint[] {
  const { getX, getY, columnCount, maxStep } = options;
  if (items.length === 0) return [];
  const columnWidth = (getX(items[items.length - 1]) - getX(items[0])) / columnCount;
  const reduced: ChartPoint[] = [];
  let column: { endX: number; low: KnownPoint; high: KnownPoint; last: KnownPoint } | null = null;

  function appendPoints(points: KnownPoint[]): void {
    for (const point of points.sort((a, b) => a.x - b.x)) {
      if (point !== reduced.at(-1)) reduced.push(point);
    }
  }

  for (const item of items) {
    const y = getY(item);
    if (y === null) continue;
    const point = { x: getX(item), y };
    if (column && point.x - column.last.x > maxStep) {
      appendPoints([column.low, column.high, column.last]);
      reduced.push({ x: column.last.x, y: null });
      column = null;
    }
    if (!column || point.x >= column.endX) {
      appendPoints(column ? [column.low, column.high] : [point]);
      column = { endX: point.x + columnWidth, low: point, high: point, last: point };
    }
    if (y < column.low.y) column.low = point;
    if (y > column.high.y) column.high = point;
    column.last = point;
  }
  if (column) appendPoints([column.low, column.high, column.last]);
  return reduced;
}
