import { model } from 'geomagnetism';

import { MS_PER_DAY } from '@/constants/time';
import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';

import { normalizeBearing } from './angles';

type MagneticModel = ReturnType<typeof model>;

let cachedModel: { dayNumber: number; magneticModel: MagneticModel | null } | null = null;

/** geomagnetism throws for a date outside the validity of its coefficient sets. */
function createModel(time: EpochMs): MagneticModel | null {
  try {
    return model(new Date(time));
  } catch {
    return null;
  }
}

/** Building the model costs more than evaluating it, so it is reused for one UTC day. */
function getModel(time: EpochMs): MagneticModel | null {
  const dayNumber = Math.floor(time / MS_PER_DAY);
  if (cachedModel?.dayNumber !== dayNumber) {
    cachedModel = { dayNumber, magneticModel: createModel(time) };
  }
  return cachedModel.magneticModel;
}

/** Returns the World Magnetic Model's declination, east positive; `null` outside its validity. */
export function getDeclinationDeg(position: LatLon, time: EpochMs, heightKm = 0): number | null {
  return getModel(time)?.point([position.lat, position.lon, heightKm]).decl ?? null;
}

export function toMagneticBearing(
  bearingTrueDeg: number | null,
  declinationDeg: number | null
): number | null {
  if (bearingTrueDeg === null || declinationDeg === null) return null;
  return normalizeBearing(bearingTrueDeg - declinationDeg);
}

export function toTrueBearing(
  bearingMagneticDeg: number | null,
  declinationDeg: number | null
): number | null {
  if (bearingMagneticDeg === null || declinationDeg === null) return null;
  return normalizeBearing(bearingMagneticDeg + declinationDeg);
}
