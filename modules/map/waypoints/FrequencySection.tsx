import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Frequency } from '@/types/airport';

import { ReadoutTile, ReadoutTileGrid } from './ReadoutTile';
import { formatComFrequency } from './waypointText';

/** Two rows, so that the weather below stays within reach at a large airport. */
const COLLAPSED_COUNT = 6;

type Props = { frequencies: Frequency[] };

export function FrequencySection({ frequencies }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFrequencies = isExpanded ? frequencies : frequencies.slice(0, COLLAPSED_COUNT);
  return (
    <View style={styles.section}>
      <AppText variant="label">{t('navigation.airport.frequencies')}</AppText>
      {frequencies.length === 0 ? (
        <AppText variant="caption">{t('navigation.airport.noFrequencies')}</AppText>
      ) : (
        <ReadoutTileGrid>
          {visibleFrequencies.map((frequency, index) => (
            <ReadoutTile
              key={index}
              label={frequency.type}
              quantity={formatComFrequency(frequency)}
              fontSize={17}
            />
          ))}
        </ReadoutTileGrid>
      )}
      {visibleFrequencies.length < frequencies.length && (
        <Button
          label={t('navigation.airport.allFrequencies')}
          icon="chevron-down"
          variant="plain"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
          testID="show-all-frequencies"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  expandButton: { marginVertical: -8 },
});
