import { describe, expect, it, vi } from 'vitest';
import {
  createCityDirectory,
  listPlaceIds,
  toEntries,
  toGeoJson,
} from '../helpers/city-directory';
import { startOperator } from '../helpers/operator-process';
import { setUpDatabase } from '../helpers/test-database';
import { runInTransaction } from '../../db/database';

const { database, databaseUrl } = await setUpDatabase();

const OLD_IDS = ['node/1', 'node/2'];
const NEW_IDS = ['node/1', 'node/3'];
const SOURCES = { places: toEntries('a.json') };

/** Returns a city whose database has OLD_IDS and whose source has NEW_IDS. */
async function createOutdatedCity() {
  const city = createCityDirectory(database, {
    'a.json': toGeoJson(...OLD_IDS),
  });
  await city.syncSources(SOURCES);
  city.writeFile('a.json', toGeoJson(...NEW_IDS));
  return city;
}

/** An import reads place_ratings after writing its places, so this lock holds it before its commit. */
function runWhileImportsAreBlocked(operation) {
  return runInTransaction(database, async transaction => {
    await transaction.query('LOCK TABLE place_ratings');
    return operation();
  });
}

function waitForBlockedConnections(connectionCount) {
  return vi.waitUntil(
    async () => {
      const { rowCount } = await database.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount === connectionCount;
    },
    { timeout: 50_000 },
  );
}

describe('a sync in progress', () => {
  it('shows readers the old rows', async () => {
    const city = await createOutdatedCity();

    const { sync, visibleIds } = await runWhileImportsAreBlocked(async () => {
      const sync = city.syncSources(SOURCES);
      await waitForBlockedConnections(1);
      return { sync, visibleIds: await listPlaceIds(database) };
    });
    await sync;

    expect(visibleIds).toEqual(OLD_IDS);
  });

  it('makes a second sync wait, which then finds nothing to do', async () => {
    const city = await createOutdatedCity();

    const syncs = await runWhileImportsAreBlocked(async () => {
      const firstSync = city.syncSources(SOURCES);
      await waitForBlockedConnections(1);
      const secondSync = city.syncSources(SOURCES);
      await waitForBlockedConnections(2);
      return [firstSync, secondSync];
    });

    expect(await Promise.all(syncs)).toMatchObject([
      [{ status: 'imported' }],
      [{ status: 'unchanged' }],
    ]);
    expect(await listPlaceIds(database)).toEqual(NEW_IDS);
  });
});

describe('a sync that is killed midway', () => {
  function killSyncMidway(city) {
    return runWhileImportsAreBlocked(async () => {
      const operator = startOperator(
        ['sync-city', city.writeCityFile(SOURCES)],
        { DATABASE_URL: databaseUrl },
      );
      await waitForBlockedConnections(1);
      operator.child.kill('SIGKILL');
      await operator.completion;
    });
  }

  it('leaves the old rows', async () => {
    await killSyncMidway(await createOutdatedCity());
    expect(await listPlaceIds(database)).toEqual(OLD_IDS);
  });

  it('is completed by the next sync', async () => {
    const city = await createOutdatedCity();
    await killSyncMidway(city);
    await city.syncSources(SOURCES);
    expect(await listPlaceIds(database)).toEqual(NEW_IDS);
  });
});
