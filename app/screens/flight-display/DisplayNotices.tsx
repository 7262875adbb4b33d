import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AirspaceWarningBanner } from '@/modules/map/airspace/AirspaceWarningBanner';

/** The thickness of the vertical deviation bar, and a gap. */
const BAR_CLEARANCE = 38;
const MAX_WIDTH = 520;

type Props = { flag: ReactNode; hasDeviationBar: boolean };

/** The airspace warning, `flag` and toasts, stacked clear of the vertical deviation bar. */
export function DisplayNotices({ flag, hasDeviationBar }: Props): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={styles.notices}>
      <View style={hasDeviationBar && isShort && styles.leftOfBar}>
        <AirspaceWarningBanner />
      </View>
      <View style={[styles.centered, hasDeviationBar && styles.inset]}>
        {flag}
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
