import { createEmptySummary } from '@/aviation/createEmptySummary';
import { MS_PER_MINUTE } from '@/constants/time';
import { createFlightRecord } from '@/services/logbook/createFlightRecord';
import type { FlightRecord } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

const DEFAULT_BLOCK_OFF = Date.parse('2027-01-09T13:52:00Z');

/** A 52-minute flight from Hahnweide to Stuttgart. `overrides.blockOff` moves all its times. */
export function createTestFlight(overrides: Partial<FlightRecord> = {}): FlightRecord {
  const blockOff = overrides.blockOff ?? DEFAULT_BLOCK_OFF;
  const [takeoffAt, landingAt, blockOn] = [9, 61, 66].map(
    (minutes) => blockOff + minutes * MS_PER_MINUTE
  );
  const record = createFlightRecord(
    {
      ...createEmptySummary(blockOff, blockOn),
      blockOff,
      takeoffAt,
      landingAt,
      blockOn,
      nightMin: 0,
      takeoffs: 1,
      landings: 1,
      distanceNm: 71,
      fromIdent: 'EDST',
      toIdent: 'EDDS',
      events: [
        {
          kind: 'takeoff',
          t: takeoffAt,
          lat: 48.632,
          lon: 9.431,
          airportIdent: 'EDST',
          runwayEndIdent: '31',
          isNight: false,
        },
        {
          kind: 'fullStop',
          t: landingAt,
          lat: 48.69,
          lon: 9.222,
          airportIdent: 'EDDS',
          runwayEndIdent: '25',
          isNight: false,
        },
      ],
    },
    { id: 'test-flight', source: 'phone', createdAt: blockOn }
  );
  return { ...record, ...overrides };
}

/** A straight line with one point a second, at the resolution that the logbook stores. */
export function createTestPoints(pointCount: number, startedAt = DEFAULT_BLOCK_OFF): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    t: startedAt + index * 1000,
    lat: (48_632_000 + index * 15) / 1e6,
    lon: (9_431_000 - index * 53) / 1e6,
    altMsl: 1000 + (index % 2000),
    groundElev: null,
    speedKt: 90 + (index % 20),
    trackDeg: 293,
  }));
}
