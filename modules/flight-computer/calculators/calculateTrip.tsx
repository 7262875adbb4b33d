import { getTripDistanceNm, getTripSpeedKt, getTripTimeMin } from '@/aviation/flight-computer/trip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { getGroundSpeedSource } from './calculateHeading';
import type { Calculation, CalculatorContext } from '../Calculation';
import { computeIfKnown } from '../computeIfKnown';

const TRIP_FIELDS = ['time', 'groundSpeed', 'distance'] as const;

export function calculateTrip(context: CalculatorContext): Calculation {
  const { t, formatter, fields, state } = context;
  const { getValue } = fields;
  const { tripUnknown: unknown, setInputs } = state;
  const [timeMin, speedKt, distanceNm] = TRIP_FIELDS.map(getValue);
  const quantities = {
    time: formatter.formatDuration(computeIfKnown(getTripTimeMin, distanceNm, speedKt)),
    groundSpeed: formatter.formatSpeed(computeIfKnown(getTripSpeedKt, distanceNm, timeMin)),
    distance: formatter.formatDistance(computeIfKnown(getTripDistanceNm, speedKt, timeMin)),
  };
  return {
    selector: (
      <SegmentedControl
        isProportional
        label={t('flightComputer.solveFor')}
        options={TRIP_FIELDS.map((value) => ({ value, label: t(`flightComputer.field.${value}`) }))}
        value={unknown}
        onChange={(tripUnknown) => setInputs({ tripUnknown })}
        testID="trip-unknown"
      />
    ),
    results: [{ label: t(`flightComputer.field.${unknown}`), quantity: quantities[unknown] }],
    fieldNames: TRIP_FIELDS.filter((name) => name !== unknown),
    resultSource: getGroundSpeedSource(context),
  };
}
