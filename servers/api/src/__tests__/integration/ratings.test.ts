import { expect, test } from 'vitest';
import { getPlaceRating } from '../helpers/account-queries';
import { putRating } from '../helpers/account-requests';
import {
  insertCity,
  insertPlace,
  insertPremiumUser,
} from '../helpers/row-builders';
import { createTestApp } from '../helpers/test-app';
import { setUpDatabase } from '../helpers/test-database';

const PLACE_ID = 'node/1';
const { database } = await setUpDatabase();

/** Submits `ratings` concurrently, each as another user. */
async function setUpRatings(ratings) {
  const app = await createTestApp({ database });
  await insertCity(database);
  await insertPlace(database, { id: PLACE_ID });
  const users = await Promise.all(
    ratings.map(() => insertPremiumUser(database)),
  );
  const responses = await Promise.all(
    ratings.map((rating, index) =>
      putRating(app, users[index], PLACE_ID, rating),
    ),
  );
  return { app, users, responses };
}

test.each([
  [[10, 9], null],
  [[10, 9, 9], 9.3],
  [[0, 0, 0], 0],
  [[0, 10, 1, 9, 2, 8, 3, 10], 5.4],
])(
  'the concurrent ratings %j give the place the rating %s',
  async (ratings, expectedRating) => {
    await setUpRatings(ratings);

    expect(await getPlaceRating(database, PLACE_ID)).toBe(expectedRating);
  },
);

test("a user's new rating replaces the previous one", async () => {
  const { app, users } = await setUpRatings([3, 6, 6]);

  await putRating(app, users[0], PLACE_ID, 9);

  expect(await getPlaceRating(database, PLACE_ID)).toBe(7);
});

test('removing one of three ratings leaves the place unrated', async () => {
  const { app, users } = await setUpRatings([6, 6, 6]);

  await app.inject({
    method: 'DELETE',
    url: '/me/ratings/node%2F1',
    headers: users[0].headers,
  });

  expect(await getPlaceRating(database, PLACE_ID)).toBeNull();
});

test.each([-1, 11, 7.5, '7'])('the rating %j gets 400', async rating => {
  const { responses } = await setUpRatings([rating]);

  expect(responses[0].statusCode).toBe(400);
});

test('rating an unknown place gets 404', async () => {
  const { app, users } = await setUpRatings([5]);

  const response = await putRating(app, users[0], 'node/404', 5);

  expect(response.statusCode).toBe(404);
});
