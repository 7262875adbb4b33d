import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { LatLon } from '@/types/geo';

import { useLeg } from './useLeg';
import { joinDetails } from './waypointText';

type Props = PropsWithChildren<{ station: LatLon & { ident: string; name: string } }>;

/** The full name of a list entry, above `children` and the way to it. */
export function WaypointSummary({ station, children }: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <AppText>
        <AppText variant="bodyStrong">{station.ident}</AppText> {station.name}
      </AppText>
      <View style={styles.columns}>
        <View style={styles.details}>{children}</View>
        <LegColumn destination={station} />
      </View>
    </View>
  );
}

/** The first line of the details, level with the distance. */
export function KeyFact({ style, ...textProps }: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="captionStrong" style={[styles.keyFact, style]} {...textProps} />;
}

function LegColumn({ destination }: { destination: LatLon }): ReactElement {
  const { isNarrow } = useWindowLayout();
  const { distance, bearing, ete, relativeBearingDeg } = useLeg(destination);
  const isMoving = relativeBearingDeg !== null;
  return (
    <View style={styles.leg}>
      <View style={styles.distance}>
        {isMoving && (
          <View
            style={{ transform: [{ rotate: `${Math.round(relativeBearingDeg)}deg` }] }}
            testID="relative-bearing">
            <Icon name="arrow-up" size={17} />
          </View>
        )}
        <AppText variant="bodyStrong" style={styles.figure}>
          {distance.text}
        </AppText>
      </View>
      <AppText variant="caption" style={styles.figure}>
        {joinDetails([bearing.text, isMoving && !isNarrow ? ete.text : null])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: 9 },
  columns: { flexDirection: 'row', gap: 8 },
  details: { flex: 1 },
  keyFact: { paddingVertical: 1.5 },
  leg: { alignItems: 'flex-end' },
  distance: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  figure: { fontVariant: ['tabular-nums'] },
});
