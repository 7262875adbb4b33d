import type { ReactElement } from 'react';
import { type LatLng, Polygon, UrlTile } from 'react-native-maps';

import { MAX_MERCATOR_LAT } from '@/aviation/mercator';
import { TILE_MAX_AGE_DAYS } from '@/constants/map';
import { MS_PER_DAY, MS_PER_SECOND } from '@/constants/time';
import type { MapBackground } from '@/types/mapScene';

import { isAppleMaps } from './nativeCamera';

const TILE_MAX_AGE_SECONDS = (TILE_MAX_AGE_DAYS * MS_PER_DAY) / MS_PER_SECOND;

/** An edge takes the shorter way around the world, so none may span 180°. */
const WORLD_LONGITUDES = [-179.999, -60, 60, 179.999];
const WORLD_RING: LatLng[] = [
  ...WORLD_LONGITUDES.map((longitude) => ({ latitude: MAX_MERCATOR_LAT, longitude })),
  ...WORLD_LONGITUDES.map((longitude) => ({ latitude: -MAX_MERCATOR_LAT, longitude: -longitude })),
];

export function NativeBackground({ background }: { background: MapBackground }): ReactElement {
  const { tileLayers, tintColor, isOffline } = background;
  return (
    <>
      {tileLayers.map((layer, index) => (
        <UrlTile
          key={layer.id}
          urlTemplate={layer.urlTemplate}
          tileCachePath={layer.cacheDirectory}
          tileCacheMaxAge={TILE_MAX_AGE_SECONDS}
          tileSize={layer.tileSizePx}
          // With a cache, Android dereferences a null URL below `minimumZ`.
          minimumZ={isAppleMaps() ? layer.minZoom : undefined}
          maximumNativeZ={layer.maxZoom}
          offlineMode={isOffline}
          opacity={layer.opacity}
          shouldReplaceMapContent={index === 0}
          // Negative, to stay below the polygons.
          zIndex={index - tileLayers.length}
        />
      ))}
      <Polygon coordinates={WORLD_RING} fillColor={tintColor} strokeColor="transparent" />
    </>
  );
}
