import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/components/ui/tones';
import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';

import { type CoverageGap, useCoverageGap } from './useCoverageGap';

const APPEARANCES: Record<CoverageGap, { tone: Tone; icon: IconName; testID: string }> = {
  failed: { tone: 'warning', icon: 'alert-circle', testID: 'airspace-load-failed' },
  none: { tone: 'caution', icon: 'warning', testID: 'airspace-coverage' },
  loading: { tone: 'info', icon: 'hourglass', testID: 'airspace-loading' },
  hidden: { tone: 'info', icon: 'eye-off', testID: 'airspace-hidden' },
  zoomIn: { tone: 'info', icon: 'search', testID: 'airspace-zoom-in' },
};

type Props = { onImport(): void };

/** Says why the map may lack airspace, so that an empty map never reads as free airspace. */
export function AirspaceCoverageNotice({ onImport }: Props): ReactElement | null {
  const { t } = useTranslation();
  const gap = useCoverageGap();
  if (gap === null) return null;
  const importAction = { label: t('airspace.coverage.import'), onPress: onImport };
  return (
    <Notice
      isFloating
      {...APPEARANCES[gap]}
      title={t(`airspace.coverage.${gap}`)}
      action={gap === 'none' ? importAction : undefined}
    />
  );
}

/** The notice in one line, for the part of the map that a panel or the search leaves visible. */
export function AirspaceCoverageChip(): ReactElement | null {
  const { t } = useTranslation();
  const gap = useCoverageGap();
  if (gap === null) return null;
  return (
    <View aria-live="polite" style={styles.chip}>
      <Badge {...APPEARANCES[gap]} label={t(`airspace.coverage.${gap}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
