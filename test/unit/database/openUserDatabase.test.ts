import { copyFileSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';

import type { DatabaseFiles } from '@/services/database/DatabaseFiles';
import { getSchemaVersion } from '@/services/database/migrations';
import {
  openUserDatabase,
  setAsideUserDatabase,
  USER_DATABASE_NAME,
} from '@/services/database/openUserDatabase';
import type { SqlDatabase } from '@/services/database/SqlDatabase';
import { createDiskDatabaseFiles } from '@/test/fakes/createDiskDatabaseFiles';

const PAGE_SIZE = 4096;
const NOTE_COUNT = 500;
const VERSION_1 = [
  `CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT);
   WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < ${NOTE_COUNT})
   INSERT INTO notes SELECT id, hex(zeroblob(100)) FROM ids`,
];
const VERSION_2 = [...VERSION_1, 'INSERT INTO notes (text) SELECT text FROM notes'];

async function createVersion1Files() {
  const files = createDiskDatabaseFiles();
  await (await openUserDatabase(files, VERSION_1)).close();
  return { ...files, filePath: files.getPath(USER_DATABASE_NAME) };
}

async function countNotes(database: SqlDatabase) {
  return (await database.getAll('SELECT text FROM notes')).length;
}

/** Returns the files as a process that dies now would leave them. */
async function copyFiles(
  source: ReturnType<typeof createDiskDatabaseFiles>,
  destination = createDiskDatabaseFiles()
) {
  for (const name of await source.listFileNames()) {
    copyFileSync(source.getPath(name), destination.getPath(name));
  }
  return destination;
}

function overwritePage(filePath: string, pageIndex: number) {
  const start = pageIndex * PAGE_SIZE;
  writeFileSync(filePath, readFileSync(filePath).fill(0xff, start, start + PAGE_SIZE));
}

/** Runs `prepareSql` on each connection before the app uses it. */
function prepareConnections(files: DatabaseFiles, prepareSql: string): DatabaseFiles {
  return {
    ...files,
    async open(fileName) {
      const connection = await files.open(fileName);
      await connection.execute(prepareSql);
      return connection;
    },
  };
}

describe('migration', () => {
  test('only the missing steps run', async () => {
    const database = await openUserDatabase(await createVersion1Files(), VERSION_2);
    expect(await getSchemaVersion(database)).toBe(2);
    expect(await countNotes(database)).toBe(2 * NOTE_COUNT);
  });

  test('after a crash before the commit, the step takes effect exactly once', async () => {
    // The small cache makes SQLite write the uncommitted pages to disk.
    const files = await createVersion1Files();
    const connection = await prepareConnections(files, 'PRAGMA cache_size = 1').open(
      USER_DATABASE_NAME
    );
    const filesAtCrash = createDiskDatabaseFiles();
    async function execute(sql: string) {
      if (sql !== 'COMMIT') return connection.execute(sql);
      await copyFiles(files, filesAtCrash);
      throw new Error('crash');
    }
    const crashingFiles = { ...files, open: async () => ({ ...connection, execute }) };
    await expect(openUserDatabase(crashingFiles, VERSION_2)).rejects.toThrow('crash');
    expect(readFileSync(filesAtCrash.getPath('user.db-wal')).length).toBeGreaterThan(PAGE_SIZE);

    expect(await countNotes(await openUserDatabase(filesAtCrash, VERSION_2))).toBe(2 * NOTE_COUNT);
  });

  test('after a crash before any statement, each step takes effect exactly once', async () => {
    const files = createDiskDatabaseFiles();
    const connection = await files.open(USER_DATABASE_NAME);
    const snapshots: DatabaseFiles[] = [];
    async function execute(sql: string) {
      snapshots.push(await copyFiles(files));
      return connection.execute(sql);
    }
    await openUserDatabase({ ...files, open: async () => ({ ...connection, execute }) }, VERSION_2);

    expect(snapshots.length).toBeGreaterThan(5);
    for (const snapshot of snapshots) {
      expect(await countNotes(await openUserDatabase(snapshot, VERSION_2))).toBe(2 * NOTE_COUNT);
    }
  });

  test('a full disk postpones the step and loses nothing', async () => {
    const files = await createVersion1Files();
    const fullDisk = prepareConnections(files, 'PRAGMA max_page_count = 1');
    await expect(openUserDatabase(fullDisk, VERSION_2)).rejects.toThrow('disk is full');

    expect(await countNotes(await openUserDatabase(files, VERSION_2))).toBe(2 * NOTE_COUNT);
  });

  test('a database from a newer version is refused untouched', async () => {
    const files = await createVersion1Files();
    await (await openUserDatabase(files, VERSION_2)).close();
    const bytes = readFileSync(files.filePath);

    await expect(openUserDatabase(files, VERSION_1)).rejects.toMatchObject({
      code: 'newerVersion',
    });
    expect(readFileSync(files.filePath).equals(bytes)).toBe(true);
  });
});

test('a transaction that fills the disk is rolled back, and the database stays usable', async () => {
  const database = await openUserDatabase(await createVersion1Files(), VERSION_1);
  await database.execute('PRAGMA max_page_count = 1');

  const saving = database.runTransaction(async (transaction) => {
    await transaction.run('DELETE FROM notes WHERE id = 1');
    await transaction.run('INSERT INTO notes (text) VALUES (zeroblob(100000))');
  });

  await expect(saving).rejects.toThrow('disk is full');
  expect(await database.runTransaction(() => Promise.resolve('committed'))).toBe('committed');
  expect(await countNotes(database)).toBe(NOTE_COUNT);
});

describe('damage', () => {
  test.each([
    ['an overwritten header', (filePath: string) => overwritePage(filePath, 0)],
    ['an overwritten table root', (filePath: string) => overwritePage(filePath, 1)],
    ['a truncated file', (filePath: string) => truncateSync(filePath, 5 * PAGE_SIZE)],
  ])('%s is reported at launch', async (_, damageFile) => {
    const files = await createVersion1Files();
    damageFile(files.filePath);
    await expect(openUserDatabase(files, VERSION_1)).rejects.toMatchObject({ code: 'damaged' });
  });

  test('damage deep in a table is reported at the launch after a query meets it', async () => {
    const files = await createVersion1Files();
    overwritePage(files.filePath, 15);
    const database = await openUserDatabase(files, VERSION_1);
    await expect(countNotes(database)).rejects.toThrow('malformed');
    await database.close();

    await expect(openUserDatabase(files, VERSION_1)).rejects.toMatchObject({ code: 'damaged' });
  });

  test('an ordinary query error does not request a full check', async () => {
    const files = await createVersion1Files();
    const database = await openUserDatabase(files, VERSION_1);
    await expect(database.getAll("SELECT json('{')")).rejects.toThrow('malformed JSON');
    await database.close();
    expect(await files.listFileNames()).toEqual([USER_DATABASE_NAME]);
  });
});

describe('setting aside', () => {
  test('the damaged file is kept, and the app starts with a new database', async () => {
    const files = await createVersion1Files();
    overwritePage(files.filePath, 0);
    const damagedBytes = readFileSync(files.filePath);
    await expect(openUserDatabase(files)).rejects.toMatchObject({ code: 'damaged' });

    const fileName = await setAsideUserDatabase(files);
    await (await openUserDatabase(files)).close();

    expect(readFileSync(files.getPath(fileName)).equals(damagedBytes)).toBe(true);
    expect(await files.listFileNames()).toEqual([fileName, USER_DATABASE_NAME]);
  });

  test('the write-ahead log stays with its database', async () => {
    const files = await createVersion1Files();
    writeFileSync(files.getPath('user.db-wal'), 'log');
    await setAsideUserDatabase(files);
    expect(await files.listFileNames()).toEqual(['user-damaged-1.db', 'user-damaged-1.db-wal']);
  });

  test('after a crash between two renames, the next attempt keeps both files together', async () => {
    const files = await createVersion1Files();
    writeFileSync(files.getPath('user.db-wal'), 'log');
    const rename = jest.fn().mockImplementationOnce(files.rename);
    rename.mockRejectedValue(new Error('The process died'));
    await expect(setAsideUserDatabase({ ...files, rename })).rejects.toThrow();

    await setAsideUserDatabase(files);

    expect(await files.listFileNames()).toEqual(['user-damaged-1.db', 'user-damaged-1.db-wal']);
  });

  test('a second damaged database does not replace the first', async () => {
    const files = await createVersion1Files();
    await setAsideUserDatabase(files);
    writeFileSync(files.filePath, 'damaged again');
    await setAsideUserDatabase(files);
    expect(await files.listFileNames()).toEqual(['user-damaged-1.db', 'user-damaged-2.db']);
  });
});
