import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RunwayEnd } from '@/aviation/approach/runwayEnds';
import { Readout } from '@/components/Readout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';

import { formatCourse } from '../useApproachTitles';

type Props = { end: RunwayEnd | null; declinationDeg: number | null };

export function RunwayValues({ end, declinationDeg }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isNarrow, isShort } = useWindowLayout();
  const cell = {
    fontSize: 20,
    color: end?.source === 'estimated' ? 'secondaryText' : 'text',
    style: isNarrow || isShort ? styles.halfRowCell : styles.cell,
  } as const;
  return (
    <View style={styles.row}>
      <Readout
        {...cell}
        label={t('approach.setup.course')}
        quantity={formatCourse(formatter, end?.data.courseTrueDeg ?? null, declinationDeg)}
        testID="setup-course"
      />
      <Readout
        {...cell}
        label={t('approach.setup.thresholdElevation')}
        quantity={formatter.formatAltitude(end?.data.thresholdElevFt ?? null)}
        testID="setup-elevation"
      />
      <Readout
        {...cell}
        label={t('approach.setup.length')}
        quantity={formatter.formatRunwayLength(end?.runway.lengthM ?? null)}
        testID="setup-length"
      />
      <Readout
        {...cell}
        label={t('approach.setup.displaced')}
        quantity={formatter.formatRunwayLength(end?.runway.displacedThresholdM ?? null)}
        testID="setup-displaced"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, minWidth: 66 },
  halfRowCell: { flexGrow: 1, flexBasis: '40%' },
});
