/** Returns the points of the absolute move and line commands in SVG path data. */
export function parsePathPoints(path: string) {
  return [...path.matchAll(/[ML]([^ ]+) ([^A-Za-z]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}
