import type { ThemeColors } from '@/constants/theme';
import type { Airspace } from '@/types/airspace';
import type { LatLon } from '@/types/geo';
import type { MapPolygon, MapPolyline } from '@/types/mapScene';

import { AIRSPACE_STYLES, applyOpacity, BAND_OPACITY } from '../airspaceStyles';
import { createOutline, fromWorldPoint, insetOutline, type Outline, toWorldPoint } from './outline';

const MIN_BAND_ZOOM_LEVEL = 9;
const MIN_BANDED_SIZE_PT = 24;
const BAND_WIDTH_PT = 6;
const WARNING_BAND_OPACITY = 0.7;
const HIGHLIGHT_EXTRA_EDGE_WIDTH = 1.75;
const HIGHLIGHT_EXTRA_FILL_OPACITY = 0.1;

/** `occupied`: the aircraft is in it. `warned`: the warning banner names it. */
export type Emphasis = 'none' | 'occupied' | 'warned';

export type AirspaceShapes = {
  airspace: Airspace;
  emphasis: Emphasis;
  zoomLevel: number;
  outline: Outline;
  /** The shorter side of the airspace's bounds. */
  sizePt: number;
  polygon: MapPolygon;
  polylines: MapPolyline[];
};

function getSizePt({ bounds }: Airspace, zoomLevel: number): number {
  const northWest = toWorldPoint({ lat: bounds.north, lon: bounds.west }, zoomLevel);
  const southEast = toWorldPoint({ lat: bounds.south, lon: bounds.east }, zoomLevel);
  return Math.min(southEast.x - northWest.x, southEast.y - northWest.y);
}

function createAirspaceShapes(
  airspace: Airspace,
  emphasis: Emphasis,
  zoomLevel: number,
  colors: ThemeColors
): AirspaceShapes {
  const toPositions = (points: Outline): LatLon[] =>
    points.map((point) => fromWorldPoint(point, zoomLevel));

  const style = AIRSPACE_STYLES[airspace.kind];
  const outlines = airspace.rings.map((ring) => createOutline(ring, zoomLevel));
  const rings = outlines.map(toPositions);
  const sizePt = getSizePt(airspace, zoomLevel);
  const isOccupied = emphasis === 'occupied';
  const edgeColor = colors[style.edgeColor];
  const edgeWidth = style.edgeWidth + (emphasis === 'none' ? 0 : HIGHLIGHT_EXTRA_EDGE_WIDTH);
  const fillOpacity = style.fillOpacity + (isOccupied ? HIGHLIGHT_EXTRA_FILL_OPACITY : 0);
  const polygon: MapPolygon = {
    id: airspace.id,
    ring: rings[0],
    holes: rings.length > 1 ? rings.slice(1) : undefined,
    fillColor: applyOpacity(colors[style.fillColor], fillOpacity),
    // Android cannot dash a polygon's edge, so a polyline draws it.
    strokeColor: style.isDashed ? applyOpacity(edgeColor, 0) : edgeColor,
    strokeWidth: style.isDashed ? 0 : edgeWidth,
  };

  const polylines: MapPolyline[] = [];
  const hasRoomForBand = zoomLevel >= MIN_BAND_ZOOM_LEVEL && sizePt >= MIN_BANDED_SIZE_PT;
  if (emphasis === 'warned' || (style.hasBand && hasRoomForBand)) {
    polylines.push({
      id: `${airspace.id}-band`,
      points: toPositions(insetOutline(outlines[0], (BAND_WIDTH_PT + edgeWidth) / 2)),
      color:
        emphasis === 'warned'
          ? applyOpacity(colors.caution, WARNING_BAND_OPACITY)
          : applyOpacity(colors[style.fillColor], BAND_OPACITY),
      width: BAND_WIDTH_PT,
    });
  }
  if (style.isDashed) {
    rings.forEach((points, index) => {
      const id = `${airspace.id}-edge-${index}`;
      polylines.push({ id, points, color: edgeColor, width: edgeWidth, isDashed: true });
    });
  }
  return { airspace, emphasis, zoomLevel, outline: outlines[0], sizePt, polygon, polylines };
}

type ShapeBuilder = (
  airspaces: Airspace[],
  getEmphasis: (id: string) => Emphasis
) => AirspaceShapes[];

/**
 * Returns a function that reuses the shapes of its previous call where it can, because a native map
 * removes and adds every overlay whose coordinates are a new array.
 */
export function createShapeBuilder(zoomLevel: number, colors: ThemeColors): ShapeBuilder {
  let previousShapes = new Map<string, AirspaceShapes>();
  return (airspaces, getEmphasis) => {
    const allShapes = airspaces.map((airspace) => {
      const emphasis = getEmphasis(airspace.id);
      const shapes = previousShapes.get(airspace.id);
      return shapes?.emphasis === emphasis
        ? shapes
        : createAirspaceShapes(airspace, emphasis, zoomLevel, colors);
    });
    previousShapes = new Map(allShapes.map((shapes) => [shapes.airspace.id, shapes]));
    return allShapes;
  };
}
