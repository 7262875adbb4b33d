import { summarizeTrackWithoutFlight } from '@/aviation/flight-analysis/summarizeTrackWithoutFlight';
import { runWithoutPause } from '@/aviation/steps';
import type { Fix } from '@/types/position';
import type { TrackPoint } from '@/types/track';

/** Returns the fixes that a phone on this track would have reported, with speed and track. */
export function toFixes(points: TrackPoint[]): Fix[] {
  const cleanedPoints = runWithoutPause(summarizeTrackWithoutFlight(points))?.points ?? [];
  return cleanedPoints.map(({ t, lat, lon, altMsl, speedKt, trackDeg }) => ({
    t,
    lat,
    lon,
    altMslFt: altMsl,
    speedKt,
    trackTrueDeg: trackDeg,
    horizontalAccuracyM: null,
    verticalAccuracyFt: null,
  }));
}
