import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FlagProps } from '@/components/StatusFlag';
import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { selectHasWarning, useAirspaceStatus } from '@/modules/map/airspace/airspaceStatusStore';
import { AirspaceWarningBanner } from '@/modules/map/airspace/AirspaceWarningBanner';

/** The thickness of the vertical deviation bar, and a gap. */
const BAR_CLEARANCE = 38;
const MAX_WIDTH = 520;

type Props = { Flag: ComponentType<FlagProps>; hasDeviationBar: boolean };

/** The airspace warning, `Flag` and toasts, stacked clear of the vertical deviation bar. */
export function DisplayNotices({ Flag, hasDeviationBar }: Props): ReactElement {
  const { isShort } = useWindowLayout();
  const hasWarning = useAirspaceStatus(selectHasWarning);
  return (
    <View style={styles.notices}>
      <View style={hasDeviationBar && isShort && styles.leftOfBar}>
        <AirspaceWarningBanner />
      </View>
      <View style={[styles.centered, hasDeviationBar && styles.inset]}>
        <Flag isCompact={isShort || hasWarning} />
        <ToastOutlet />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center', gap: 6, paddingTop: 6 },
  leftOfBar: { paddingRight: BAR_CLEARANCE },
  centered: { alignItems: 'center', gap: 6 },
  inset: { paddingHorizontal: BAR_CLEARANCE },
});
