import { type RefObject, useEffect, useRef, useState } from 'react';
import type MapView from 'react-native-maps';

import { CAMERA_ANIMATION_MS } from '@/constants/map';
import type { MapRendererProps } from '@/services/map/MapRenderer';
import type { MapCamera } from '@/types/mapScene';

import { fromNativeCamera, isAppleMaps, toNativeCamera } from './nativeCamera';

type Options = Pick<MapRendererProps, 'onGestureStart' | 'onCameraChange'> & {
  mapRef: RefObject<MapView | null>;
  camera: MapCamera;
  viewHeight: number;
  isReady: boolean;
};

type NativeCamera = {
  /** Follows a rotation gesture on Apple Maps, where markers are turned in JavaScript. */
  headingTrueDeg: number;
  startGesture(): void;
  handleRegionChange(): void;
  handleRegionChangeComplete(): void;
};

function getCameraKey({ center, zoom, headingTrueDeg }: MapCamera, viewHeight: number): string {
  return [center.lat, center.lon, zoom, headingTrueDeg, viewHeight].join();
}

/** Moves the native camera to `camera`, and reports where a gesture leaves it. */
export function useNativeCamera(options: Options): NativeCamera {
  const { mapRef, camera, viewHeight, isReady, onGestureStart, onCameraChange } = options;
  const nativeCameraKey = useRef(getCameraKey(camera, viewHeight));
  const isGestureActive = useRef(false);
  const [gestureHeadingDeg, setGestureHeadingDeg] = useState<number | null>(null);

  useEffect(() => {
    const key = getCameraKey(camera, viewHeight);
    if (!isReady || key === nativeCameraKey.current) return;
    nativeCameraKey.current = key;
    // A gesture that moves nothing has no end event. This animation's end must not count as one.
    isGestureActive.current = false;
    const nativeCamera = toNativeCamera(camera, viewHeight);
    mapRef.current?.animateCamera(nativeCamera, { duration: CAMERA_ANIMATION_MS });
  }, [mapRef, camera, viewHeight, isReady]);

  /** Region events carry neither heading nor zoom. The call rejects once the map is unmounted. */
  async function readCamera(): Promise<MapCamera | null> {
    const nativeCamera = await mapRef.current?.getCamera().catch(() => null);
    return nativeCamera ? fromNativeCamera(nativeCamera, viewHeight) : null;
  }

  return {
    headingTrueDeg: gestureHeadingDeg ?? camera.headingTrueDeg,
    startGesture() {
      if (isGestureActive.current) return;
      isGestureActive.current = true;
      onGestureStart?.();
    },
    async handleRegionChange() {
      if (!isGestureActive.current || !isAppleMaps()) return;
      const current = await readCamera();
      if (current && isGestureActive.current) setGestureHeadingDeg(current.headingTrueDeg);
    },
    async handleRegionChangeComplete() {
      if (!isGestureActive.current) return setGestureHeadingDeg(null);
      isGestureActive.current = false;
      const current = await readCamera();
      setGestureHeadingDeg(null);
      if (!current) return;
      nativeCameraKey.current = getCameraKey(current, viewHeight);
      onCameraChange?.(current);
    },
  };
}
