import type { AltitudeUnit } from '@/types/airspace';

import { AirspaceFileError } from '../AirspaceFile';
import type { WrittenLimit } from './parseLimit';

const MIN_SHARE_OF_HUNDREDS = 0.8;
const MIN_SHARE_OF_FIVE_HUNDREDS = 0.5;
/** Limits this high are published as flight levels wherever metres are in use. */
const MIN_VALUE_IMPLAUSIBLE_IN_METERS = 10_000;
const EXAMPLE_COUNT = 3;

function getShareOfMultiples(limits: WrittenLimit[], divisor: number): number {
  return limits.filter(({ value }) => value % divisor === 0).length / limits.length;
}

/**
 * Returns the unit of a file's limits that state none. OpenAIR defines it as feet, but some files
 * mean metres. So feet are accepted only for values that look like feet, and `chosenUnit` must
 * settle the rest.
 */
export function findDefaultUnit(limits: WrittenLimit[], chosenUnit?: AltitudeUnit): AltitudeUnit {
  const unitlessLimits = limits.filter(({ unit, value }) => unit === null && value !== 0);
  if (unitlessLimits.length === 0) return 'ft';

  const isRound = getShareOfMultiples(unitlessLimits, 100) >= MIN_SHARE_OF_HUNDREDS;
  const hasFeetSteps = getShareOfMultiples(unitlessLimits, 500) >= MIN_SHARE_OF_FIVE_HUNDREDS;
  const looksLikeFeet = isRound && hasFeetSteps;
  const isTooHighForMeters = unitlessLimits.some(
    ({ value }) => value >= MIN_VALUE_IMPLAUSIBLE_IN_METERS
  );
  if (looksLikeFeet && isTooHighForMeters) return 'ft';
  if (chosenUnit) return chosenUnit;
  if (looksLikeFeet) return 'ft';

  const descriptions = unitlessLimits.map(({ value, reference }) => `${value} ${reference}`);
  const examples = [...new Set(descriptions)].slice(0, EXAMPLE_COUNT);
  throw new AirspaceFileError(
    'ambiguousAltitudeUnit',
    `Limits such as "${examples[0]}" have no unit and may be metres or feet.`,
    examples
  );
}
