import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { normalizeBearing } from '@/aviation/angles';
import type { RunwayEnd } from '@/aviation/approach/runwayEnds';
import { useFormatter } from '@/providers/FormatterContext';
import { formatTypedNumber } from '@/services/formatting/typedNumbers';

import { createCourseSchema, createElevationSchema, formatTypedHeight } from './setupSchemas';

export type ThresholdForm = UseFormReturn<
  { courseTrueDeg: string; thresholdElevFt: string },
  unknown,
  { courseTrueDeg: number; thresholdElevFt: number }
>;

/**
 * The fields hold a magnetic course and the pilot's altitude unit, and submit base units.
 * `typedCourseTrueDeg` follows the typing, and is `null` while the course is invalid.
 */
export function useThresholdForm(
  { runway, data }: RunwayEnd,
  declinationDeg: number
): { form: ThresholdForm; typedCourseTrueDeg: number | null } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const courseSchema = createCourseSchema(t, formatter, runway, declinationDeg);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        courseTrueDeg: courseSchema,
        thresholdElevFt: createElevationSchema(t, formatter),
      })
    ),
    defaultValues: {
      courseTrueDeg:
        data.courseTrueDeg === null
          ? ''
          : formatTypedNumber(
              normalizeBearing(data.courseTrueDeg - declinationDeg),
              formatter.locale,
              1
            ),
      thresholdElevFt: formatTypedHeight(data.thresholdElevFt, formatter),
    },
  });
  const courseText = useWatch({ control: form.control, name: 'courseTrueDeg' });
  return { form, typedCourseTrueDeg: courseSchema.safeParse(courseText).data ?? null };
}
