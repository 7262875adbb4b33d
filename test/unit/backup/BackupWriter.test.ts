import { runWithoutPause } from '@/aviation/steps';
import { readFlightBackup } from '@/services/backup/backupFormat';
import { restoreFromBackupDirectory } from '@/services/backup/importBackups';

import { openStorageWithWriter } from '../../support/backups';
import { createTestFlight, createTestPoints } from '../../support/createTestFlight';

async function openWithBackedUpFlight(id = 'a') {
  const storage = await openStorageWithWriter();
  await storage.logbook.putFlight(createTestFlight({ id, notes: 'Original' }), createTestPoints(5));
  await storage.writer.writePendingBackups();
  const getBackedUpNotes = () =>
    [...storage.files.backupFiles.values()].map(
      (text) => runWithoutPause(readFlightBackup(text)).record.notes
    );
  return { ...storage, getBackedUpNotes };
}

test('writes a saved flight with its track', async () => {
  const { files } = await openWithBackedUpFlight();

  expect(
    runWithoutPause(readFlightBackup(files.backupFiles.get('2027-01-09_a_0-1.json')!)).points
  ).toEqual(createTestPoints(5));
});

test.each(['a', '../watch/7_b:c.json'])(
  'replaces the backup of the flight %j after a change',
  async (id) => {
    const { logbook, writer, getBackedUpNotes } = await openWithBackedUpFlight(id);

    await logbook.updateFlight(id, { notes: 'Changed' });
    await writer.writePendingBackups();

    expect(getBackedUpNotes()).toEqual(['Changed']);
  }
);

test('removes only the backup of a deleted flight', async () => {
  const { logbook, writer, files } = await openWithBackedUpFlight();
  files.backupFiles.set('holiday.json', '{}').set('2027-01-09_a-2_0-1.json', '{}');

  await logbook.deleteFlight('a');
  await writer.writePendingBackups();

  expect([...files.backupFiles.keys()]).toEqual(['holiday.json', '2027-01-09_a-2_0-1.json']);
});

test('keeps a change pending that is made while the backup is written', async () => {
  const { logbook, writer, directory, getBackedUpNotes } = await openWithBackedUpFlight();
  const { createFile } = directory;
  jest.spyOn(directory, 'createFile').mockImplementationOnce(async (name, text) => {
    await logbook.updateFlight('a', { notes: 'Second' });
    await createFile(name, text);
  });
  await logbook.updateFlight('a', { notes: 'First' });

  await writer.writePendingBackups();
  await writer.writePendingBackups();

  expect(getBackedUpNotes()).toEqual(['Second']);
});

describe.each(['diskFull', 'revoked'] as const)('with the fault %s', (fault) => {
  async function failBackup() {
    const storage = await openWithBackedUpFlight();
    storage.directory.setFault(fault);
    await storage.logbook.updateFlight('a', { notes: 'Changed' });
    await storage.writer.writePendingBackups();
    storage.directory.setFault(null);
    return storage;
  }

  test('reports the failure', async () => {
    const { writer } = await failBackup();

    expect(writer.getStatus()).toMatchObject({ hasFailed: true, pendingCount: 1 });
  });

  test('leaves the previous backup restorable', async () => {
    const { directory } = await failBackup();
    const { logbook } = await openStorageWithWriter();

    await restoreFromBackupDirectory(logbook, directory);

    expect(await logbook.getFlight('a')).toMatchObject({ notes: 'Original' });
  });

  test('succeeds on the next attempt', async () => {
    const { writer, getBackedUpNotes } = await failBackup();

    await writer.writePendingBackups();

    expect(getBackedUpNotes()).toEqual(['Changed']);
    expect(writer.getStatus()).toMatchObject({ hasFailed: false, pendingCount: 0 });
  });
});

describe('when the file of one flight cannot be written', () => {
  async function failFirstBackup() {
    const storage = await openStorageWithWriter();
    for (const id of ['a', 'b']) await storage.logbook.putFlight(createTestFlight({ id }), []);
    jest.spyOn(storage.directory, 'createFile').mockRejectedValueOnce(new Error('I/O error'));
    await storage.writer.writePendingBackups();
    return storage;
  }

  test('writes the flights queued after it', async () => {
    const { files } = await failFirstBackup();

    expect([...files.backupFiles.keys()]).toEqual(['2027-01-09_b_0-1.json']);
  });

  test('still reports the failure', async () => {
    const { writer } = await failFirstBackup();

    expect(writer.getStatus()).toMatchObject({ hasFailed: true, pendingCount: 1 });
  });
});

test('writes a missing backup again with the next change to any flight', async () => {
  const { logbook, writer, files, getBackedUpNotes } = await openWithBackedUpFlight();
  files.backupFiles.clear();

  await logbook.putFlight(createTestFlight({ id: 'b', notes: 'Other' }), []);
  await writer.writePendingBackups();

  expect(getBackedUpNotes()).toEqual(['Other', 'Original']);
});

test('backs every flight up to a newly chosen directory', async () => {
  const { writer, getBackedUpNotes } = await openWithBackedUpFlight();

  await writer.changeDirectory();

  expect(getBackedUpNotes()).toEqual(['Original']);
});

test('keeps the edits from an earlier installation when the watch sends the flight again', async () => {
  const earlier = await openWithBackedUpFlight();
  await earlier.logbook.updateFlight('a', { notes: 'Edited' });
  await earlier.writer.writePendingBackups();
  const { logbook, writer, directory } = await openStorageWithWriter({ files: earlier.files });
  await logbook.putFlight(createTestFlight({ id: 'a' }), []);
  await writer.writePendingBackups();

  await restoreFromBackupDirectory(logbook, directory);

  expect(await logbook.getFlight('a')).toMatchObject({ notes: 'Edited' });
});
