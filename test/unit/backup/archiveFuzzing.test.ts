import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { importBackupFiles } from '@/services/backup/importBackups';
import { getAllFlights } from '@/services/logbook/logbookQueries';
import { createPickedFile } from '@/test/fakes/createFakeFileStore';
import { assertProperty } from '@/test/support/assertProperty';
import { openTestStorage } from '@/test/support/openTestStorage';

const ARCHIVE = readFileSync('test/fixtures/backup/logbook-v1.jsonl', 'utf8').trimEnd();

async function importArchive(text: string) {
  const { logbook, userDatabase } = await openTestStorage();
  const report = await importBackupFiles(logbook, [createPickedFile({ name: 'a.jsonl', text })]);
  return { report, flights: await getAllFlights(userDatabase) };
}

test('a corrupted archive stores exactly the flights that its report counts', async () => {
  const insertion = fc.oneof(fc.string(), fc.json(), fc.constantFrom('\n', '\0', 'e99', '-'));
  await assertProperty(
    fc.asyncProperty(fc.nat(ARCHIVE.length), fc.nat(20), insertion, async (start, length, text) => {
      const { report, flights } = await importArchive(
        ARCHIVE.slice(0, start) + text + ARCHIVE.slice(start + length)
      );
      expect(flights).toHaveLength(report.added);
    }),
    100
  );
});

test('an archive that is cut off anywhere is reported', async () => {
  await assertProperty(
    fc.asyncProperty(fc.nat(ARCHIVE.length - 1), async (length) => {
      const { report } = await importArchive(ARCHIVE.slice(0, length));
      expect(report.failures).toHaveLength(1);
    }),
    50
  );
});
