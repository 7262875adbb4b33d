import type { MapScene } from '@/types/mapScene';

import { isAppleMaps } from './nativeCamera';

const shapeListIds = new WeakMap<object, number>();
let nextShapeListId = 1;

function getShapeListId(shapes: object[] = []): string {
  if (shapes.length === 0) return '';
  if (!shapeListIds.has(shapes)) shapeListIds.set(shapes, nextShapeListId++);
  return `#${shapeListIds.get(shapes)}`;
}

export type OverlayKeys = { background: string; layers: string[] };

/**
 * Returns React keys that keep the draw order. Apple Maps ignores `zIndex` and puts an added or
 * changed overlay on top, so there everything above a change has to be mounted again.
 */
export function getOverlayKeys({ background, layers }: MapScene): OverlayKeys {
  if (!isAppleMaps()) return { background: 'background', layers: layers.map(({ id }) => id) };
  const tileKeys = background.tileLayers.map(({ id, opacity }) => `${id}@${opacity}`);
  const backgroundKey = [...tileKeys, background.tintColor].join();
  let lowerContentKey = backgroundKey;
  const layerKeys = layers.map(({ id, polygons, polylines }) => {
    const key = `${id}:${lowerContentKey}`;
    lowerContentKey += getShapeListId(polygons) + getShapeListId(polylines);
    return key;
  });
  return { background: backgroundKey, layers: layerKeys };
}
