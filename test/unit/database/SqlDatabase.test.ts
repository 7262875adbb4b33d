import { openNodeConnection } from '@/scripts/sqlite/openNodeConnection';
import { createSqlDatabase } from '@/services/database/SqlDatabase';

test('a write made during a failing transaction is not rolled back with it', async () => {
  const database = createSqlDatabase(openNodeConnection(':memory:'));
  await database.execute('CREATE TABLE notes (text TEXT)');

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run("INSERT INTO notes VALUES ('inside')");
      throw new Error('failure');
    }),
    database.run("INSERT INTO notes VALUES ('outside')"),
  ]);

  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'outside' }]);
});
