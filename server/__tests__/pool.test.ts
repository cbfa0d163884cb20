import { createDatabase } from '@treadcast/dev/database/databases.ts';
import { applyMigrations } from '../src/db/migrations.ts';
import { connectPool, runInTransaction } from '../src/db/pool.ts';

let database;
beforeAll(async () => {
  database = await createDatabase();
});
afterAll(() => database.drop());

test('a refused login is reported in one line that names DATABASE_URL', async () => {
  const url = new URL(database.url);
  url.username = 'treadcast_unknown_role';
  await expect(connectPool(url.href)).rejects.toThrow(
    /^Cannot connect to PostgreSQL at DATABASE_URL: .+$/,
  );
});

test('a failed transaction changes nothing', async () => {
  await database.pool.query('CREATE TABLE counters (value integer)');
  const transaction = runInTransaction(database.pool, async client => {
    await client.query('INSERT INTO counters VALUES (1)');
    throw new Error('Aborted');
  });
  await expect(transaction).rejects.toThrow('Aborted');
  expect((await database.pool.query('SELECT * FROM counters')).rowCount).toBe(0);
});

test('migrating an up-to-date database applies nothing', async () => {
  expect(await applyMigrations(database.pool)).toEqual([]);
});
