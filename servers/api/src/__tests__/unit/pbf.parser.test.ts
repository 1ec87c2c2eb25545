import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readPbfFeatures } from '../../parsers/osm/pbf.parser';
import { createCityDirectory } from '../helpers/city-directory';
import { createMutationArbitrary } from '../helpers/file-mutation';

const EXTRACT = readFileSync(
  new URL('../fixtures/places/extract.osm.pbf', import.meta.url),
);

async function readPointsById(content) {
  const filePath = createCityDirectory().writeFile('extract.osm.pbf', content);
  const pointsById = {};
  for await (const { id, point } of readPbfFeatures(filePath)) {
    pointsById[id] = point;
  }
  return pointsById;
}

describe('readPbfFeatures', () => {
  test.each([
    ['a node', 'node/1', { lat: 48.2, lng: 16.37 }],
    ['a way', 'way/1', { lat: 48.211, lng: 16.381 }],
    ['a multipolygon', 'relation/1', { lat: 48.222, lng: 16.392 }],
    [
      'the remaining part of a clipped way',
      'way/4',
      { lat: 48.21, lng: 16.381 },
    ],
  ])('locates %s', async (_, id, point) => {
    expect((await readPointsById(EXTRACT))[id]).toEqual(point);
  });

  test('gives no point for a way whose nodes are all outside the extract', async () => {
    expect((await readPointsById(EXTRACT))['way/5']).toBeNull();
  });

  test('yields only places and neighbourhoods', async () => {
    expect(Object.keys(await readPointsById(EXTRACT))).toEqual([
      'node/1',
      'node/8',
      'way/1',
      'way/4',
      'way/5',
      'relation/1',
    ]);
  });

  test.each([
    ['a truncated file', EXTRACT.subarray(0, -10), 'truncated or corrupt'],
    [
      'a corrupt block',
      Buffer.from(EXTRACT).fill(0, 150, 170),
      'truncated or corrupt',
    ],
    [
      'an HTML page',
      '<!doctype html><title>Not found</title>',
      'not in the .osm.pbf format',
    ],
  ])('rejects %s', async (_, content, message) => {
    await expect(readPointsById(content)).rejects.toThrow(message);
  });

  test('reads or deliberately rejects any mutated file', async () => {
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(EXTRACT), async mutatedFile => {
        await readPointsById(mutatedFile).catch(error =>
          expect(error.message).toContain('.osm.pbf'),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
