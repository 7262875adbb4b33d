import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';

import { NoReport } from '../NoReport';
import { ForecastBriefing, MetarBriefing } from '../StationBriefing';
import { StationHeader } from '../StationHeader';
import { useListActions } from '../useListActions';
import { useAirportWeather } from '../useStationWeather';
import { useTextContext } from '../useTextContext';
import { describeConditions } from '../weatherText';

type Props = {
  ident: string;
  isExpanded: boolean;
  onExpand(): void;
  onOpen(): void;
  onAdd(ident: string): void;
};

export function StationCard({ ident, isExpanded, onExpand, onOpen, onAdd }: Props): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { removeAirport } = useListActions();
  const { airport, weather } = useAirportWeather(ident);
  const { metar, status } = weather;

  if (!isExpanded) {
    return (
      <Touchable aria-expanded={false} onPress={onExpand} testID={`station-${ident}`}>
        <Card style={styles.collapsed}>
          <StationHeader title={ident} weather={weather} />
          {metar ? (
            <AppText variant="caption">
              {metar.decoded
                ? describeConditions(context, metar.decoded.conditions)
                : t('weather.status.undecoded')}
            </AppText>
          ) : (
            <NoReport kind="METAR" status={status} />
          )}
        </Card>
      </Touchable>
    );
  }
  return (
    <Card testID={`station-${ident}`}>
      <View>
        <StationHeader title={ident} weather={weather} />
        {airport && <AppText variant="caption">{airport.name}</AppText>}
      </View>
      <MetarBriefing airport={airport} weather={weather} onSelectNearest={onAdd} />
      <ForecastBriefing weather={weather} />
      <View style={styles.actions}>
        <Button
          label={t('weather.list.details')}
          variant="tinted"
          onPress={onOpen}
          style={styles.details}
          testID="open-briefing"
        />
        <RoundButton
          icon="trash-outline"
          variant="neutral"
          label={t('weather.list.remove', { ident })}
          onPress={() => removeAirport(ident)}
          testID="remove-station"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsed: { gap: 2 },
  actions: { flexDirection: 'row', gap: 8 },
  details: { flex: 1 },
});
