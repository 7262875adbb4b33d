import { createRing, getRingBounds } from '@/aviation/airspace/rings';
import { createAirspaceRepository } from '@/services/airspace/AirspaceRepository';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import type { Services } from '@/services/Services';
import type { Airspace, AirspaceLimit } from '@/types/airspace';
import type { GeoBounds } from '@/types/geo';

/** Its southern edge is 6 NM north of the position of `createFix`. */
const DEFAULT_BOUNDS = { south: 48.6, west: 9, north: 48.8, east: 9.4 };

function getCorners({ south, west, north, east }: GeoBounds) {
  return [
    { lat: south, lon: west },
    { lat: north, lon: west },
    { lat: north, lon: east },
    { lat: south, lon: east },
  ];
}

export function createLimit(
  valueFt: number,
  reference: AirspaceLimit['reference'] = 'MSL'
): AirspaceLimit {
  return { valueFt, reference, publishedUnit: 'ft' };
}

/** A rectangular class D CTR from the ground to 3,500 ft. */
export function createAirspace(overrides: Partial<Airspace> = {}): Airspace {
  const ring = createRing(getCorners(overrides.bounds ?? DEFAULT_BOUNDS))!;
  return {
    id: 'test',
    name: 'CTR Test',
    kind: 'CTR',
    icaoClass: 'D',
    frequencyMhz: null,
    isByNotam: false,
    floor: createLimit(0, 'AGL'),
    ceiling: createLimit(3500),
    rings: [ring],
    ...overrides,
    bounds: getRingBounds(ring),
  };
}

/** The same CTR as an OpenAIR record. */
export function createOpenAirRecord({
  classCode = 'D',
  name = 'CTR Test',
  floor = 'GND',
  ceiling = '3500 ft MSL',
  bounds = DEFAULT_BOUNDS,
  extraLines = [] as string[],
  boundaryLines = undefined as string[] | undefined,
} = {}) {
  const pointLines = getCorners(bounds).map(
    ({ lat, lon }) => `DP ${lat.toFixed(5)} N ${Math.abs(lon).toFixed(5)} ${lon < 0 ? 'W' : 'E'}`
  );
  const headerLines = [`AC ${classCode}`, `AN ${name}`, `AL ${floor}`, `AH ${ceiling}`];
  return `${[...headerLines, ...extraLines, ...(boundaryLines ?? pointLines)].join('\n')}\n`;
}

/** Stores an OpenAIR text as an imported source. Call it before `renderApp`. */
export async function storeAirspace(services: Services, text: string, name = 'test.txt') {
  const repository = createAirspaceRepository(await services.openStorage());
  const file = await readAirspaceFile(text);
  await repository.saveSource({ name, addedAt: services.clock.now(), file });
}
