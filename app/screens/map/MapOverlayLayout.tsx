import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_SIZE, SIDE_PANEL_WIDTH } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FOOTER_HEIGHT } from '@/modules/map/MapFooter';
import type { PanelProps } from '@/modules/map/waypoints/PanelProps';

import {
  getButtonGroupWidth,
  getOverlayGeometry,
  getPanelMaxHeight,
  getStackMargin,
  MAX_STACK_WIDTH,
  OVERLAY_GAP,
  type OverlayFrames,
  type OverlayGeometry,
  type OverlayName,
} from './overlayGeometry';

const MARGIN = 12;

type Props = {
  screenHeight: number;
  instruments: ReactNode;
  /** The search pill, warnings and notices. */
  banners: ReactNode;
  /** Lie over the map beside the buttons, so that they move nothing when they appear. */
  messages: ReactNode;
  buttons: ReactNode;
  /** The guidance bar and the toolbar. */
  bars: ReactNode;
  /** Fills the space below the banners. */
  search: ReactNode;
  /** `null` while no panel is open. */
  renderPanel: ((props: Omit<PanelProps, 'onClose'>) => ReactNode) | null;
  onGeometryChange(geometry: OverlayGeometry): void;
};

/**
 * Stacks the overlays, so that none can cover another. A phone in landscape has the instruments
 * and the bars in a side column, which an open panel replaces.
 */
export function MapOverlayLayout(props: Props): ReactElement {
  const { instruments, banners, messages, buttons, bars, search } = props;
  const { screenHeight, renderPanel, onGeometryChange } = props;
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowLayout();
  const [frames, setFrames] = useState<OverlayFrames>({});
  const hasPanel = renderPanel !== null;
  const panelFrame = hasPanel ? frames.panel : undefined;
  const hasSideColumn = isWide && isShort && !hasPanel;

  useEffect(() => {
    const geometry = getOverlayGeometry(frames, { hasSideColumn, hasPanel });
    if (geometry) onGeometryChange(geometry);
  }, [frames, hasSideColumn, hasPanel, onGeometryChange]);

  function recordFrame(name: OverlayName): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) => setFrames((others) => ({ ...others, [name]: layout }));
  }

  const padding = {
    paddingTop: Math.max(insets.top + 4, OVERLAY_GAP),
    paddingRight: insets.right + MARGIN,
    paddingLeft: (isWide && panelFrame ? panelFrame.x + panelFrame.width : insets.left) + MARGIN,
    paddingBottom: !isWide && panelFrame ? panelFrame.height : 0,
  };
  const panelProps = {
    maxHeight: getPanelMaxHeight(frames, screenHeight),
    onLayout: recordFrame('panel'),
  };
  const buttonsWidth = getButtonGroupWidth(hasPanel ? Infinity : (frames.body?.height ?? Infinity));

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.overlay, padding]}>
        {hasSideColumn && (
          <View onLayout={recordFrame('sideColumn')} style={styles.sideColumn}>
            <View onLayout={recordFrame('sideInstruments')}>{instruments}</View>
            <View onLayout={recordFrame('sideBars')} style={[styles.bars, styles.sideBars]}>
              {bars}
            </View>
          </View>
        )}
        <View onLayout={recordFrame('column')} style={styles.column} testID="map-overlay-column">
          <View style={[styles.stack, !hasPanel && styles.shrinking]}>
            {!hasSideColumn && <View style={styles.instruments}>{instruments}</View>}
            {banners}
          </View>
          <View onLayout={recordFrame('body')} style={styles.body} testID="map-overlay-body">
            <View style={styles.bodyRow}>
              <View style={styles.column}>
                <View
                  onLayout={recordFrame('messages')}
                  style={[
                    styles.messages,
                    { marginLeft: getStackMargin(frames.column?.width ?? 0) },
                  ]}
                  testID="map-overlay-messages">
                  {!search && messages}
                </View>
              </View>
              <View
                onLayout={recordFrame('buttons')}
                style={[styles.buttons, { width: buttonsWidth }]}
                testID="map-overlay-buttons">
                {buttons}
              </View>
            </View>
            {search && (
              <View style={[styles.stack, styles.search]}>
                {search}
                {messages}
              </View>
            )}
          </View>
          {!hasSideColumn && !hasPanel && (
            <View style={[styles.stack, styles.bars]} testID="map-overlay-bars">
              {bars}
            </View>
          )}
        </View>
      </View>
      {renderPanel?.(panelProps)}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', gap: MARGIN, pointerEvents: 'box-none' },
  sideColumn: {
    width: SIDE_PANEL_WIDTH - MARGIN,
    maxWidth: '55%',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { flex: 1, pointerEvents: 'box-none' },
  stack: {
    width: '100%',
    maxWidth: MAX_STACK_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  shrinking: { flexShrink: 1 },
  instruments: { marginBottom: OVERLAY_GAP },
  body: { flex: 1, minHeight: CONTROL_SIZE + FOOTER_HEIGHT, pointerEvents: 'box-none' },
  bodyRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: OVERLAY_GAP,
    pointerEvents: 'box-none',
  },
  messages: { maxWidth: SIDE_PANEL_WIDTH, gap: OVERLAY_GAP, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: OVERLAY_GAP,
    pointerEvents: 'box-none',
  },
  search: { flex: 1, gap: OVERLAY_GAP, paddingBottom: FOOTER_HEIGHT },
  // Content that is too tall overflows upwards, so that the toolbar stays in view.
  sideBars: { flexShrink: 1, justifyContent: 'flex-end' },
  bars: { gap: OVERLAY_GAP, paddingBottom: MARGIN, pointerEvents: 'box-none' },
});
