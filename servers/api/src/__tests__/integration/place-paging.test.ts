import { getDistanceM } from '@cityvane/shared';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertPlaceWithHours } from '../helpers/place-helpers';
import {
  insertCity,
  insertPremiumUser,
  VIENNA_CENTER,
} from '../helpers/row-builders';
import { createTestApp } from '../helpers/test-app';
import { setUpDatabase } from '../helpers/test-database';

const SEED = 1;
const OPEN_HOURS = '08:00-18:00';

const { database } = await setUpDatabase();

/** Generates points within about 5 km of `center`. */
function createPointArbitrary(center) {
  const offsetArbitrary = fc
    .noBias(fc.integer({ min: -40_000, max: 40_000 }))
    .map(value => value / 1e6);
  return fc
    .tuple(offsetArbitrary, offsetArbitrary)
    .map(([latOffset, lngOffset]) => ({
      lat: center.lat + latOffset,
      lng: ((center.lng + lngOffset + 540) % 360) - 180,
    }));
}

/** Half of the places share two points, so that runs of equal sort keys span pages. */
function generatePlaces(center) {
  const pointArbitrary = createPointArbitrary(center);
  const sharedPoints = fc.sample(pointArbitrary, { seed: SEED, numRuns: 2 });
  const placeArbitrary = fc.record({
    point: fc.oneof(pointArbitrary, fc.constantFrom(...sharedPoints)),
    idPrefix: fc.constantFrom('node/', 'Node/', 'way/'),
    rating: fc.constantFrom(null, null, 0, 7.5, 7.6, 10),
    category_ids: fc.subarray(['cafe', 'bar', 'park'], { minLength: 1 }),
    wheelchair: fc.constantFrom('yes', 'yes', 'limited', null),
    diet: fc.constantFrom('vegan', 'vegetarian', null),
    openingHours: fc.constantFrom(
      OPEN_HOURS,
      OPEN_HOURS,
      '18:00-23:00',
      'unparseable',
    ),
  });
  return fc
    .sample(fc.noBias(placeArbitrary), { seed: SEED, numRuns: 300 })
    .map(({ point, idPrefix, ...place }, index) => ({
      id: idPrefix + index,
      ...point,
      ...place,
    }));
}

function createQueryArbitrary(center, sort) {
  const filterArbitrary = fc.record(
    {
      radiusM: fc.constantFrom(2000, 4000, 25_000),
      category: fc.constantFrom('cafe', 'bar'),
      openNow: fc.boolean(),
      wheelchair: fc.boolean(),
      diet: fc.constantFrom('vegan', 'vegetarian'),
    },
    { requiredKeys: ['radiusM'] },
  );
  return fc
    .tuple(createPointArbitrary(center), filterArbitrary)
    .map(([point, filter]) => ({ ...point, ...filter, sort }));
}

function searchByBruteForce(places, query) {
  const matches = places.filter(
    place =>
      getDistanceM(query, place) <= query.radiusM &&
      (!query.category || place.category_ids.includes(query.category)) &&
      (!query.openNow || place.openingHours === OPEN_HOURS) &&
      (!query.wheelchair || place.wheelchair === 'yes') &&
      (!query.diet || [query.diet, 'vegan'].includes(place.diet)),
  );
  return sortBy(matches, [
    place => (query.sort === 'rating' ? -(place.rating ?? -1) : 0),
    place => getDistanceM(query, place),
    'id',
  ]).map(place => place.id);
}

async function readAllPages(app, headers, query) {
  const response = await app.inject({ url: '/places', query, headers });
  const { data, nextCursor } = response.json();
  const laterIds = nextCursor
    ? await readAllPages(app, headers, { ...query, cursor: nextCursor })
    : [];
  return [...data.map(place => place.id), ...laterIds];
}

test.each([
  ['distance', 'in Vienna', VIENNA_CENTER],
  ['rating', 'in Vienna', VIENNA_CENTER],
  ['distance', 'across the antimeridian', { lat: -16.8, lng: 180 }],
  ['rating', 'across the antimeridian', { lat: -16.8, lng: 180 }],
])(
  'paging by %s %s equals a brute-force search',
  async (sort, _area, center) => {
    await insertCity(database);
    const places = generatePlaces(center);
    for (const { openingHours, ...columns } of places) {
      await insertPlaceWithHours(database, openingHours, columns);
    }
    const { headers } = await insertPremiumUser(database);
    const app = await createTestApp({ database });

    await fc.assert(
      fc.asyncProperty(createQueryArbitrary(center, sort), async query => {
        expect(await readAllPages(app, headers, query)).toEqual(
          searchByBruteForce(places, query),
        );
      }),
      { seed: SEED, numRuns: 60 },
    );
  },
);
