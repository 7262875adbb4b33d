import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, NIGHT_THEME, RADIUS } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ThemeProvider } from '@/providers/ThemeContext';
import type { Approach } from '@/types/navigation';

import { useActiveNav } from '../activeNavStore';
import { DeviationBar } from './DeviationBar';
import { FLAG_TONES, selectFlag } from './GuidanceFlag';
import { selectApproach, useGuidance } from './guidanceStore';
import { useGuidanceQuantities } from './useGuidanceQuantities';

const BAR_THICKNESS = 20;

type Props = { onOpen(): void };

/** Live guidance in one card, for the map. Renders nothing without an active approach. */
export function ApproachBar({ onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  const approach = useActiveNav(selectApproach);
  const cancelNavigation = useActiveNav((state) => state.cancelNavigation);
  if (approach === null) return null;
  return (
    <ThemeProvider value={NIGHT_THEME}>
      <View style={styles.card}>
        <Touchable
          accessibilityHint={t('approach.openGuidance')}
          onPress={() => onOpen()}
          style={styles.guidance}
          testID="approach-bar">
          <CompactGuidance approach={approach} />
          <DeviationBar
            axis="vertical"
            length={88}
            thickness={BAR_THICKNESS}
            testID="compact-vertical-bar"
          />
        </Touchable>
        <RoundButton
          icon="close"
          variant="tinted"
          label={t('approach.end')}
          onPress={cancelNavigation}
          testID="approach-bar-end"
        />
      </View>
    </ThemeProvider>
  );
}

function CompactGuidance({ approach }: { approach: Approach }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { distance, path } = useGuidanceQuantities();
  const flag = useGuidance(selectFlag);
  const cell = { fontSize: isNarrow ? 17 : 21, style: styles.cell };
  return (
    <View style={styles.values}>
      <View style={styles.row}>
        <Readout
          label={approach.airportIdent}
          quantity={approach.runwayEnd}
          fontSize={cell.fontSize}
          color="courseOnInstrument"
          style={styles.cell}
        />
        <Readout {...cell} label={t('approach.distanceShort')} quantity={distance} />
        <Readout
          {...cell}
          label={t('approach.path')}
          quantity={path}
          color={flag === 'tooLow' ? 'caution' : 'text'}
        />
      </View>
      <View style={styles.row}>
        <DeviationBar
          axis="lateral"
          length={isNarrow ? 80 : 100}
          thickness={BAR_THICKNESS}
          testID="compact-lateral-bar"
        />
        <View style={styles.status}>
          {flag !== null && <Badge label={t(`approach.status.${flag}`)} tone={FLAG_TONES[flag]} />}
        </View>
      </View>
      <AppText variant="caption" style={styles.advisory}>
        {t('approach.advisoryShort')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 8,
    borderRadius: RADIUS.card,
    backgroundColor: NIGHT_THEME.colors.instrument,
    boxShadow: FLOATING_SHADOW,
  },
  guidance: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
    paddingVertical: 6,
  },
  values: { flex: 1, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cell: { flexGrow: 1, flexShrink: 1 },
  status: { flex: 1, alignItems: 'flex-start' },
  advisory: { fontSize: 11, lineHeight: 14 },
});
