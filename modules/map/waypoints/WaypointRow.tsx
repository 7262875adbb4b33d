import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Waypoint } from '@/types/airport';

import { WaypointSummary } from './WaypointSummary';

export type WaypointActions = {
  onDirectTo(waypoint: Waypoint): void;
  onShowDetails(waypoint: Waypoint): void;
};

/** What a press on a row does. The row's button has the other action. */
export type RowAction = 'directTo' | 'showDetails';

type Props = PropsWithChildren<WaypointActions & { waypoint: Waypoint; rowAction: RowAction }>;

/** `children` are the details below the name. */
export function WaypointRow({
  waypoint,
  children,
  rowAction,
  onDirectTo,
  onShowDetails,
}: Props): ReactElement {
  const { t } = useTranslation();
  const station = waypoint.kind === 'airport' ? waypoint.airport : waypoint.navaid;
  const { ident } = station;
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
        <WaypointSummary station={station}>{children}</WaypointSummary>
      </Touchable>
      <RoundButton variant="tinted" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: { flex: 1, flexDirection: 'row' },
});
