import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { runWithoutPause } from '@/aviation/steps';
import { BackupError } from '@/services/backup/BackupError';
import { readFlightBackup, writeFlightBackup } from '@/services/backup/backupFormat';
import { importBackupFiles } from '@/services/backup/importBackups';

import { createPickedFile } from '../../fakes/createFakeFileStore';
import { assertProperty } from '../../support/assertProperty';
import { createTestFlight, createTestPoints } from '../../support/createTestFlight';
import { openTestStorage } from '../../support/openTestStorage';

const BACKUP = { record: createTestFlight({ notes: 'Two\nlines' }), points: createTestPoints(3) };
const TEXT = runWithoutPause(writeFlightBackup(BACKUP));

const replaceFields = (fields: object) => JSON.stringify({ ...JSON.parse(TEXT), ...fields });

function getErrorCode(text: string) {
  try {
    runWithoutPause(readFlightBackup(text));
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.code;
    throw error;
  }
}

test.each(['flight-v1.json', 'logbook-v1.jsonl'])(
  'imports %s, as version 1 wrote it',
  async (name) => {
    const { logbook } = await openTestStorage();
    const text = readFileSync(path.join(__dirname, '../../fixtures/backup', name), 'utf8');

    await importBackupFiles(logbook, [createPickedFile({ name, text })]);

    expect(await logbook.getFlight('fixture-flight')).toMatchObject({
      source: 'watch',
      fromIdent: 'EDST',
      toIdent: 'EDDS',
      takeoffAt: Date.parse('2027-01-09T14:01Z'),
      flightMin: 52,
      registration: 'D-EFLP',
      fuel: { amount: 37.5, unit: 'L', type: '100LL' },
      notes: 'Böig im Endanflug',
      events: [{ kind: 'takeoff' }, { kind: 'fullStop', runwayEndIdent: '25' }],
    });
    expect((await logbook.getTrack('fixture-flight'))[0]).toEqual({
      t: Date.parse('2027-01-09T13:52Z'),
      lat: 48.632,
      lon: 9.431,
      altMsl: 1000,
      groundElev: null,
      speedKt: 90,
      trackDeg: 293,
    });
  }
);

test.each([
  ['as written', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  [
    'indented, with Windows line endings',
    JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n'),
  ],
])('reads a backup %s', (_, text) => {
  expect(runWithoutPause(readFlightBackup(text))).toEqual(BACKUP);
});

test('writes no field that the format does not list', () => {
  const record = { ...BACKUP.record, healthReadings: [{ kind: 'spo2', value: 96 }] };

  expect(runWithoutPause(writeFlightBackup({ ...BACKUP, record }))).toBe(TEXT);
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a GPX file', '<gpx></gpx>', 'notBackup'],
  ['other JSON', '{"type":"FeatureCollection"}', 'notBackup'],
  ['a newer version', replaceFields({ version: 2, flight: 'changed' }), 'newerVersion'],
  ['half a backup', TEXT.slice(0, TEXT.length / 2), 'damaged'],
  [
    'a negative landing count',
    replaceFields({ flight: { ...BACKUP.record, landings: -1 } }),
    'damaged',
  ],
  [
    'a latitude of 91°',
    replaceFields({ trackRows: [[0, 91, 0, null, null, null, null]] }),
    'damaged',
  ],
])('refuses %s', (_, text, expectedCode) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

test('throws only BackupError, whatever part of a backup is replaced', () => {
  assertProperty(
    fc.property(
      fc.nat(TEXT.length),
      fc.nat(20),
      fc.oneof(fc.string(), fc.json()),
      (start, length, insertion) => {
        expect(() =>
          getErrorCode(TEXT.slice(0, start) + insertion + TEXT.slice(start + length))
        ).not.toThrow();
      }
    )
  );
});
