import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getWindComponents } from '@/aviation/flight-computer/wind';
import { WindDial } from '@/components/WindDial';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';

import { CalculatorLayout } from '../CalculatorLayout';
import { computeIfKnown } from '../computeIfKnown';
import { InputCard } from '../InputCard';
import { ResultCard } from '../ResultCard';
import { useFields } from '../useFields';

export function RunwayCalculator(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getValue } = useFields();
  const { isNarrow, isShort } = useWindowLayout();
  const runwayDeg = getValue('runwayHeading');
  const windFromDeg = getValue('surfaceWindFrom');
  const components = computeIfKnown(
    (headingDeg: number, fromDeg: number, speedKt: number) =>
      getWindComponents({ fromDeg, speedKt }, headingDeg),
    runwayDeg,
    windFromDeg,
    getValue('surfaceWindSpeed')
  );
  const alongKey = components && Math.round(components.headwindKt) < 0 ? 'tailwind' : 'headwind';
  const acrossKey = components && components.crosswindKt < 0 ? 'crosswindLeft' : 'crosswindRight';
  return (
    <CalculatorLayout>
      <ResultCard
        diagram={
          <WindDial
            size={isNarrow || isShort ? 96 : 140}
            runwayHeadingsDeg={runwayDeg === null ? [] : [runwayDeg]}
            windFromDeg={windFromDeg}
          />
        }
        results={[
          {
            label: t(`flightComputer.result.${acrossKey}`),
            quantity: formatter.formatSpeed(components && Math.abs(components.crosswindKt)),
          },
          {
            label: t(`flightComputer.result.${alongKey}`),
            quantity: formatter.formatSpeed(components && Math.abs(components.headwindKt)),
          },
        ]}
      />
      <InputCard names={['surfaceWindFrom', 'surfaceWindSpeed', 'runwayHeading']} />
    </CalculatorLayout>
  );
}
