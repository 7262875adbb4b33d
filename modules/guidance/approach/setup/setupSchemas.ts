import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeBearing } from '@/aviation/angles';
import { isPlausibleCourse } from '@/aviation/approach/runwayEnds';
import { convertFromBaseUnit, convertToBaseUnit } from '@/aviation/units';
import type { Formatter } from '@/services/formatting/Formatter';
import { formatTypedNumber, parseTypedNumber } from '@/services/formatting/typedNumbers';
import type { Runway } from '@/types/airport';

type Range = [minimum: number, maximum: number];
type NumberSchema = z.ZodType<number, string>;

const CROSSING_HEIGHT_RANGES: Record<'ft' | 'm', Range> = { ft: [10, 100], m: [3, 30] };
const ELEVATION_RANGES: Record<'ft' | 'm', Range> = { ft: [-1500, 18_000], m: [-450, 5500] };
const COURSE_RANGE: Range = [0, 360];

function createNumberSchema(t: TFunction, formatter: Formatter, range: Range): NumberSchema {
  const [minimum, maximum] = range.map((limit) => formatter.formatNumber(limit));
  const message = t('approach.setup.outOfRange', { minimum, maximum });
  return z
    .string()
    .transform((text) => parseTypedNumber(text, formatter.locale))
    .pipe(z.number(t('common.notANumber')).min(range[0], message).max(range[1], message));
}

/** Reads text in the pilot's altitude unit, and returns feet. */
function createHeightSchema(
  t: TFunction,
  formatter: Formatter,
  ranges: Record<'ft' | 'm', Range>
): NumberSchema {
  const unit = formatter.units.altitude;
  return createNumberSchema(t, formatter, ranges[unit]).transform((value) =>
    convertToBaseUnit('altitude', value, unit)
  );
}

export function createCrossingHeightSchema(t: TFunction, formatter: Formatter): NumberSchema {
  return createHeightSchema(t, formatter, CROSSING_HEIGHT_RANGES);
}

export function createElevationSchema(t: TFunction, formatter: Formatter): NumberSchema {
  return createHeightSchema(t, formatter, ELEVATION_RANGES);
}

/** Reads a course that is offset from true north by `declinationDeg`, and returns degrees true. */
export function createCourseSchema(
  t: TFunction,
  formatter: Formatter,
  runway: Runway,
  declinationDeg: number
): NumberSchema {
  return createNumberSchema(t, formatter, COURSE_RANGE)
    .transform((courseDeg) => normalizeBearing(courseDeg + declinationDeg))
    .refine(
      (courseTrueDeg) => isPlausibleCourse(runway, courseTrueDeg),
      t('approach.confirm.courseMismatch', { runway: runway.endIdent })
    );
}

export function formatTypedHeight(heightFt: number | null, { units, locale }: Formatter): string {
  if (heightFt === null) return '';
  return formatTypedNumber(convertFromBaseUnit('altitude', heightFt, units.altitude), locale, 1);
}
