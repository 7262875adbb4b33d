import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';

import type { Calculation, CalculatorContext, FillSource } from './Calculation';
import { calculateAirspeed } from './calculators/calculateAirspeed';
import { calculateConversion } from './calculators/calculateConversion';
import { calculateFuel } from './calculators/calculateFuel';
import { calculateHeading } from './calculators/calculateHeading';
import { calculateRunway } from './calculators/calculateRunway';
import { calculateTrip } from './calculators/calculateTrip';
import { calculateWind } from './calculators/calculateWind';
import { ChipRow } from './ChipRow';
import { type CalculatorName, CALCULATORS, useFlightComputer } from './flightComputerStore';
import { InputCard } from './InputCard';
import { PinnedResults } from './PinnedResults';
import { ResultCard } from './ResultCard';
import { useFields } from './useFields';

const CALCULATIONS: Record<CalculatorName, (context: CalculatorContext) => Calculation> = {
  heading: calculateHeading,
  wind: calculateWind,
  airspeed: calculateAirspeed,
  trip: calculateTrip,
  fuel: calculateFuel,
  runway: calculateRunway,
  conversion: calculateConversion,
};

const CARD_GAP = 10;
/** From the top of the result card to its first label. */
const MAIN_RESULT_OFFSET = 20;

type Props = { fillSources: FillSource[] };

export function FlightComputerView({ fillSources }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fields = useFields();
  const state = useFlightComputer((wholeState) => wholeState);
  const { isWide, isShort } = useWindowLayout();
  const isKeyboardOpen = useIsKeyboardOpen();
  const scrollRef = useRef<ScrollView>(null);
  const [cardsTop, setCardsTop] = useState(0);
  const [isResultHidden, setIsResultHidden] = useState(false);

  const calculation = CALCULATIONS[state.calculator]({ t, formatter, fields, state });
  const { results, diagram, problem, selector, fieldNames, resultSource, extraInputs } =
    calculation;
  const isSideBySide = isWide && isShort;
  const notice = problem && (
    <Notice tone="caution" icon="warning" title={problem} testID="calculator-problem" />
  );
  // Half-typed numbers cause problems, and a notice above would push the field under the keyboard.
  const stackedPosition = isKeyboardOpen ? 'belowFields' : 'belowResults';
  const noticePosition = isSideBySide ? 'aboveResults' : stackedPosition;
  return (
    <View style={styles.fill}>
      <ScrollContent
        ref={scrollRef}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsResultHidden(nativeEvent.contentOffset.y > cardsTop + MAIN_RESULT_OFFSET)
        }
        testID="flight-computer">
        <ChipRow
          options={CALCULATORS.map((value) => ({
            value,
            label: t(`flightComputer.calculator.${value}`),
          }))}
          value={state.calculator}
          onChange={(calculator) => state.setInputs({ calculator })}
          testID="calculator"
        />
        {selector}
        <View
          key={state.calculator}
          onLayout={({ nativeEvent }) => setCardsTop(nativeEvent.layout.y)}
          style={[styles.cards, isSideBySide && styles.row]}>
          <View style={[styles.cards, isSideBySide && styles.fill]}>
            {noticePosition === 'aboveResults' && notice}
            <ResultCard results={results} diagram={diagram} />
            {noticePosition === 'belowResults' && notice}
          </View>
          <View style={isSideBySide && styles.fill}>
            <InputCard
              names={fieldNames}
              fillSources={resultSource ? [...fillSources, resultSource] : fillSources}>
              {extraInputs}
            </InputCard>
          </View>
        </View>
        {noticePosition === 'belowFields' && notice}
      </ScrollContent>
      {isResultHidden && (
        <PinnedResults
          calculation={calculation}
          onPress={() => scrollRef.current?.scrollTo({ y: 0 })}
          style={isSideBySide && styles.pinnedAtSide}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  pinnedAtSide: { right: '50%', marginRight: CARD_GAP / 2 },
});
