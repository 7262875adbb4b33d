import { getWindComponents, type WindComponents } from '@/aviation/flight-computer/wind';

import type { Calculation, CalculatorContext, Result } from '../Calculation';
import { computeIfKnown } from '../computeIfKnown';
import { RunwayDiagram } from '../RunwayDiagram';

export function calculateRunway({ t, formatter, fields }: CalculatorContext): Calculation {
  const runwayDeg = fields.getValue('runwayHeading');
  const windFromDeg = fields.getValue('surfaceWindFrom');

  function getComponents(windSpeedKt: number | null): WindComponents | null {
    return computeIfKnown(
      (headingDeg: number, fromDeg: number, speedKt: number) =>
        getWindComponents({ fromDeg, speedKt }, headingDeg),
      runwayDeg,
      windFromDeg,
      windSpeedKt
    );
  }

  function createResult(label: string, speedKt: number | undefined): Result {
    return {
      label,
      quantity: formatter.formatSpeed(speedKt === undefined ? null : Math.abs(speedKt)),
    };
  }

  const mean = getComponents(fields.getValue('surfaceWindSpeed'));
  const gust = getComponents(fields.getValue('surfaceWindGust'));
  const alongKey = mean && Math.round(mean.headwindKt) < 0 ? 'tailwind' : 'headwind';
  const sideKey = mean && mean.crosswindKt < 0 ? 'crosswindLeft' : 'crosswindRight';
  const acrossKey = mean && Math.abs(mean.crosswindKt) >= 0.5 ? sideKey : 'crosswind';
  return {
    results: [
      createResult(t(`flightComputer.result.${acrossKey}`), mean?.crosswindKt),
      createResult(t(`flightComputer.result.${alongKey}`), mean?.headwindKt),
      createResult(t('flightComputer.result.gustCrosswind'), gust?.crosswindKt),
    ],
    diagram: <RunwayDiagram runwayDeg={runwayDeg} windFromDeg={windFromDeg} />,
    fieldNames: ['runwayHeading', 'surfaceWindFrom', 'surfaceWindSpeed', 'surfaceWindGust'],
  };
}
