import type { ReactElement } from 'react';

import type { LatLon } from './geo';

export type MapCamera = {
  /** The position at the centre of the view. */
  center: LatLon;
  /** Web Mercator zoom: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
  /** The true bearing that points up. */
  headingTrueDeg: number;
};

/** In points from the top left corner of the view. */
export type ScreenPoint = { x: number; y: number };

export type ViewSize = { width: number; height: number };

export type EdgeInsets = { top: number; right: number; bottom: number; left: number };

/** A camera with the size of its view, in points. */
export type MapViewport = ViewSize & { camera: MapCamera };

export type MapPolygon = {
  id: string;
  ring: LatLon[];
  holes?: LatLon[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
};

export type MapPolyline = {
  id: string;
  points: LatLon[];
  color: string;
  /** One colour per point; overrides `color`. */
  pointColors?: string[];
  width: number;
  isDashed?: boolean;
};

export type MapMarker = {
  id: string;
  position: LatLon;
  /** A fixed-size view, centred on `position`. */
  content: ReactElement;
  width: number;
  height: number;
  /** Changes whenever `content` looks different, because Android draws markers as bitmaps. */
  contentKey: string;
  /** Turns the top of the marker to this bearing. Without it the marker stays upright. */
  rotationTrueDeg?: number;
};

/** The renderer redraws a layer only when the object's identity changes. */
export type MapLayer = {
  id: string;
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  markers?: MapMarker[];
};

export type MapTileLayer = {
  id: string;
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  cacheDirectory: string;
  minZoom: number;
  /** Beyond this zoom, tiles are enlarged. */
  maxZoom: number;
  tileSizePx: number;
  opacity: number;
};

export type MapBackground = {
  /** From bottom to top. */
  tileLayers: MapTileLayer[];
  /** A translucent colour over all tiles, which mutes them by day and dims them at night. */
  tintColor: string;
  isNight: boolean;
  /** When true, only cached tiles are shown. */
  isOffline: boolean;
};

export type MapScene = {
  camera: MapCamera;
  background: MapBackground;
  /** From bottom to top. Markers are above all shapes; on Android, polylines are above all polygons. */
  layers: MapLayer[];
  /** The distance from the bottom edge that keeps the map vendor's logo visible. */
  logoInset: number;
};
