import { getAngleDifference, normalizeBearing, normalizeSignedAngle } from '@/aviation/angles';
import { interpolate } from '@/aviation/math';
import { CAMERA_ANIMATION_MS } from '@/constants/map';
import type { MapCamera } from '@/types/mapScene';
import { useEffect, useRef, useState } from 'react';

function interpolateAngle(fromDeg: number, toDeg: number, fraction: number): number {
  return fromDeg + getAngleDifference(fromDeg, toDeg) * fraction;
}

function interpolateCamera(from: MapCamera, to: MapCamera, fraction: number): MapCamera {
  return {
    center: {
      lat: interpolate(from.center.lat, to.center.lat, fraction),
      lon: normalizeSignedAngle(interpolateAngle(from.center.lon, to.center.lon, fraction)),
    },
    zoom: interpolate(from.zoom, to.zoom, fraction),
    headingTrueDeg: normalizeBearing(
      interpolateAngle(from.headingTrueDeg, to.headingTrueDeg, fraction)
    ),
  };
}

/** Returns the camera to draw, which eases towards `target`, and a function that sets it at once. */
export function useAnimatedCamera(target: MapCamera): [MapCamera, (camera: MapCamera) => void] {
  const [camera, setCamera] = useState(target);
  const frameId = useRef(0);
  const { center, zoom, headingTrueDeg } = target;
  const { lat, lon } = center;

  useEffect(() => {
    const to = { center: { lat, lon }, zoom, headingTrueDeg };
    const startTime = performance.now();
    let previousProgress = 0;
    function drawFrame(): void {
      const elapsedFraction = Math.min(1, (performance.now() - startTime) / CAMERA_ANIMATION_MS);
      const progress = 1 - (1 - elapsedFraction) ** 2;
      const remainderFraction = (progress - previousProgress) / (1 - previousProgress);
      previousProgress = progress;
      setCamera((from) => (progress < 1 ? interpolateCamera(from, to, remainderFraction) : to));
      if (progress < 1) frameId.current = requestAnimationFrame(drawFrame);
    }
    frameId.current = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameId.current);
  }, [lat, lon, zoom, headingTrueDeg]);

  function jumpToCamera(nextCamera: MapCamera): void {
    cancelAnimationFrame(frameId.current);
    setCamera(nextCamera);
  }

  return [camera, jumpToCamera];
}
