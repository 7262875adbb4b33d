import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import { useLeg } from './useLeg';

export type WaypointActions = {
  onDirectTo(waypoint: Waypoint): void;
  onShowDetails(waypoint: Waypoint): void;
};

/** What a press on a row does. The row's button has the other action. */
export type RowAction = 'directTo' | 'showDetails';

type Props = WaypointActions & { waypoint: Waypoint; details: string; rowAction: RowAction };

export function WaypointRow({
  waypoint,
  details,
  rowAction,
  onDirectTo,
  onShowDetails,
}: Props): ReactElement {
  const { t } = useTranslation();
  const station = waypoint.kind === 'airport' ? waypoint.airport : waypoint.navaid;
  const { ident, name } = station;
  const directTo = {
    icon: 'navigate',
    label: t('navigation.directTo.start', { name: ident }),
    onPress: () => onDirectTo(waypoint),
    testID: `direct-to-${ident}`,
  } as const;
  const showDetails = {
    icon: 'information',
    label: t('navigation.search.showDetails', { name: ident }),
    onPress: () => onShowDetails(waypoint),
    testID: `details-${ident}`,
  } as const;
  const [row, button] =
    rowAction === 'directTo' ? [directTo, showDetails] : [showDetails, directTo];

  return (
    <View style={styles.row} testID="waypoint-row">
      <Touchable
        accessibilityHint={row.label}
        onPress={row.onPress}
        style={styles.summary}
        testID={row.testID}>
        <View style={styles.texts}>
          <AppText numberOfLines={1}>
            <AppText variant="bodyStrong">{ident}</AppText> {name}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {details}
          </AppText>
        </View>
        <LegColumn destination={station} />
      </Touchable>
      <RoundButton variant="tinted" {...button} />
    </View>
  );
}

function LegColumn({ destination }: { destination: LatLon }): ReactElement {
  const { distance, bearing } = useLeg(destination);
  return (
    <View>
      <AppText variant="bodyStrong" style={styles.figure}>
        {distance.text}
      </AppText>
      <AppText variant="caption" style={styles.figure}>
        {bearing.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 11 },
  texts: { flex: 1 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
