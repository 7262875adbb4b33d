import { MS_PER_MINUTE } from '@/constants/time';
import type { AviationRepository } from '@/services/aviation-data/AviationRepository';
import { estimateNight, type NightValues } from '@/services/logbook/estimateNight';
import { type FlightTimes, getDurations, TIME_FIELDS } from '@/services/logbook/flightTimes';
import type { FlightRecord } from '@/types/flight';
import type { LatLon } from '@/types/geo';

import { type FlightFormValues, parseCount } from './flightForm';
import { parseClockTime, resolveTimes } from './typedTimes';

/** The night counts that a track gave stay valid for as long as none of these changes. */
const NIGHT_COUNT_INPUTS = ['takeoffAt', 'landingAt', 'takeoffs', 'landings', 'fullStops'] as const;

export function normalizeIdent(text: string): string | null {
  return text.trim().toUpperCase() || null;
}

/** A time that the pilot left alone keeps its recorded seconds. */
function getEditedTimes(flight: FlightRecord, values: FlightFormValues): FlightTimes {
  const { times } = resolveTimes(flight, values);
  for (const field of TIME_FIELDS) {
    const storedTime = flight[field];
    if (storedTime !== null && storedTime - (storedTime % MS_PER_MINUTE) === times[field])
      times[field] = storedTime;
  }
  return times;
}

function getTypedNight(values: FlightFormValues): NightValues {
  return {
    nightMin: parseClockTime(values.nightTime) ?? 0,
    nightTakeoffs: parseCount(values.nightTakeoffs) ?? 0,
    nightLandings: parseCount(values.nightLandings) ?? 0,
    nightFullStops: parseCount(values.nightFullStops) ?? 0,
  };
}

async function computeNight(
  edited: FlightRecord,
  aviation: AviationRepository
): Promise<NightValues> {
  const findPosition = async (
    ident: string | null,
    recordedPosition?: LatLon
  ): Promise<LatLon | null> =>
    recordedPosition ?? (ident === null ? null : aviation.getAirport(ident));
  return estimateNight(
    edited,
    await findPosition(edited.fromIdent, edited.events.at(0)),
    await findPosition(edited.toIdent, edited.events.at(-1))
  );
}

/** Returns `flight` with the form's values and their durations, but with its old night values. */
export function applyTypedValues(flight: FlightRecord, values: FlightFormValues): FlightRecord {
  const times = getEditedTimes(flight, values);
  const hasTrack = flight.source !== 'manual';
  return {
    ...flight,
    ...times,
    ...getDurations(times, flight),
    startedAt: hasTrack ? flight.startedAt : (times.blockOff ?? times.takeoffAt ?? values.date),
    endedAt: hasTrack ? flight.endedAt : (times.blockOn ?? times.landingAt ?? values.date),
    fromIdent: normalizeIdent(values.fromIdent),
    toIdent: normalizeIdent(values.toIdent),
    takeoffs: parseCount(values.takeoffs) ?? 0,
    landings: parseCount(values.landings) ?? 0,
    fullStops: parseCount(values.fullStops) ?? 0,
    patternCount: parseCount(values.patternCount) ?? 0,
    isNightCorrected: values.isNightCorrected,
    registration: normalizeIdent(values.registration),
    aircraftType: values.aircraftType.trim() || null,
    role: values.role,
    notes: values.notes.trim(),
  };
}

/** Returns `flight` as the form saves it. */
export async function applyFormValues(
  flight: FlightRecord,
  values: FlightFormValues,
  aviation: AviationRepository
): Promise<FlightRecord> {
  const edited = applyTypedValues(flight, values);
  if (values.isNightCorrected) return { ...edited, ...getTypedNight(values) };
  const isUnchanged = (field: keyof FlightRecord): boolean => edited[field] === flight[field];
  const hasRecordedNight = flight.source !== 'manual' && !flight.isNightCorrected;
  const keepsNightTime = hasRecordedNight && TIME_FIELDS.every(isUnchanged);
  const keepsNightCounts = hasRecordedNight && NIGHT_COUNT_INPUTS.every(isUnchanged);
  const { nightMin, ...nightCounts } = await computeNight(edited, aviation);
  return {
    ...edited,
    ...(keepsNightTime ? {} : { nightMin }),
    ...(keepsNightCounts ? {} : nightCounts),
  };
}
