/** Calls `compute` if no argument is `null`, and otherwise returns `null`. */
export function computeIfKnown<Values extends number[], Result>(
  compute: (...values: Values) => Result,
  ...values: { [Index in keyof Values]: number | null }
): Result | null {
  return values.includes(null) ? null : compute(...(values as Values));
}
