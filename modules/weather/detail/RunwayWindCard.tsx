import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import type { Airport } from '@/types/airport';

import { RunwayWind } from '../RunwayWind';

type Props = { airport: Airport };

export function RunwayWindCard({ airport }: Props): ReactElement | null {
  const { t } = useTranslation();
  const runways = airport.runways.filter(({ trueHdg }) => trueHdg !== null);
  if (runways.length === 0) return null;
  return (
    <Card style={styles.card} testID="runway-wind-card">
      <AppText variant="heading" role="heading">
        {t('weather.runway.title')}
      </AppText>
      <DividedList>
        {runways.map((runway, index) => (
          <View key={index} style={styles.row}>
            <AppText variant="bodyStrong" style={styles.designator}>
              {runway.endIdent}
            </AppText>
            <View style={styles.wind}>
              <RunwayWind airport={airport} runway={runway} />
            </View>
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  designator: { minWidth: 36 },
  wind: { flex: 1 },
});
