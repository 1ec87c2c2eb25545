import { createTemporaryDatabase } from '@cityvane/dev/database/database-server';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDatabase } from '../../db/database';

async function deleteAllRows(database) {
  const { rows } = await database.query(
    `SELECT string_agg(quote_ident(tablename), ', ') AS table_names
     FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  await database.query(`TRUNCATE ${rows[0].table_names}`);
}

/** Creates a migrated database for the test file. Each test starts with it empty, unless `keepsRows`. */
export async function setUpDatabase({ keepsRows = false } = {}) {
  const temporaryDatabase = await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  const database = createDatabase(temporaryDatabase.url);
  if (!keepsRows) {
    beforeEach(() => deleteAllRows(database));
  }
  afterAll(async () => {
    await database.end();
    await temporaryDatabase.drop();
  });
  return { database, databaseUrl: temporaryDatabase.url };
}

/** Inserts `row`, whose keys are column names, and returns the stored row. */
export async function insertRow(database, tableName, row) {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map((_, index) => `$${index + 1}`);
  const { rows } = await database.query(
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) RETURNING *`,
    Object.values(row),
  );
  return rows[0];
}
