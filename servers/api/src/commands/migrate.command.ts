import { applyMigrations } from '../db/migrate';
import { runWithDatabase } from './command-runner';

export async function runCommand(): Promise<void> {
  const migrationNames = await runWithDatabase(applyMigrations);
  for (const name of migrationNames) {
    console.log(`Applied ${name}`);
  }
  console.log('The database is up to date.');
}
