import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_SIZE, SIDE_PANEL_WIDTH } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const MARGIN = 12;
export const OVERLAY_GAP = 8;
/** The map's scale and credits lie along the bottom of the clear area. */
const FOOTER_CLEARANCE = 26;
const BUTTON_COLUMN_HEIGHT = 3 * CONTROL_SIZE + 2 * OVERLAY_GAP + FOOTER_CLEARANCE;

type Props = {
  instruments: ReactNode;
  /** The search pill, warnings and notices. */
  banners: ReactNode;
  buttons: ReactNode;
  /** The guidance bar and the toolbar. */
  bars: ReactNode;
  /** Fills the space below the banners. */
  search: ReactNode;
  /** The frame of the open panel, which the other overlays keep clear of. */
  panelFrame: LayoutRectangle | null;
  onClearAreaChange(clearArea: LayoutRectangle): void;
};

/**
 * Stacks the overlays, so that none can cover another. A wide window has the instruments and the
 * bars in a side column, which an open panel replaces.
 */
export function MapOverlayLayout({
  instruments,
  banners,
  buttons,
  bars,
  search,
  panelFrame,
  onClearAreaChange,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowLayout();
  const [column, setColumn] = useState<LayoutRectangle | null>(null);
  const [body, setBody] = useState<LayoutRectangle | null>(null);
  const hasPanel = panelFrame !== null;
  const hasSideColumn = isWide && !hasPanel;
  const fitsButtonColumn = body === null || body.height >= BUTTON_COLUMN_HEIGHT;
  const isTablet = isWide && !isShort;

  useEffect(() => {
    if (!column || !body) return;
    // A tablet's side column is mostly empty, so the whole width counts as clear.
    const x = isTablet && !hasPanel ? MARGIN : column.x;
    const width = column.x + column.width - x;
    onClearAreaChange({ x, y: column.y + body.y, width, height: body.height });
  }, [column, body, isTablet, hasPanel, onClearAreaChange]);

  const padding = {
    paddingTop: Math.max(insets.top + 4, OVERLAY_GAP),
    paddingRight: insets.right + MARGIN,
    paddingLeft: (isWide && panelFrame ? panelFrame.x + panelFrame.width : insets.left) + MARGIN,
    paddingBottom: !isWide && panelFrame ? panelFrame.height : 0,
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, padding]}>
      {hasSideColumn && (
        <View style={styles.sideColumn}>
          {instruments}
          <View style={styles.bars}>{bars}</View>
        </View>
      )}
      <View
        onLayout={({ nativeEvent }) => setColumn(nativeEvent.layout)}
        style={styles.column}
        testID="map-overlay-column">
        {!hasSideColumn && <View style={styles.instruments}>{instruments}</View>}
        {banners}
        <View
          onLayout={({ nativeEvent }) => setBody(nativeEvent.layout)}
          style={styles.body}
          testID="map-overlay-body">
          <View style={[styles.buttons, !fitsButtonColumn && styles.buttonRow]}>{buttons}</View>
          {search && <View style={styles.search}>{search}</View>}
        </View>
        {!isWide && <View style={styles.bars}>{bars}</View>}
      </View>
    </View>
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
  instruments: { marginBottom: OVERLAY_GAP },
  body: { flex: 1, minHeight: CONTROL_SIZE + FOOTER_CLEARANCE, pointerEvents: 'box-none' },
  buttons: { position: 'absolute', right: 0, gap: OVERLAY_GAP, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row' },
  search: { flex: 1, pointerEvents: 'box-none' },
  bars: { gap: OVERLAY_GAP, paddingBottom: MARGIN, pointerEvents: 'box-none' },
});
