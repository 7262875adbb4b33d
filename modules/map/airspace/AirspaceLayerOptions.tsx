import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import { AIRSPACE_KINDS, type AirspaceKind } from '@/types/airspace';

import { FAR_ABOVE_FT, useAirspaceOptions } from './airspaceOptionsStore';
import { AirspaceSwatch } from './AirspaceSwatch';

type KindToggleProps = { kind: AirspaceKind };

function KindToggle({ kind }: KindToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShown = useAirspaceOptions(({ hiddenKinds }) => !hiddenKinds.includes(kind));
  const toggleKind = useAirspaceOptions((state) => state.toggleKind);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isShown}
      onPress={() => toggleKind(kind)}
      style={[styles.toggle, { backgroundColor: colors.background }]}
      testID={`airspace-kind-${kind}`}>
      <AirspaceSwatch kind={kind} />
      <AppText variant="captionStrong" style={styles.toggleLabel}>
        {t(`airspace.kinds.${kind}`)}
      </AppText>
      <Icon
        name={isShown ? 'checkmark-circle' : 'ellipse-outline'}
        size={20}
        color={isShown ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

/** The airspace part of the layers panel. It doubles as the map's legend. */
export function AirspaceLayerOptions(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hidesFarAbove = useAirspaceOptions((state) => state.hidesFarAbove);
  const setHidesFarAbove = useAirspaceOptions((state) => state.setHidesFarAbove);
  return (
    <View style={styles.section}>
      <AppText variant="label" role="heading">
        {t('airspace.title')}
      </AppText>
      <View style={styles.toggles}>
        {AIRSPACE_KINDS.map((kind) => (
          <KindToggle key={kind} kind={kind} />
        ))}
      </View>
      <AppText variant="caption">{t('airspace.options.hiddenStillWarns')}</AppText>
      <SwitchRow
        title={t('airspace.options.hideFarAbove')}
        subtitle={t('airspace.options.hideFarAboveDetail', {
          height: formatter.formatAltitude(FAR_ABOVE_FT, 100).text,
        })}
        isOn={hidesFarAbove}
        onChange={setHidesFarAbove}
        testID="airspace-hide-far-above"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  toggle: {
    flexBasis: '40%',
    flexGrow: 1,
    minWidth: 160,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.field,
  },
  toggleLabel: { flex: 1 },
});
