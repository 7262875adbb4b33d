import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/ui/ScrollContent';

import { AirspeedCalculator } from './calculators/AirspeedCalculator';
import { ConversionCalculator } from './calculators/ConversionCalculator';
import { FuelCalculator } from './calculators/FuelCalculator';
import { HeadingCalculator } from './calculators/HeadingCalculator';
import { RunwayCalculator } from './calculators/RunwayCalculator';
import { TripCalculator } from './calculators/TripCalculator';
import { WindCalculator } from './calculators/WindCalculator';
import { ChipRow } from './ChipRow';
import { type FillSource, FillSourcesContext } from './FillButtons';
import { type CalculatorName, CALCULATORS, useFlightComputer } from './flightComputerStore';

const CALCULATOR_VIEWS: Record<CalculatorName, ComponentType> = {
  heading: HeadingCalculator,
  wind: WindCalculator,
  airspeed: AirspeedCalculator,
  trip: TripCalculator,
  fuel: FuelCalculator,
  runway: RunwayCalculator,
  conversion: ConversionCalculator,
};

type Props = { fillSources: FillSource[] };

export function FlightComputerView({ fillSources }: Props): ReactElement {
  const { t } = useTranslation();
  const calculator = useFlightComputer((state) => state.calculator);
  const setInputs = useFlightComputer((state) => state.setInputs);
  const Calculator = CALCULATOR_VIEWS[calculator];
  return (
    <ScrollContent testID="flight-computer">
      <ChipRow
        options={CALCULATORS.map((value) => ({
          value,
          label: t(`flightComputer.calculator.${value}`),
        }))}
        value={calculator}
        onChange={(value) => setInputs({ calculator: value })}
        testID="calculator"
      />
      <FillSourcesContext value={fillSources}>
        <Calculator />
      </FillSourcesContext>
    </ScrollContent>
  );
}
