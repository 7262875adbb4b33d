import type { AltitudeUnit } from '@/types/airspace';

import { AirspaceFileError } from '../AirspaceFile';
import { resolveLimit, type WrittenLimit } from './parseLimit';

/** Floors this high are published as flight levels wherever metres are in use. */
const MIN_IMPLAUSIBLE_FLOOR_M = 10_000;
/** More than typing errors explain. */
const MIN_SHARE_OF_IMPLAUSIBLE_FLOORS = 0.1;
const MIN_SHARE_OF_ROUND_FLOORS = 0.8;
const MAX_SHARE_OF_OMITTED_UNITS = 0.01;
const EXAMPLE_COUNT = 3;

type RecordLimits = { floor: WrittenLimit | null; ceiling: WrittenLimit | null };

function isUnitless({ unit, value }: WrittenLimit): boolean {
  return unit === null && value !== 0;
}

function isRound({ value }: WrittenLimit): boolean {
  return value % 100 === 0;
}

function isImplausibleInMeters(floor: WrittenLimit, ceiling: WrittenLimit | null): boolean {
  if (floor.value >= MIN_IMPLAUSIBLE_FLOOR_M) return true;
  if (!ceiling?.unit || ceiling.reference === 'AGL') return false;
  const ceilingFt = resolveLimit(ceiling, ceiling.unit).valueFt;
  return floor.value < ceilingFt && resolveLimit(floor, 'm').valueFt > ceilingFt;
}

/** "3500 MSL to FL55" must be feet: 3,500 m is above FL55. */
function hasFloorsInFeet(records: RecordLimits[]): boolean {
  const floors = records.flatMap(({ floor, ceiling }) =>
    floor && isUnitless(floor)
      ? { floor, isImplausible: isImplausibleInMeters(floor, ceiling) }
      : []
  );
  const implausibleCount = floors.filter(({ isImplausible }) => isImplausible).length;
  const roundCount = floors.filter(({ floor }) => isRound(floor)).length;
  return (
    floors.length > 0 &&
    implausibleCount / floors.length >= MIN_SHARE_OF_IMPLAUSIBLE_FLOORS &&
    roundCount / floors.length >= MIN_SHARE_OF_ROUND_FLOORS
  );
}

/** The file writes "ft" nearly everywhere and "m" nowhere. */
function hasFewOmittedUnits(limits: WrittenLimit[]): boolean {
  const unitlessLimits = limits.filter(isUnitless);
  const feetCount = limits.filter(
    ({ unit, reference }) => unit === 'ft' && reference !== 'FL'
  ).length;
  return (
    unitlessLimits.length <= feetCount * MAX_SHARE_OF_OMITTED_UNITS &&
    unitlessLimits.every(isRound) &&
    limits.every(({ unit }) => unit !== 'm')
  );
}

/**
 * Returns the unit of a file's limits that state none. OpenAIR defines it as feet, but some files
 * mean metres, and round numbers fit both. So `chosenUnit` decides unless the file rules metres out.
 */
export function findDefaultUnit(records: RecordLimits[], chosenUnit?: AltitudeUnit): AltitudeUnit {
  const limits = records
    .flatMap(({ floor, ceiling }) => [floor, ceiling])
    .filter((limit) => limit !== null);
  const unitlessLimits = limits.filter(isUnitless);
  if (unitlessLimits.length === 0 || hasFloorsInFeet(records) || hasFewOmittedUnits(limits)) {
    return 'ft';
  }
  if (chosenUnit) return chosenUnit;

  const descriptions = unitlessLimits.map(({ value, reference }) => `${value} ${reference}`);
  const examples = [...new Set(descriptions)].slice(0, EXAMPLE_COUNT);
  throw new AirspaceFileError(
    'ambiguousAltitudeUnit',
    `Limits such as "${examples[0]}" have no unit and may be metres or feet.`,
    examples
  );
}
