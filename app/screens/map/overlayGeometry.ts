import type { LayoutRectangle } from 'react-native';

import { clamp } from '@/aviation/math';
import { MAX_PANEL_HEIGHT_PERCENT } from '@/components/ui/BottomPanel';
import { CONTROL_SIZE } from '@/constants/theme';
import { FOOTER_HEIGHT } from '@/modules/map/MapFooter';
import type { MapFrame } from '@/modules/map/ownship/cameraAnchor';

export const OVERLAY_GAP = 8;
export const MAX_STACK_WIDTH = 460;

const BUTTON_COUNT = 3;
const BUTTON_PITCH = CONTROL_SIZE + OVERLAY_GAP;

export type OverlayName =
  | 'column'
  | 'body'
  | 'buttons'
  | 'messages'
  | 'panel'
  | 'sideColumn'
  | 'sideInstruments'
  | 'sideBars';

/** Each frame is relative to its parent, and absent until it has been measured. */
export type OverlayFrames = Partial<Record<OverlayName, LayoutRectangle>>;

export type OverlayGeometry = Pick<MapFrame, 'clearArea' | 'coveredAreas'>;

/** Returns the space on each side of the banners and the bars, which are centred in their column. */
export function getStackMargin(columnWidth: number): number {
  return Math.max(0, columnWidth - MAX_STACK_WIDTH) / 2;
}

/** The buttons form one column, and wrap into more where `bodyHeight` is too small for that. */
export function getButtonGroupWidth(bodyHeight: number): number {
  const fittingRowCount = Math.floor((bodyHeight - FOOTER_HEIGHT + OVERLAY_GAP) / BUTTON_PITCH);
  const columnCount = Math.ceil(BUTTON_COUNT / clamp(fittingRowCount, 1, BUTTON_COUNT));
  return columnCount * BUTTON_PITCH - OVERLAY_GAP;
}

/** A panel at the bottom leaves room for the banners, and for a button and the messages below them. */
export function getPanelMaxHeight(
  { column, body, messages }: OverlayFrames,
  screenHeight: number
): number | undefined {
  if (!column || !body) return undefined;
  const minBodyHeight = Math.max(CONTROL_SIZE, messages?.height ?? 0) + FOOTER_HEIGHT;
  const freeHeight = screenHeight - column.y - body.y - minBodyHeight;
  return Math.min(freeHeight, (screenHeight * MAX_PANEL_HEIGHT_PERCENT) / 100);
}

function getSideAreas({ sideColumn, sideInstruments, sideBars }: OverlayFrames): LayoutRectangle[] {
  if (!sideColumn || !sideInstruments || !sideBars) return [];
  const barsY = sideColumn.y + sideColumn.height - sideBars.height;
  return [
    { ...sideColumn, height: sideInstruments.height },
    { ...sideColumn, y: barsY, height: sideBars.height },
  ];
}

/** Returns the parts of the map that the overlays cover and leave clear, in screen coordinates. */
export function getOverlayGeometry(
  frames: OverlayFrames,
  { hasSideColumn, hasPanel }: { hasSideColumn: boolean; hasPanel: boolean }
): OverlayGeometry | null {
  const { column, body, buttons, messages, panel } = frames;
  if (!column || !body) return null;
  const clearArea = { ...column, y: column.y + body.y, height: body.height };
  const stackMargin = getStackMargin(column.width);
  const stack = { x: column.x + stackMargin, width: column.width - 2 * stackMargin };
  const header = { ...stack, y: column.y, height: body.y - OVERLAY_GAP };
  const bars = {
    ...stack,
    y: clearArea.y + clearArea.height,
    height: column.height - body.y - body.height,
  };
  const coveredAreas = [
    header,
    bars,
    buttons && { ...buttons, x: column.x + column.width - buttons.width, y: clearArea.y },
    messages && { ...messages, x: stack.x, y: clearArea.y },
    hasPanel ? panel : undefined,
    ...(hasSideColumn ? getSideAreas(frames) : []),
  ].filter((area): area is LayoutRectangle => area !== undefined && area.height > 0);
  return { clearArea, coveredAreas };
}
