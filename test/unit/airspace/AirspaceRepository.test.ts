import { openNodeConnection } from '@/scripts/sqlite/openNodeConnection';
import { createAirspaceRepository } from '@/services/airspace/AirspaceRepository';
import { writeAirspaceSource } from '@/services/airspace/writeAirspaceSource';
import { AIRSPACE_SCHEMA } from '@/services/database/schema/airspace';
import { createSqlDatabase } from '@/services/database/SqlDatabase';
import { createAirspace, createLimit } from '@/test/support/createAirspace';
import type { Airspace } from '@/types/airspace';

const INSIDE = { lat: 48.7, lon: 9.2 };
const REGION = { south: 47, west: 7, north: 50.4, east: 11.4 };

async function createDatabase() {
  const database = createSqlDatabase(openNodeConnection(':memory:'));
  await database.execute(AIRSPACE_SCHEMA);
  return database;
}

function createSource(name: string, airspaces: Partial<Airspace>[]) {
  const file = { skippedRecords: [], credit: 'Aero Club', publishedAt: null };
  return { name, addedAt: 1000, file: { ...file, airspaces: airspaces.map(createAirspace) } };
}

async function createRepository(imported: Partial<Airspace>[], bundled: Partial<Airspace>[] = []) {
  const aviationDatabase = await createDatabase();
  if (bundled.length > 0) await writeAirspaceSource(aviationDatabase, createSource('b', bundled));
  const userDatabase = await createDatabase();
  const repository = createAirspaceRepository({ aviationDatabase, userDatabase });
  await repository.saveSource(createSource('first.txt', imported));
  return repository;
}

function getNames(items: { name: string }[]) {
  return items.map(({ name }) => name);
}

test('an airspace is read back as it was saved', async () => {
  const airspace = { frequencyMhz: 118.805, isByNotam: true, ceiling: null };
  const repository = await createRepository([airspace]);
  expect(await repository.findInBounds(REGION)).toEqual([
    { ...createAirspace(airspace), id: 'imported-1' },
  ]);
});

test('a position gives the airspace of both databases, lowest first', async () => {
  const repository = await createRepository(
    [{ name: 'upper', floor: createLimit(2000) }],
    [{ name: 'lower' }]
  );
  expect(getNames(await repository.findAtPosition(INSIDE))).toEqual(['lower', 'upper']);
});

test('a limit keeps the airspace nearest to the centre', async () => {
  const far = { name: 'far', bounds: { south: 47, west: 7, north: 47.1, east: 7.1 } };
  const repository = await createRepository([far, { name: 'near' }], [far]);
  expect(getNames(await repository.findInBounds(REGION, { limit: 1 }))).toEqual(['near']);
});

describe('a TRA that release 1.0.0 stored as "other"', () => {
  const STORED_AIRSPACES: Partial<Airspace>[] = [
    { name: 'TRA TESTVILLE', kind: 'other' },
    { name: 'FIS STRASBOURG', kind: 'other' },
  ];

  test('is found as reserved airspace', async () => {
    const repository = await createRepository(STORED_AIRSPACES);
    expect(await repository.findInBounds(REGION, { kinds: ['reserved'] })).toMatchObject([
      { name: 'TRA TESTVILLE', kind: 'reserved' },
    ]);
  });

  test('is not found as other airspace', async () => {
    const repository = await createRepository(STORED_AIRSPACES);
    const airspaces = await repository.findInBounds(REGION, { kinds: ['other'] });
    expect(getNames(airspaces)).toEqual(['FIS STRASBOURG']);
  });
});

test('a search returns only the requested kinds', async () => {
  const repository = await createRepository([{}, { name: 'range', kind: 'danger' }]);
  expect(getNames(await repository.findInBounds(REGION, { kinds: ['danger'] }))).toEqual(['range']);
});

test.each([179.5, -179.5])('airspace across the antimeridian is found at %d°', async (lon) => {
  const bounds = { south: 50, west: 179, north: 52, east: -179 };
  const repository = await createRepository([{ bounds }]);
  expect(await repository.findAtPosition({ lat: 51, lon })).toHaveLength(1);
});

describe('coverage', () => {
  const west = { bounds: { south: 48, west: 8, north: 49, east: 8.5 } };
  const east = { bounds: { south: 48, west: 10, north: 49, east: 10.5 } };

  test('a gap between airspaces is covered', async () => {
    expect(await (await createRepository([west, east])).isCovered(INSIDE)).toBe(true);
  });

  test('the bounds of a large airspace do not cover what lies outside its boundary', async () => {
    const triangle = createAirspace({ bounds: REGION });
    const [southWest, northWest, northEast] = triangle.rings[0];
    const rings = [[southWest, northWest, northEast, southWest]];
    const repository = await createRepository([]);
    const source = createSource('region.txt', []);
    await repository.saveSource({
      ...source,
      file: { ...source.file, airspaces: [{ ...triangle, rings }] },
    });
    expect(await repository.isCovered({ lat: 47.5, lon: 11 })).toBe(false);
  });

  test('a position within a large airspace is covered', async () => {
    expect(await (await createRepository([{ bounds: REGION }])).isCovered(INSIDE)).toBe(true);
  });

  test('a position beyond the last airspace is not covered', async () => {
    expect(await (await createRepository([west])).isCovered(INSIDE)).toBe(false);
  });
});

describe('changing sources', () => {
  test('a file of the same name replaces the earlier import', async () => {
    const repository = await createRepository([{ name: 'old' }]);
    await repository.saveSource(createSource('first.txt', [{ name: 'new' }]));
    expect(getNames(await repository.findInBounds(REGION))).toEqual(['new']);
  });

  test('a replacement that fails halfway leaves the old source', async () => {
    const repository = await createRepository([{ name: 'old' }]);
    const saving = repository.saveSource(createSource('second.txt', Array(120).fill({})), {
      replacedSourceId: 1,
      onProgress() {
        throw new Error('database or disk is full');
      },
    });
    await expect(saving).rejects.toThrow('disk is full');
    expect(getNames(await repository.listSources())).toEqual(['first.txt']);
    expect(getNames(await repository.findInBounds(REGION))).toEqual(['old']);
  });

  test('removing an import leaves the bundled airspace', async () => {
    const repository = await createRepository([{ name: 'imported' }], [{ name: 'bundled' }]);
    await repository.removeSource(1);
    expect(getNames(await repository.findInBounds(REGION))).toEqual(['bundled']);
  });
});
