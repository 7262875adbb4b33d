import { MS_PER_DAY, MS_PER_MINUTE } from '@/constants/time';
import { createFakeHealthSource } from '@/dev/fakes/createFakeHealthSource';
import { readSharedText } from '@/dev/fakes/readSharedText';
import { createBackupWriter } from '@/services/backup/BackupWriter';
import { createArchiveFile, createCsvFile } from '@/services/backup/exportLogbook';
import { createFlightHealth } from '@/services/health/FlightHealth';
import { createHealthRepository } from '@/services/health/HealthRepository';

import { createTestFlight, createTestPoints } from '../../support/createTestFlight';
import { createTestReading } from '../../support/createTestReading';
import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

const FLIGHT = createTestFlight();
const MARGIN_MS = 10 * MS_PER_MINUTE;
const OXYGEN = createTestReading();
const HEART_RATE = createTestReading({ measure: 'heartRate', t: OXYGEN.t + 1000, value: 88 });

async function setUp(readings = [OXYGEN]) {
  const storage = await openTestStorage();
  const source = createFakeHealthSource();
  source.setState({ access: 'granted', readings });
  const repository = createHealthRepository(storage.databaseFiles);
  const flightHealth = createFlightHealth({ ...storage, source, repository });
  await storage.logbook.putFlight(FLIGHT, createTestPoints(10));
  const refresh = async () =>
    flightHealth.refreshReadings((await storage.logbook.getFlight(FLIGHT.id))!);
  return { ...storage, source, repository, flightHealth, refresh };
}

describe('refreshReadings', () => {
  it('attaches readings from 10 minutes before takeoff to 10 minutes after landing', async () => {
    const from = FLIGHT.takeoffAt! - MARGIN_MS;
    const to = FLIGHT.landingAt! + MARGIN_MS;
    const { refresh } = await setUp(
      [from - 1, from, to, to + 1].map((t) => createTestReading({ t }))
    );
    expect((await refresh()).readings.map(({ t }) => t)).toEqual([from, to]);
  });

  it('uses the block times of a flight without takeoff and landing times', async () => {
    const reading = createTestReading({ t: FLIGHT.blockOff! - MARGIN_MS });
    const { logbook, refresh } = await setUp([reading]);
    await logbook.updateFlight(FLIGHT.id, { takeoffAt: null, landingAt: null });
    expect((await refresh()).readings).toEqual([reading]);
  });

  it('adds readings that sync late, without duplicates', async () => {
    const { source, refresh } = await setUp();
    await refresh();
    const lateReading = createTestReading({ t: OXYGEN.t + 1000 });
    source.setState({ readings: [OXYGEN, lateReading] });
    expect((await refresh()).readings).toEqual([OXYGEN, lateReading]);
  });

  it('counts a reading that a second app copied once', async () => {
    const { refresh } = await setUp([OXYGEN, { ...OXYGEN, sourceApp: 'Sync App' }]);
    expect((await refresh()).readings).toHaveLength(1);
  });

  it('keeps readings that the hub no longer supplies', async () => {
    const { source, refresh } = await setUp();
    await refresh();
    source.setState({ readings: [] });
    expect((await refresh()).readings).toEqual([OXYGEN]);
  });

  it('does not overwrite stored readings that it failed to read', async () => {
    const { source, repository, refresh } = await setUp();
    await refresh();
    source.setState({ readings: [] });
    jest.spyOn(repository, 'getReadings').mockRejectedValueOnce(new Error('database is locked'));
    await refresh();
    expect(await repository.getReadings(FLIGHT.id)).toEqual([OXYGEN]);
  });

  it('returns the other kinds when one fails', async () => {
    const { source, refresh } = await setUp([OXYGEN, HEART_RATE]);
    source.setState({ failingKinds: ['spo2'] });
    expect(await refresh()).toEqual({ readings: [HEART_RATE], failedKinds: ['spo2'] });
  });

  it('reports every kind as failed when the access is unknown', async () => {
    const { source, refresh } = await setUp();
    jest.spyOn(source, 'getAccess').mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
    expect((await refresh()).failedKinds).toHaveLength(4);
  });

  it('does not read without access', async () => {
    const { source, refresh } = await setUp();
    source.setState({ access: 'notGranted' });
    expect(await refresh()).toEqual({ readings: [], failedKinds: [] });
  });

  it('removes stored readings that an edit leaves outside the window', async () => {
    const { logbook, source, repository, refresh } = await setUp();
    await refresh();
    source.setState({ access: 'notGranted' });
    await logbook.updateFlight(FLIGHT.id, { takeoffAt: OXYGEN.t + MARGIN_MS + 1 });
    await refresh();
    expect(await repository.getReadings(FLIGHT.id)).toEqual([]);
  });

  it('returns the readings when the health database cannot be opened', async () => {
    const { databaseFiles, refresh } = await setUp();
    jest.spyOn(databaseFiles, 'openExcludedFromBackup').mockRejectedValue(new Error('disk full'));
    expect((await refresh()).readings).toEqual([OXYGEN]);
  });

  it('stores nothing for a flight that is deleted while the hub is read', async () => {
    const { logbook, source, repository, refresh } = await setUp();
    jest.spyOn(source, 'read').mockImplementationOnce(async () => {
      await logbook.deleteFlight(FLIGHT.id);
      return [OXYGEN];
    });
    await refresh();
    expect(await repository.getFlightIds()).toEqual([]);
  });
});

describe('applyLogbookChange', () => {
  it('attaches readings to a new flight', async () => {
    const { flightHealth, repository } = await setUp();
    await flightHealth.applyLogbookChange({ kind: 'saved', flightIds: [FLIGHT.id] });
    expect(await repository.getReadings(FLIGHT.id)).toEqual([OXYGEN]);
  });

  it('does not read the hub for an old flight', async () => {
    const { clock, flightHealth, repository } = await setUp();
    clock.setTime(TEST_TIME + 3 * MS_PER_DAY);
    await flightHealth.applyLogbookChange({ kind: 'saved', flightIds: [FLIGHT.id] });
    expect(await repository.getFlightIds()).toEqual([]);
  });

  it('deletes the readings of the deleted flight only', async () => {
    const { logbook, flightHealth, repository, refresh } = await setUp();
    await refresh();
    await logbook.putFlight(createTestFlight({ id: 'other' }), []);
    await repository.replaceReadings('other', [OXYGEN]);
    await logbook.deleteFlight(FLIGHT.id);
    await flightHealth.applyLogbookChange({ kind: 'deleted', flightIds: [FLIGHT.id] });
    expect(await repository.getFlightIds()).toEqual(['other']);
  });
});

it('puts no reading in a backup, the archive or the CSV file', async () => {
  const { userDatabase: database, logbook, files, refresh } = await setUp();
  await refresh();
  const directory = files.backupDirectory;
  await createBackupWriter({ database, logbook, directory }).writePendingBackups();
  const texts = [
    ...files.backupFiles.values(),
    await readSharedText(createArchiveFile(database, TEST_TIME)),
    (await createCsvFile(database, TEST_TIME)).text,
  ];
  expect(texts.filter((text) => text.includes('EDDS'))).toHaveLength(3);
  expect(texts.join('\n')).not.toMatch(/spo2|Test Watch/);
});
