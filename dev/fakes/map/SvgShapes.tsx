import { getPointOffset, toScreenPoint } from '@/aviation/mercator';
import { DASH_PATTERN } from '@/constants/map';
import type { LatLon } from '@/types/geo';
import type { MapLayer, MapPolyline, MapViewport } from '@/types/mapScene';
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

/** Paths are built once at this zoom, and a transform fits them to the camera. */
const PATH_ZOOM = 12;

function createPathData(points: LatLon[], origin: LatLon): string {
  const coordinates = points.map((point) => {
    const { x, y } = getPointOffset(origin, point, PATH_ZOOM);
    return `${x.toFixed(3)} ${y.toFixed(3)}`;
  });
  return `M${coordinates.join('L')}`;
}

type ColorRun = { color: string; points: LatLon[] };

function splitByColor({ points, color, pointColors }: MapPolyline): ColorRun[] {
  if (!pointColors) return [{ color, points }];
  const runs: ColorRun[] = [];
  points.forEach((point, index) => {
    const run = runs.at(-1);
    run?.points.push(point);
    if (run?.color !== pointColors[index])
      runs.push({ color: pointColors[index], points: [point] });
  });
  return runs;
}

type PathsProps = { layer: MapLayer; origin: LatLon };

const LayerPaths = memo(function LayerPaths({ layer, origin }: PathsProps): ReactElement {
  return (
    <>
      {layer.polygons?.map(({ id, ring, holes = [], fillColor, strokeColor, strokeWidth }) => (
        <Path
          key={id}
          d={[ring, ...holes].map((points) => `${createPathData(points, origin)}Z`).join('')}
          fill={fillColor}
          fillRule="evenodd"
          stroke={strokeColor}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      ))}
      {layer.polylines?.map((polyline) =>
        splitByColor(polyline).map(({ color, points }, index) => (
          <Path
            key={`${polyline.id}-${index}`}
            d={createPathData(points, origin)}
            fill="none"
            stroke={color}
            strokeWidth={polyline.width}
            strokeDasharray={polyline.isDashed ? DASH_PATTERN : undefined}
            strokeLinecap={polyline.isDashed ? 'butt' : 'round'}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        ))
      )}
    </>
  );
});

type Props = { layer: MapLayer; viewport: MapViewport };

/** The polygons and polylines of one layer. */
export function SvgShapes({ layer, viewport }: Props): ReactElement | null {
  const origin = layer.polygons?.[0]?.ring[0] ?? layer.polylines?.[0]?.points[0];
  if (!origin) return null;
  const { x, y } = toScreenPoint(origin, viewport);
  const { zoom, headingTrueDeg } = viewport.camera;
  const scale = 2 ** (zoom - PATH_ZOOM);
  return (
    <G transform={`translate(${x} ${y}) rotate(${-headingTrueDeg}) scale(${scale})`}>
      <LayerPaths layer={layer} origin={origin} />
    </G>
  );
}
