import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_SIZE, SIDE_PANEL_WIDTH } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FOOTER_HEIGHT } from '@/modules/map/MapFooter';

const MARGIN = 12;
export const OVERLAY_GAP = 8;
const MAX_STACK_WIDTH = 460;
/** Three buttons, above the map's scale and credits. */
const BUTTON_COLUMN_HEIGHT = 3 * CONTROL_SIZE + 2 * OVERLAY_GAP + FOOTER_HEIGHT;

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
 * Stacks the overlays, so that none can cover another. A phone in landscape has the instruments
 * and the bars in a side column, which an open panel replaces.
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
  const hasSideColumn = isWide && isShort && !hasPanel;
  const fitsButtonColumn = body === null || body.height >= BUTTON_COLUMN_HEIGHT;

  useEffect(() => {
    if (column && body) onClearAreaChange({ ...column, y: column.y + body.y, height: body.height });
  }, [column, body, onClearAreaChange]);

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
        <View style={[styles.stack, styles.header]}>
          {!hasSideColumn && <View style={styles.instruments}>{instruments}</View>}
          {banners}
        </View>
        <View
          onLayout={({ nativeEvent }) => setBody(nativeEvent.layout)}
          style={[styles.body, !hasPanel && styles.bodyWithButtons]}
          testID="map-overlay-body">
          <View style={[styles.buttons, !fitsButtonColumn && styles.buttonRow]}>{buttons}</View>
          {search && <View style={[styles.stack, styles.search]}>{search}</View>}
        </View>
        {!hasSideColumn && !hasPanel && <View style={[styles.stack, styles.bars]}>{bars}</View>}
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
  stack: {
    width: '100%',
    maxWidth: MAX_STACK_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  header: { flexShrink: 1 },
  instruments: { marginBottom: OVERLAY_GAP },
  body: { flex: 1, pointerEvents: 'box-none' },
  bodyWithButtons: { minHeight: CONTROL_SIZE + FOOTER_HEIGHT },
  buttons: { position: 'absolute', right: 0, gap: OVERLAY_GAP, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row' },
  search: { flex: 1, paddingBottom: FOOTER_HEIGHT },
  bars: { gap: OVERLAY_GAP, paddingBottom: MARGIN, pointerEvents: 'box-none' },
});
