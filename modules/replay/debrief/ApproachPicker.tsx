import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { FlightEvent } from '@/types/track';

const CHIP_WIDTH = 62;
const CHIP_GAP = 8;
const LEADING_CHIP_COUNT = 2;

type Props = { events: FlightEvent[]; selectedIndex: number; onSelect(index: number): void };

/** One chip per approach, in the order flown. It opens scrolled to the selected one. */
export function ApproachPicker({ events, selectedIndex, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatTime } = useFormatter();
  const scrollView = useRef<ScrollView>(null);

  function scrollToSelection(): void {
    const x = Math.max(0, selectedIndex - LEADING_CHIP_COUNT) * (CHIP_WIDTH + CHIP_GAP);
    scrollView.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelection}
      style={styles.picker}
      contentContainerStyle={styles.chips}>
      {events.map((event, index) => {
        const isSelected = index === selectedIndex;
        const time = formatTime(event.t);
        return (
          <Touchable
            key={event.t}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={t('debrief.approachLabel', { number: index + 1, time: time.text })}
            onPress={() => onSelect(index)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
            testID={`debrief-approach-${index}`}>
            <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'}>
              {formatNumber(index + 1)}
            </AppText>
            <AppText variant="label" color={isSelected ? 'onAccent' : 'secondaryText'}>
              {time.value}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0, marginBottom: 10 },
  chips: { gap: CHIP_GAP, paddingHorizontal: PAGE_MARGIN },
  chip: {
    minWidth: CHIP_WIDTH,
    paddingHorizontal: 8,
    paddingVertical: 4,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
