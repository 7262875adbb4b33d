import { memo, type ReactElement, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import { DASH_PATTERN } from '@/constants/map';
import type { MapLayer, MapPolygon, MapPolyline } from '@/types/mapScene';

import { isAppleMaps, toLatLng } from './nativeCamera';

/** Leaves room for each polyline of a layer to have its own `zIndex`. */
const Z_INDEXES_PER_LAYER = 1000;

/** On Android a polygon's `zIndex` never reaches the map: every polygon is at 0. */
function NativePolygon({ polygon }: { polygon: MapPolygon }): ReactElement {
  const { ring, holes, fillColor, strokeColor, strokeWidth } = polygon;
  const coordinates = useMemo(() => ring.map(toLatLng), [ring]);
  const holeCoordinates = useMemo(() => holes?.map((hole) => hole.map(toLatLng)) ?? [], [holes]);
  return (
    <Polygon
      coordinates={coordinates}
      holes={holeCoordinates}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
    />
  );
}

/** Android measures dashes in pixels, although it measures the width in points. */
function getDashPattern(): number[] {
  return isAppleMaps() ? DASH_PATTERN : DASH_PATTERN.map((length) => length * PixelRatio.get());
}

type PolylineProps = { polyline: MapPolyline; zIndex: number };

function NativePolyline({ polyline, zIndex }: PolylineProps): ReactElement {
  const { points, color, pointColors, width, isDashed } = polyline;
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeColors={pointColors}
      strokeWidth={width}
      // With a round cap, Android draws dots instead of dashes.
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? getDashPattern() : undefined}
      zIndex={zIndex}
    />
  );
}

/** Android cannot unset a dash pattern or point colours, so a change of either remounts the line. */
function getPolylineKey({ id, isDashed = false, pointColors }: MapPolyline): string {
  return [id, isDashed, pointColors !== undefined].join();
}

type Props = Pick<MapLayer, 'polygons' | 'polylines'> & { layerIndex: number };

export const NativeShapes = memo(function NativeShapes({ polygons, polylines, layerIndex }: Props) {
  return (
    <>
      {polygons?.map((polygon) => (
        <NativePolygon key={polygon.id} polygon={polygon} />
      ))}
      {polylines?.map((polyline, index) => (
        <NativePolyline
          key={getPolylineKey(polyline)}
          polyline={polyline}
          zIndex={layerIndex * Z_INDEXES_PER_LAYER + index + 1}
        />
      ))}
    </>
  );
});
