import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Lens } from '@/aviation/perspective/projection';
import type { Route } from '@/aviation/perspective/scenery';
import type { FlagProps } from '@/components/StatusFlag';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { CONTROL_SIZE, MAX_CONTENT_WIDTH, NIGHT_THEME, RADIUS } from '@/constants/theme';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SyntheticView } from '@/modules/cockpit/SyntheticView';
import { NearestButton } from '@/modules/map/waypoints/NearestButton';
import { ThemeProvider } from '@/providers/ThemeContext';

import { DisplayNotices } from './DisplayNotices';
import type { StackScreenProps } from '../../navigation/routes';

const EDGE_MARGIN = 12;
const SIDE_PANEL_WIDTH = 296;

type Props = PropsWithChildren<{
  title: string;
  /** Text, or a component that renders text. */
  subtitle: ReactNode;
  action?: ReactNode;
  route: Route;
  pitchDeg: number;
  /** The focal length, in units of the shorter side of the uncovered area. */
  zoom: number;
  /** Stacked under the title and any airspace warning. */
  Flag: ComponentType<FlagProps>;
  /** Positioned within the uncovered area. */
  instruments?: ReactNode;
  testID: string;
}>;

/** Aims the camera at the middle of `uncovered`, and draws on behind the panel's round corners. */
function createLens(
  view: LayoutRectangle,
  uncovered: LayoutRectangle,
  zoom: number,
  isLandscape: boolean
): Lens {
  return {
    width: view.width + (isLandscape ? RADIUS.panel : 0),
    height: view.height + (isLandscape ? 0 : RADIUS.panel),
    centerX: uncovered.x + uncovered.width / 2,
    centerY: uncovered.y + uncovered.height / 2,
    focalLength: zoom * Math.min(uncovered.width, uncovered.height),
  };
}

/** The 3D view under a title, with `children` in an instrument panel below or beside it. */
export function FlightDisplay(props: Props): ReactElement {
  const { title, subtitle, action, route, pitchDeg, zoom, Flag, instruments } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const { isNarrow } = useWindowLayout();
  const navigation = useNavigation<StackScreenProps<'Approach' | 'Cockpit'>['navigation']>();
  const isFocused = useIsFocused();
  const [view, setView] = useState<LayoutRectangle | null>(null);
  const [uncovered, setUncovered] = useState<LayoutRectangle | null>(null);
  const lens = useMemo(
    () => view && uncovered && createLens(view, uncovered, zoom, isLandscape),
    [view, uncovered, zoom, isLandscape]
  );
  useScreenAwake(isFocused);

  const viewPadding = {
    paddingTop: insets.top + 8,
    paddingLeft: insets.left + EDGE_MARGIN,
    paddingRight: EDGE_MARGIN,
    paddingBottom: isLandscape ? insets.bottom : 0,
  };
  const panelPadding = {
    paddingTop: isLandscape ? insets.top : 0,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, 10),
  };
  const panelShape = isLandscape
    ? [styles.sidePanel, { width: SIDE_PANEL_WIDTH + insets.right }]
    : styles.bottomPanel;

  return (
    <View style={[styles.screen, isLandscape && styles.landscape]} testID={props.testID}>
      {isFocused && <StatusBar style="light" />}
      <View
        onLayout={(event) => setView(event.nativeEvent.layout)}
        style={[styles.fill, viewPadding]}
        testID="flight-display-view">
        {lens && uncovered && (
          <SyntheticView
            route={route}
            lens={lens}
            pitchDeg={pitchDeg}
            titleHeight={uncovered.y}
            isActive={isFocused}
          />
        )}
        <View style={styles.header}>
          <RoundButton
            icon="chevron-back"
            variant="instrument"
            label={t('common.back')}
            onPress={navigation.goBack}
            testID="back"
          />
          <View style={styles.fill}>
            <AppText
              variant="heading"
              role="heading"
              color="onInstrument"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.centered}>
              {title}
            </AppText>
            <AppText
              variant="caption"
              color="onInstrument"
              numberOfLines={2}
              style={[styles.subtitle, isNarrow && styles.narrowText]}>
              {subtitle}
            </AppText>
          </View>
          <View style={styles.action}>{action}</View>
        </View>
        <View
          onLayout={(event) => setUncovered(event.nativeEvent.layout)}
          style={styles.fill}
          testID="flight-display-uncovered">
          <DisplayNotices Flag={Flag} hasDeviationBar={instruments !== undefined} />
          {instruments}
          <View style={styles.nearest}>
            <NearestButton
              variant="instrument"
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Map', params: { opensNearest: true } })
              }
              testID="display-nearest"
            />
          </View>
        </View>
      </View>
      <ThemeProvider value={NIGHT_THEME}>
        <View style={[styles.panel, panelShape, panelPadding]}>
          <ScrollView contentContainerStyle={styles.panelContent}>{props.children}</ScrollView>
          <AppText variant="caption" style={[styles.advisory, isNarrow && styles.narrowText]}>
            {t('approach.advisory')}
          </AppText>
        </View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: NIGHT_THEME.colors.instrument },
  landscape: { flexDirection: 'row' },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  centered: { textAlign: 'center' },
  subtitle: { fontSize: 13, lineHeight: 17, textAlign: 'center' },
  action: { width: CONTROL_SIZE },
  nearest: { position: 'absolute', left: 0, bottom: 6 },
  panel: { backgroundColor: NIGHT_THEME.colors.instrument, borderTopLeftRadius: RADIUS.panel },
  bottomPanel: { maxHeight: '50%', borderTopRightRadius: RADIUS.panel },
  sidePanel: { maxWidth: '52%', borderBottomLeftRadius: RADIUS.panel },
  panelContent: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 12,
    paddingHorizontal: 18,
    paddingTop: 16,
    paddingBottom: 10,
  },
  narrowText: { fontSize: 11, lineHeight: 15 },
  advisory: { paddingHorizontal: 12, fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
