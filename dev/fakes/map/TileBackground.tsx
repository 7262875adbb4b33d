import { clamp } from '@/aviation/math';
import { getWorldSize, toWorldY } from '@/aviation/mercator';
import type { MapBackground, MapTileLayer, MapViewport } from '@/types/mapScene';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

function listIndexes(from: number, to: number): number[] {
  const first = Math.floor(from);
  return Array.from({ length: Math.floor(to) - first + 1 }, (_, index) => first + index);
}

type GridProps = { layer: MapTileLayer; viewport: MapViewport };

/** The tiles within the circle that the view sweeps as it rotates. */
function TileGrid({ layer, viewport: { camera, width, height } }: GridProps): ReactElement | null {
  if (camera.zoom < layer.minZoom - 1) return null;
  const zoom = clamp(Math.round(camera.zoom), layer.minZoom, layer.maxZoom);
  const tileCount = 2 ** zoom;
  const size = getWorldSize(camera.zoom) / tileCount;
  const centerX = (camera.center.lon / 360 + 0.5) * tileCount;
  const centerY = toWorldY(camera.center.lat) * tileCount;
  const radius = Math.hypot(width, height) / 2 / size;
  const rows = listIndexes(
    Math.max(0, centerY - radius),
    Math.min(tileCount - 1, centerY + radius)
  );
  const transform = [{ rotate: `${-camera.headingTrueDeg}deg` }];

  function renderTile(x: number, y: number): ReactElement {
    const uri = layer.urlTemplate
      .replace('{z}', String(zoom))
      .replace('{x}', String((x + tileCount) % tileCount))
      .replace('{y}', String(y));
    const frame = { left: (x - centerX) * size, top: (y - centerY) * size };
    return (
      <Image
        key={`${zoom}/${x}/${y}`}
        source={{ uri }}
        style={[styles.tile, frame, { width: size, height: size }]}
      />
    );
  }

  return (
    <View style={[styles.origin, { opacity: layer.opacity, transform }]}>
      {listIndexes(centerX - radius, centerX + radius).flatMap((x) =>
        rows.map((y) => renderTile(x, y))
      )}
    </View>
  );
}

type Props = { background: MapBackground; viewport: MapViewport };

/** The preview has no tile cache, so offline it shows no tiles. */
export function TileBackground({ background, viewport }: Props): ReactElement {
  const { tileLayers, tintColor, isOffline } = background;
  return (
    <>
      {!isOffline &&
        tileLayers.map((layer) => <TileGrid key={layer.id} layer={layer} viewport={viewport} />)}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tintColor }]} />
    </>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', width: 0, height: 0 },
  tile: { position: 'absolute' },
});
