import { readFileSync } from 'node:fs';

import { STUTTGART_25 } from '@/dev/simulation/approachFixes';
import { createActiveNavStore } from '@/modules/guidance/activeNavStore';
import { createSettingsStore } from '@/modules/settings/settingsStore';
import { createAirspaceRepository } from '@/services/airspace/AirspaceRepository';
import { listConfirmedThresholds } from '@/services/approach/confirmedThresholds';
import { USER_DATABASE_NAME } from '@/services/database/openUserDatabase';
import type { SqlDatabase } from '@/services/database/SqlDatabase';
import { createHealthRepository, HEALTH_DATABASE_NAME } from '@/services/health/HealthRepository';
import { getLogbookTotals } from '@/services/logbook/logbookQueries';
import { createRecordingRepository } from '@/services/recording/RecordingRepository';
import { listCachedReports } from '@/services/weather/reportCache';
import { createFakeDatabaseFiles } from '@/test/fakes/createFakeDatabaseFiles';
import { createTestPoints } from '@/test/support/createTestFlight';
import { openTestStorage, TEST_TIME } from '@/test/support/openTestStorage';

const readFixture = (fileName: string) => readFileSync(`test/fixtures/${fileName}`, 'utf8');

async function openVersion1Storage() {
  const databaseFiles = createFakeDatabaseFiles();
  const connection = await databaseFiles.open(USER_DATABASE_NAME);
  await connection.execute(readFixture('user-database-v1.sql'));
  return openTestStorage({ databaseFiles });
}

function getSchema(database: SqlDatabase) {
  return database.getAll<{ type: string; name: string; sql: string | null }>(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name'
  );
}

describe('a user database of version 1', () => {
  test('is migrated to the schema of a new installation', async () => {
    const migrated = await openVersion1Storage();
    const created = await openTestStorage();

    expect(await getSchema(migrated.userDatabase)).toEqual(await getSchema(created.userDatabase));
  });

  test('keeps rows in every table', async () => {
    const { userDatabase } = await openVersion1Storage();
    const tables = (await getSchema(userDatabase)).filter(({ type }) => type === 'table');

    for (const { name } of tables) {
      expect([name, await userDatabase.getAll(`SELECT 1 FROM ${name}`)]).not.toEqual([name, []]);
    }
  });

  test('keeps its flight', async () => {
    const { logbook } = await openVersion1Storage();

    expect(await logbook.getFlight('watch-flight')).toMatchObject({
      fromIdent: 'EDST',
      flightMin: 52,
      fuel: { amount: 37.5, unit: 'L', type: '100LL' },
      notes: 'Böig im Endanflug',
      events: [{ kind: 'takeoff' }, { kind: 'fullStop', runwayEndIdent: '25' }],
    });
  });

  test('keeps the track of its flight', async () => {
    const { logbook } = await openVersion1Storage();

    expect(await logbook.getTrack('watch-flight')).toEqual(createTestPoints(3));
  });

  test('keeps its totals', async () => {
    const { userDatabase } = await openVersion1Storage();

    expect(await getLogbookTotals(userDatabase, TEST_TIME)).toMatchObject({
      entryCount: 1,
      landings: 1,
    });
  });

  test('resumes its recording', async () => {
    const { recorder, userDatabase } = await openVersion1Storage();

    expect(await recorder.resume()).toMatchObject({ id: 'recording' });
    expect(await createRecordingRepository(userDatabase).getPoints('recording')).toHaveLength(2);
  });

  test('keeps its settings', async () => {
    const { preferences } = await openVersion1Storage();

    expect(createSettingsStore(preferences, 'DE').getState()).toMatchObject({
      theme: 'dark',
      units: { fuel: 'USG' },
    });
  });

  test('keeps its active approach', async () => {
    const { preferences } = await openVersion1Storage();

    expect(createActiveNavStore(preferences).getState().activeNav).toEqual({
      mode: 'approach',
      approach: STUTTGART_25,
    });
  });

  test('keeps its imported airspace', async () => {
    const repository = createAirspaceRepository(await openVersion1Storage());

    expect(await repository.findAtPosition({ lat: 48.7, lon: 9.2 })).toContainEqual(
      expect.objectContaining({ name: 'CTR Test', kind: 'CTR' })
    );
  });

  test('keeps its confirmed threshold', async () => {
    const { userDatabase } = await openVersion1Storage();

    expect(await listConfirmedThresholds(userDatabase, 'EDST')).toMatchObject([
      { runwayEnd: '31', thresholdElevFt: 1155 },
    ]);
  });

  test('keeps its weather report', async () => {
    const { userDatabase } = await openVersion1Storage();

    expect(await listCachedReports(userDatabase, 'EDDS')).toMatchObject([{ kind: 'METAR' }]);
  });
});

test('a health database of version 1 keeps its readings', async () => {
  const databaseFiles = createFakeDatabaseFiles();
  const connection = await databaseFiles.openExcludedFromBackup(HEALTH_DATABASE_NAME);
  await connection.execute(readFixture('health-database-v1.sql'));

  expect(await createHealthRepository(databaseFiles).getReadings('watch-flight')).toMatchObject([
    { measure: 'spo2', value: 96 },
  ]);
});
