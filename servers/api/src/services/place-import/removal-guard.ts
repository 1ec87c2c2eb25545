import type { PoolClient } from 'pg';
import { filterListedIds } from '../../db/repositories/place-import.repository';

/** A broken export or a wrong path is likelier than the closure of half of a city. */
export async function assertMostPlacesRemain(
  transaction: PoolClient,
  previousPlaceIds: string[],
): Promise<void> {
  const remainingIds = await filterListedIds(transaction, previousPlaceIds);
  const removedCount = previousPlaceIds.length - remainingIds.length;
  if (removedCount > remainingIds.length) {
    throw new Error(
      `this would remove ${removedCount} of ${previousPlaceIds.length} places, more than half; run sync-city with --force to accept that`,
    );
  }
}
