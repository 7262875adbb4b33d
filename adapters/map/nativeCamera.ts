import { Platform } from 'react-native';
import type { Camera, LatLng } from 'react-native-maps';

import { toRadians } from '@/aviation/angles';
import { getMetersPerPoint } from '@/aviation/mercator';
import type { LatLon } from '@/types/geo';
import type { MapCamera } from '@/types/mapScene';

/** MapKit's camera has no zoom. Its scale follows from its altitude and this vertical angle. */
const APPLE_FIELD_OF_VIEW_DEG = 30;

/** iOS draws with Apple Maps, and Android with Google Maps. */
export function isAppleMaps(): boolean {
  return Platform.OS === 'ios';
}

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function getAppleAltitudeM(center: LatLon, zoom: number, viewHeight: number): number {
  const visibleHeightM = getMetersPerPoint({ center, zoom, headingTrueDeg: 0 }) * viewHeight;
  return visibleHeightM / 2 / Math.tan(toRadians(APPLE_FIELD_OF_VIEW_DEG / 2));
}

/** Google Maps reads `zoom`, and Apple Maps reads `altitude`. */
export function toNativeCamera(camera: MapCamera, viewHeight: number): Camera {
  const { center, zoom, headingTrueDeg } = camera;
  return {
    center: toLatLng(center),
    heading: headingTrueDeg,
    pitch: 0,
    zoom,
    altitude: getAppleAltitudeM(center, zoom, viewHeight),
  };
}

export function fromNativeCamera(camera: Camera, viewHeight: number): MapCamera {
  const { altitude = 0, zoom = 0, heading } = camera;
  const center = toLatLon(camera.center);
  return {
    center,
    zoom: isAppleMaps() ? Math.log2(getAppleAltitudeM(center, 0, viewHeight) / altitude) : zoom,
    headingTrueDeg: heading,
  };
}
