import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTripDistanceNm, getTripSpeedKt, getTripTimeMin } from '@/aviation/flight-computer/trip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/providers/FormatterContext';

import { CalculatorLayout } from '../CalculatorLayout';
import { computeIfKnown } from '../computeIfKnown';
import { useFlightComputer } from '../flightComputerStore';
import { InputCard } from '../InputCard';
import { ResultCard } from '../ResultCard';
import { useFields } from '../useFields';

const TRIP_FIELDS = ['time', 'groundSpeed', 'distance'] as const;

export function TripCalculator(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getValue } = useFields();
  const unknown = useFlightComputer((state) => state.tripUnknown);
  const setInputs = useFlightComputer((state) => state.setInputs);
  const [timeMin, speedKt, distanceNm] = TRIP_FIELDS.map(getValue);
  const quantities = {
    time: formatter.formatDuration(computeIfKnown(getTripTimeMin, distanceNm, speedKt)),
    groundSpeed: formatter.formatSpeed(computeIfKnown(getTripSpeedKt, distanceNm, timeMin)),
    distance: formatter.formatDistance(computeIfKnown(getTripDistanceNm, speedKt, timeMin)),
  };
  return (
    <>
      <SegmentedControl
        isProportional
        label={t('flightComputer.solveFor')}
        options={TRIP_FIELDS.map((value) => ({ value, label: t(`flightComputer.field.${value}`) }))}
        value={unknown}
        onChange={(tripUnknown) => setInputs({ tripUnknown })}
        testID="trip-unknown"
      />
      <CalculatorLayout>
        <ResultCard
          results={[{ label: t(`flightComputer.field.${unknown}`), quantity: quantities[unknown] }]}
        />
        <InputCard names={TRIP_FIELDS.filter((name) => name !== unknown)} />
      </CalculatorLayout>
    </>
  );
}
