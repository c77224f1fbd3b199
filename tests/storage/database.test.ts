import { openNodeSqlite } from '@waymeter/dev/node/nodeSqlite';
import { initializeDatabase } from '@waymeter/mobile/src/storage/database';

function incrementCounter(sql) {
  return sql.execAsync('UPDATE distance_counter SET recorded_distance_m = recorded_distance_m + 1');
}

async function readCounter(database) {
  const row = await database.read((sql) => sql.getFirstAsync('SELECT * FROM distance_counter', []));
  return row.recorded_distance_m;
}

it('rolls back a failed write and keeps one that overlaps it', async () => {
  const database = await initializeDatabase(openNodeSqlite(':memory:'));

  await Promise.allSettled([
    database.write(async (sql) => {
      await incrementCounter(sql);
      throw new Error('failure after a statement');
    }),
    database.write(incrementCounter),
  ]);

  expect(await readCounter(database)).toBe(1);
});

it('keeps the data when it is opened again', async () => {
  const connection = openNodeSqlite(':memory:');
  await (await initializeDatabase(connection)).write(incrementCounter);

  expect(await readCounter(await initializeDatabase(connection))).toBe(1);
});

it('refuses a database of a newer app version', async () => {
  const connection = openNodeSqlite(':memory:');
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(initializeDatabase(connection)).rejects.toThrow('user_version is 999');
});
