import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import expected from '../fixtures/places/places.expected.json';
import { createCityDirectory, toEntries } from '../helpers/city-directory';
import { sendGetRequest } from '../helpers/place-helpers';
import { setUpDatabase } from '../helpers/test-database';

const { database } = await setUpDatabase();

const SOURCE_PATH = fileURLToPath(
  new URL('../fixtures/places/places.overpass.json', import.meta.url),
);

test.each([
  [{}, expected.namesByDistance],
  [{ openNow: true }, expected.namesOpenNow],
  [{ category: 'bakery' }, expected.namesInBakery],
  [{ category: 'cafe' }, expected.namesInCafe],
  [{ diet: 'vegetarian' }, expected.namesVegetarian],
])(
  'lists the imported tagging cases for the filter %j',
  async (filter, names) => {
    const { point, timezone, countryCode, radiusM } = expected;
    await createCityDirectory(database).syncSources({
      center: point,
      timezone,
      countryCode,
      places: toEntries(SOURCE_PATH),
    });

    const response = await sendGetRequest(database, '/places', {
      ...point,
      radiusM,
      ...filter,
    });

    expect(response.json().data.map(place => place.name)).toEqual(names);
  },
);
