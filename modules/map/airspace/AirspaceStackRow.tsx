import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVerticalRelation } from '@/aviation/airspace/limits';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Airspace } from '@/types/airspace';

import { useAirspaceStatus } from './airspaceStatusStore';
import { AirspaceSwatch } from './AirspaceSwatch';
import { formatCategory, formatLimit } from './formatAirspace';

type Props = { airspace: Airspace };

function RelationBadge({ airspace }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOccupied = useAirspaceStatus(({ occupiedIds }) => occupiedIds.includes(airspace.id));
  const isAtAltitude = usePosition(
    ({ fix }) => getVerticalRelation(airspace, fix?.altMslFt ?? null) === 'inside'
  );
  if (isOccupied) {
    const label = t(isAtAltitude ? 'airspace.stack.inside' : 'airspace.stack.possiblyInside');
    return <Badge tone="info" icon="navigate" label={label} />;
  }
  return isAtAltitude ? <Badge tone="neutral" label={t('airspace.stack.atYourAltitude')} /> : null;
}

export function AirspaceStackRow({ airspace }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const floor = formatLimit(airspace.floor, formatter);
  const ceiling = formatLimit(airspace.ceiling, formatter);
  const details = [
    formatCategory(airspace, t),
    airspace.frequencyMhz?.toFixed(3),
    (airspace.isByNotam || airspace.kind === 'reserved') && t('airspace.stack.seeNotam'),
  ];
  return (
    <View style={styles.row} testID="airspace-stack-row">
      <AirspaceSwatch kind={airspace.kind} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {airspace.name || t(`airspace.kinds.${airspace.kind}`)}
        </AppText>
        <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
        <RelationBadge airspace={airspace} />
      </View>
      <View
        accessible
        accessibilityLabel={t('airspace.stack.limits', { floor, ceiling })}
        style={styles.limits}>
        <AppText variant="captionStrong" style={styles.limit}>
          {ceiling}
        </AppText>
        <View style={[styles.fractionBar, { backgroundColor: colors.secondaryText }]} />
        <AppText variant="captionStrong" style={styles.limit}>
          {floor}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1, alignItems: 'flex-start', gap: 3 },
  limits: { minWidth: 96, maxWidth: '38%', gap: 2 },
  limit: { textAlign: 'center' },
  fractionBar: { height: 1 },
});
