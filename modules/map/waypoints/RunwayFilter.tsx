import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { OptionPills } from '@/components/ui/OptionPills';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';

import { getMinRunwayChoicesM } from './runwayMinimum';
import { useMapLayers } from '../mapLayersStore';

type Props = { shorterCount: number; includesShorter: boolean; onToggleShorter(): void };

/** States and changes the minimum runway length, and says how many airports it leaves out. */
export function RunwayFilter({
  shorterCount,
  includesShorter,
  onToggleShorter,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRunwayLength, formatNumber } = useFormatter();
  const minRunwayM = useMapLayers((state) => state.minRunwayM);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasMinimum = minRunwayM > 0;
  return (
    <View>
      <View style={styles.chips}>
        <FilterChip
          label={
            hasMinimum
              ? t('navigation.nearest.runwayFrom', { length: formatRunwayLength(minRunwayM).text })
              : t('navigation.nearest.anyRunway')
          }
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          isActive={hasMinimum}
          onPress={() => setIsExpanded(!isExpanded)}
          testID="runway-filter"
        />
        {shorterCount > 0 && (
          <FilterChip
            label={
              includesShorter
                ? t('navigation.nearest.hideShorter')
                : t('navigation.nearest.showShorter', { number: formatNumber(shorterCount) })
            }
            onPress={onToggleShorter}
            testID="toggle-shorter"
          />
        )}
      </View>
      {isExpanded && <MinimumOptions onChosen={() => setIsExpanded(false)} />}
    </View>
  );
}

function MinimumOptions({ onChosen }: { onChosen(): void }): ReactElement {
  const { t } = useTranslation();
  const { units, formatRunwayLength } = useFormatter();
  const minRunwayM = useMapLayers((state) => state.minRunwayM);
  const updateOptions = useMapLayers((state) => state.updateOptions);
  const lengthOptions = getMinRunwayChoicesM(units.runwayLength).map((lengthM) => ({
    value: lengthM,
    label: formatRunwayLength(lengthM).text,
  }));

  function chooseMinimum(lengthM: number): void {
    updateOptions({ minRunwayM: lengthM });
    onChosen();
  }

  return (
    <View style={styles.options}>
      <AppText variant="label">{t('navigation.nearest.minRunway')}</AppText>
      <View
        role="radiogroup"
        accessibilityLabel={t('navigation.nearest.minRunway')}
        style={styles.pills}>
        <OptionPills
          variant="chip"
          options={[{ value: 0, label: t('navigation.nearest.anyRunway') }, ...lengthOptions]}
          value={minRunwayM}
          onChange={chooseMinimum}
          pillStyle={styles.pill}
          testID="min-runway"
        />
      </View>
      <AppText variant="caption">{t('navigation.nearest.unknownStaysListed')}</AppText>
    </View>
  );
}

type ChipProps = {
  label: string;
  icon?: IconName;
  isActive?: boolean;
  onPress(): void;
  testID: string;
};

function FilterChip({ label, icon, isActive = false, onPress, testID }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isActive ? 'accent' : 'text';
  const backgroundColor = isActive ? colors.accentTint : colors.background;
  return (
    <Touchable onPress={() => onPress()} style={styles.chipTarget} testID={testID}>
      <View style={[styles.chip, { backgroundColor }]}>
        <AppText variant="captionStrong" color={color} style={styles.chipLabel}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chipTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  chipLabel: { fontSize: 13 },
  options: { gap: 8, paddingVertical: 8 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: { flexGrow: 1, flexBasis: '30%', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
});
