import { toTrackPoint } from '@/aviation/fixes';
import { MS_PER_DAY, MS_PER_HOUR } from '@/constants/time';
import type { FlightChanges } from '@/services/logbook/Logbook';
import type { Services } from '@/services/Services';
import type { FlightSource } from '@/types/flight';
import type { Fix } from '@/types/position';
import type { EpochMs } from '@/types/time';

import { generateCircuitFlight, generateCrossCountryFlight } from '../simulation/generateFlight';
import { RUNWAYS, type SimulatedRunway } from '../simulation/runways';

type Sample = {
  daysAgo: number;
  hourUtc: number;
  source: FlightSource;
  generate(options: { startTime: EpochMs; seed: number }): Fix[];
  changes: FlightChanges;
};

const {
  stuttgart25,
  mannheim09,
  friedrichshafen24,
  schwaebischHall28,
  mengen25,
  augsburg25,
  freiburg16,
} = RUNWAYS;

const CESSNA: FlightChanges = { registration: 'D-EFLP', aircraftType: 'C172', role: 'pic' };
const DIAMOND: FlightChanges = { registration: 'D-EKRM', aircraftType: 'DA40', role: 'pic' };

function createCircuitGenerator(
  runway: SimulatedRunway,
  touchAndGoCount: number
): Sample['generate'] {
  return (options) => generateCircuitFlight({ ...options, runway, touchAndGoCount });
}

function createLegGenerator(
  from: SimulatedRunway,
  to: SimulatedRunway,
  cruiseAltitudeFt: number,
  ...via: [lat: number, lon: number][]
): Sample['generate'] {
  return (options) =>
    generateCrossCountryFlight({
      ...options,
      from,
      to,
      cruiseAltitudeFt,
      via: via.map(([lat, lon]) => ({ lat, lon })),
    });
}

const SAMPLES: Sample[] = [
  {
    daysAgo: 1,
    hourUtc: 13.8,
    source: 'watch',
    generate: createLegGenerator(mannheim09, stuttgart25, 4000, [49.25, 8.85], [48.98, 9.14]),
    changes: {
      ...CESSNA,
      fuel: { amount: 31, unit: 'L', type: '100LL' },
      notes: 'Smooth above the haze. Straight-in for 25 behind an A320.',
    },
  },
  {
    daysAgo: 4,
    hourUtc: 10.2,
    source: 'watch',
    generate: createCircuitGenerator(schwaebischHall28, 5),
    changes: { ...CESSNA, fuel: { amount: 22.5, unit: 'L', type: '100LL' } },
  },
  {
    daysAgo: 8,
    hourUtc: 9.5,
    source: 'phone',
    generate: createLegGenerator(stuttgart25, friedrichshafen24, 5500, [48.4, 9.05], [48.1, 9.7]),
    changes: { ...DIAMOND, fuel: { amount: 24, unit: 'L', type: 'Jet A-1' } },
  },
  {
    daysAgo: 21,
    hourUtc: 12,
    source: 'watch',
    generate: createLegGenerator(mengen25, mengen25, 5000, [47.75, 8.95], [47.6, 9.5], [47.9, 9.8]),
    changes: { ...CESSNA, notes: 'Lake Constance with two passengers.' },
  },
  {
    daysAgo: 29,
    hourUtc: 20.5,
    source: 'watch',
    generate: createCircuitGenerator(augsburg25, 2),
    changes: { ...CESSNA, role: 'dual', notes: 'Night circuits.' },
  },
  {
    daysAgo: 47,
    hourUtc: 11,
    source: 'phone',
    generate: createLegGenerator(friedrichshafen24, augsburg25, 5500, [47.75, 10.3]),
    changes: DIAMOND,
  },
  {
    daysAgo: 72,
    hourUtc: 8.7,
    source: 'watch',
    generate: createLegGenerator(freiburg16, mannheim09, 3500, [48.5, 7.95], [49.0, 8.5]),
    changes: CESSNA,
  },
  {
    daysAgo: 104,
    hourUtc: 14,
    source: 'import',
    generate: createLegGenerator(mengen25, freiburg16, 6500, [47.9, 8.4]),
    changes: DIAMOND,
  },
  {
    daysAgo: 131,
    hourUtc: 15.3,
    source: 'phone',
    generate: createCircuitGenerator(mengen25, 3),
    changes: CESSNA,
  },
  {
    daysAgo: 166,
    hourUtc: 7.5,
    source: 'import',
    generate: createLegGenerator(augsburg25, schwaebischHall28, 4500, [48.85, 10.5]),
    changes: CESSNA,
  },
];

type SampleServices = Pick<Services, 'openStorage' | 'clock'>;

async function addSample(
  services: SampleServices,
  id: string,
  sample: Sample,
  seed: number
): Promise<void> {
  const { logbook } = await services.openStorage();
  const today = Math.floor(services.clock.now() / MS_PER_DAY) * MS_PER_DAY;
  const startTime = Math.round(today - sample.daysAgo * MS_PER_DAY + sample.hourUtc * MS_PER_HOUR);
  const points = sample.generate({ startTime, seed }).map(toTrackPoint);
  const { status } = await logbook.addTrack({ id, source: sample.source, points });
  if (status === 'added') await logbook.updateFlight(id, sample.changes);
}

/** Adds half a year of flights, newest first, with the ids `sample-1` to `sample-<flightCount>`. */
export async function addSampleFlights(
  services: SampleServices,
  flightCount = SAMPLES.length
): Promise<void> {
  for (const [index, sample] of SAMPLES.slice(0, flightCount).entries()) {
    await addSample(services, `sample-${index + 1}`, sample, index + 1);
  }
}

/** Adds the phone's recording of `sample-1`. */
export function addDuplicateSample(services: SampleServices): Promise<void> {
  return addSample(
    services,
    'sample-duplicate',
    { ...SAMPLES[0], source: 'phone', changes: CESSNA },
    99
  );
}
