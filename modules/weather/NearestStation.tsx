import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistanceNm } from '@/aviation/geodesy';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import { findNearbyStations } from '@/services/weather/stationSearch';
import type { AirportSummary } from '@/types/airport';

import { type StationReports, useReports } from './reportStore';

type Props = { airport: AirportSummary; onSelect(ident: string): void };

function isKnownToHaveNoMetar(station: StationReports | undefined): boolean {
  return station?.status === 'updated' && station.METAR === null;
}

/** Offers the nearest airport that may report, for one that does not. */
export function NearestStation({ airport, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { aviation } = useStorage();
  const { data: candidates } = useQuery({
    queryKey: ['nearbyStations', airport.ident],
    queryFn: () => findNearbyStations(aviation, airport),
  });
  const nearest = useReports(({ stations }) =>
    candidates?.find(({ icaoCode }) => !isKnownToHaveNoMetar(stations[icaoCode ?? '']))
  );
  if (!nearest) return null;

  const distance = formatter.formatDistance(getDistanceNm(airport, nearest), 0);
  return (
    <Touchable
      onPress={() => onSelect(nearest.ident)}
      style={[styles.row, { backgroundColor: colors.accentTint }]}
      testID="nearest-station">
      <View style={styles.texts}>
        <AppText variant="label">{t('weather.status.nearest')}</AppText>
        <AppText
          variant="bodyStrong"
          color="accent">{`${nearest.ident} · ${distance.text}`}</AppText>
        <AppText variant="caption">{nearest.name}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 12, borderRadius: RADIUS.field },
  texts: { flex: 1 },
});
