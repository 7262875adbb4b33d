import type { CalculatorContext, FillSource } from '../Calculation';

/** Offers a calculated speed as the input `name` of another calculator. */
export function createSpeedSource(
  { t, formatter }: CalculatorContext,
  name: 'tas' | 'groundSpeed',
  speedKt: number | null
): FillSource | null {
  if (speedKt === null) return null;
  return {
    kind: 'result',
    label: t(`flightComputer.fill.${name}`, { speed: formatter.formatSpeed(speedKt).text }),
    getValues: () => ({ [name]: speedKt }),
  };
}
