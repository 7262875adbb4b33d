import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native';

import type { ChoiceProps } from '@/components/ui/choice';
import { OptionPills } from '@/components/ui/OptionPills';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/constants/theme';

type Props<Value> = ChoiceProps<Value> & { value: Value };

/** A single choice that scrolls sideways, from edge to edge, and centres the selected chip. */
export function ChipRow<Value extends string>(choiceProps: Props<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number | undefined>>({});
  const selectedCenter = chipCenters[choiceProps.value] ?? 0;

  useEffect(() => {
    if (rowWidth === 0) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - rowWidth / 2) });
  }, [selectedCenter, rowWidth]);

  function saveChipCenter(value: Value, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [value]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      style={styles.scroll}
      contentContainerStyle={styles.chips}>
      <OptionPills
        variant="outlined"
        pillStyle={styles.chip}
        onPillLayout={saveChipCenter}
        {...choiceProps}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  chips: { gap: 6, paddingHorizontal: PAGE_MARGIN },
  chip: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 15, borderWidth: 1.5 },
});
