import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);

/** Applies pending migrations and returns their names. Concurrent callers wait for each other. */
export async function applyMigrations(database: Pool): Promise<string[]> {
  // Imported here, because every process uses this module but few need the library.
  const { runner } = await import('node-pg-migrate');
  const client = await database.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}

async function listAppliedMigrations(database: Pool): Promise<string[]> {
  const table = await database.query(`SELECT to_regclass('migrations') AS id`);
  if (table.rows[0].id === null) {
    return [];
  }
  const { rows } = await database.query('SELECT name FROM migrations');
  return rows.map(row => row.name);
}

/** Throws unless the database has every migration. A newer schema passes, for rolling upgrades. */
export async function assertMigrationsApplied(database: Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingName = fileNames
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .find(name => !appliedNames.includes(name));
  if (pendingName) {
    throw new Error(
      `The database has pending migrations, starting with ${pendingName}.\n` +
        'Run: npm run operator -- migrate',
    );
  }
}
