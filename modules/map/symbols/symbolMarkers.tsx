import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { clamp } from '@/aviation/math';
import type { ThemeColors } from '@/constants/theme';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { MapMarker, ScreenPoint } from '@/types/mapScene';

import type { ScreenBox } from './CollisionIndex';
import { estimateTextWidth } from './estimateTextWidth';
import { HaloText } from './HaloText';
import { type PlacedSymbol, SELECTION_RING_SIZE } from './layoutSymbols';
import type { MapSymbol } from './mapSymbols';
import { LABEL_FONT_SIZE } from './placeLabel';
import { AirportIcon, ICON_SIZE, NdbIcon, SelectionRing, VorIcon } from './SymbolIcons';

const TEXT_LINE_HEIGHT = 18;
const MIN_LEADER_LENGTH_PT = 7;

/** The baseline's distance below the middle of capital letters. */
const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.36;

function getIconColor(waypoint: Waypoint, colors: ThemeColors): string {
  const isBlue =
    waypoint.kind === 'airport' ? waypoint.airport.hasTower : waypoint.navaid.type === 'VOR';
  return isBlue ? colors.airspace : colors.accent;
}

function renderIcon(waypoint: Waypoint, color: string): ReactElement {
  if (waypoint.kind === 'airport') {
    return <AirportIcon color={color} hasRunwayBar={waypoint.airport.mainRunwayTrueDeg !== null} />;
  }
  const { type, hasDme } = waypoint.navaid;
  return type === 'VOR' ? <VorIcon color={color} hasDme={hasDme} /> : <NdbIcon color={color} />;
}

function createIconMarker({ id, waypoint, position }: MapSymbol, color: string): MapMarker {
  const runwayTrueDeg = waypoint.kind === 'airport' ? waypoint.airport.mainRunwayTrueDeg : null;
  return {
    id,
    position,
    content: renderIcon(waypoint, color),
    width: ICON_SIZE,
    height: ICON_SIZE,
    contentKey: color,
    rotationTrueDeg: runwayTrueDeg ?? undefined,
  };
}

/** A line from a symbol's edge to its label, relative to the symbol's centre. */
type Leader = { start: ScreenPoint; end: ScreenPoint };

/** Returns `null` for a label that touches its symbol, and so needs no leader. */
function findLeader(symbolBox: ScreenBox, labelBox: ScreenBox): Leader | null {
  const x = labelBox.x - symbolBox.x;
  const y = labelBox.y - symbolBox.y;
  const end = {
    x: clamp(0, x - labelBox.width / 2, x + labelBox.width / 2),
    y: clamp(0, y - labelBox.height / 2, y + labelBox.height / 2),
  };
  const radius = symbolBox.width / 2;
  const length = Math.hypot(end.x, end.y);
  if (length - radius < MIN_LEADER_LENGTH_PT) return null;
  return { start: { x: (end.x * radius) / length, y: (end.y * radius) / length }, end };
}

type TextMarkerOptions = {
  id: string;
  position: LatLon;
  text: string;
  color: string;
  offset?: ScreenPoint;
  leader?: Leader | null;
};

/** Markers are centred on their position, so an offset text gets equal room on the other side. */
export function createTextMarker(options: TextMarkerOptions): MapMarker {
  const { id, position, text, color, leader, offset = { x: 0, y: 0 } } = options;
  const x = Math.round(offset.x);
  const y = Math.round(offset.y);
  const width = estimateTextWidth(text, LABEL_FONT_SIZE) + 2 * Math.abs(x);
  const height = TEXT_LINE_HEIGHT + 2 * Math.abs(y);
  const content = (
    <Svg width={width} height={height}>
      {leader && (
        <Line
          x1={width / 2 + leader.start.x}
          y1={height / 2 + leader.start.y}
          x2={width / 2 + leader.end.x}
          y2={height / 2 + leader.end.y}
          stroke={color}
          testID="label-leader"
        />
      )}
      <HaloText
        x={width / 2 + x}
        y={height / 2 + y + BASELINE_OFFSET}
        fontSize={LABEL_FONT_SIZE}
        color={color}>
        {text}
      </HaloText>
    </Svg>
  );
  return { id, position, content, width, height, contentKey: [text, color, x, y].join() };
}

/** The label is a marker of its own, because it stays upright while an airport's icon turns. */
export function createSymbolMarkers(placed: PlacedSymbol, colors: ThemeColors): MapMarker[] {
  const { symbol, box, labelBox } = placed;
  const iconColor = getIconColor(symbol.waypoint, colors);
  const icon = createIconMarker(symbol, iconColor);
  if (!labelBox) return [icon];
  const airportColor = symbol.isMinor ? colors.secondaryText : colors.text;
  const label = createTextMarker({
    id: `label-${symbol.id}`,
    position: symbol.position,
    text: symbol.label,
    color: symbol.waypoint.kind === 'airport' ? airportColor : iconColor,
    offset: { x: labelBox.x - box.x, y: labelBox.y - box.y },
    leader: findLeader(box, labelBox),
  });
  return [icon, label];
}

export function createSelectionMarker(position: LatLon, color: string): MapMarker {
  return {
    id: 'selection',
    position,
    content: <SelectionRing color={color} />,
    width: SELECTION_RING_SIZE,
    height: SELECTION_RING_SIZE,
    contentKey: color,
  };
}
