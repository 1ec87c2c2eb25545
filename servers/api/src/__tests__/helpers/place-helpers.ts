import { EARTH_RADIUS_M } from '@cityvane/shared';
import { runInTransaction } from '../../db/database';
import { ensureSchedules } from '../../services/schedule.service';
import { insertPlace, VIENNA_CENTER } from './row-builders';
import { createTestApp } from './test-app';
import { createTestClock, TEST_TIME } from './test-clock';

/** Returns the point `distanceM` north of the centre of Vienna. */
export function getPointAtDistance(distanceM) {
  const latitudeOffset = ((distanceM / EARTH_RADIUS_M) * 180) / Math.PI;
  return { lat: VIENNA_CENTER.lat + latitudeOffset, lng: VIENNA_CENTER.lng };
}

/** Inserts a place whose `openingHours` are expanded for the weeks around `now`. */
export function insertPlaceWithHours(
  database,
  openingHours,
  {
    now = TEST_TIME,
    countryCode = 'AT',
    timezone = 'Europe/Vienna',
    ...columns
  } = {},
) {
  return runInTransaction(database, async transaction => {
    const [scheduleId] = await ensureSchedules(
      transaction,
      { countryCode, region: null },
      [{ openingHours, timezone, ...VIENNA_CENTER }],
      new Date(now),
    );
    return insertPlace(transaction, {
      schedule_id: scheduleId,
      timezone,
      ...columns,
    });
  });
}

/** Sends one GET request, as `user` if given, to an app whose clock reads `now`. */
export async function sendGetRequest(
  database,
  path,
  query,
  { user, now } = {},
) {
  const app = await createTestApp({ database, clock: createTestClock(now) });
  return app.inject({ url: path, query, headers: user?.headers });
}
