import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/DividedList';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import { useAirport } from '@/hooks/useAirport';
import { useDeclination } from '@/hooks/useDeclination';
import { useFormatter } from '@/providers/FormatterContext';
import type { Airport, AirportSummary, Runway } from '@/types/airport';

import { DirectToButton } from './DirectToButton';
import { FrequencySection } from './FrequencySection';
import type { PanelProps } from './PanelProps';
import { RunwayRow } from './RunwayRow';
import { useLeg } from './useLeg';
import { joinDetails } from './waypointText';

export type AirportWeatherViews = {
  CategoryBadge: ComponentType<{ airport: Airport }>;
  RunwayWind: ComponentType<{ airport: Airport; runway: Runway }>;
  Reports: ComponentType<{ airport: Airport }>;
};

type Props = PanelProps & {
  summary: AirportSummary;
  weatherViews: AirportWeatherViews;
  onDirectTo(): void;
  onApproach(): void;
};

export function AirportPanel({
  summary,
  weatherViews,
  onDirectTo,
  onApproach,
  ...panelProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { data: airport, isPending, isError, refetch } = useAirport(summary.ident);
  return (
    <BottomPanel
      title={summary.ident}
      subtitle={<AirportFacts summary={summary} />}
      badge={airport && <weatherViews.CategoryBadge airport={airport} />}
      testID="airport-panel"
      {...panelProps}>
      <View style={styles.actions}>
        <DirectToButton onPress={onDirectTo} style={styles.action} />
        <Button
          label={t('navigation.controls.approach')}
          icon="trending-down"
          variant="tinted"
          onPress={onApproach}
          style={styles.action}
          testID="panel-approach"
        />
      </View>
      {isPending && <LoadingView />}
      {isError && <LoadErrorView onRetry={refetch} />}
      {airport && (
        <>
          <RunwaySection airport={airport} RunwayWind={weatherViews.RunwayWind} />
          <FrequencySection frequencies={airport.freqs} />
          <weatherViews.Reports airport={airport} />
        </>
      )}
    </BottomPanel>
  );
}

function AirportFacts({ summary }: { summary: AirportSummary }): ReactElement {
  const formatter = useFormatter();
  const { distance, bearing } = useLeg(summary);
  const elevation = formatter.formatAltitude(summary.elevFt);
  return (
    <AppText variant="caption" testID="airport-facts">
      {`${summary.name}\n${joinDetails([elevation.text, distance.text, bearing.text])}`}
    </AppText>
  );
}

type RunwaySectionProps = { airport: Airport } & Pick<AirportWeatherViews, 'RunwayWind'>;

function RunwaySection({ airport, RunwayWind }: RunwaySectionProps): ReactElement {
  const { t } = useTranslation();
  const declinationDeg = useDeclination(airport);
  return (
    <View style={styles.runways}>
      <AppText variant="label">{t('navigation.airport.runways')}</AppText>
      {airport.runways.length === 0 && (
        <AppText variant="caption">{t('navigation.airport.noRunways')}</AppText>
      )}
      <DividedList>
        {airport.runways.map((runway, index) => (
          <RunwayRow key={index} runway={runway} declinationDeg={declinationDeg}>
            <RunwayWind airport={airport} runway={runway} />
          </RunwayRow>
        ))}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1, paddingHorizontal: 8 },
  runways: { marginTop: 4 },
});
