import fc from 'fast-check';
import { attempt } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { parseCsvTable } from '../../parsers/csv/csv-table.parser';
import { parseDecimal } from '../../parsers/csv/decimal.parser';
import { createMutationArbitrary } from '../helpers/file-mutation';

const COLUMNS = { requiredColumns: ['placeId'], optionalColumns: ['rating'] };

function parseValues(text) {
  return parseCsvTable(text, COLUMNS).rows.map(row => row.values);
}

describe('parseCsvTable', () => {
  test.each([
    ['commas', 'placeId,rating\nnode/1,8\n'],
    ['semicolons', 'placeId;rating\nnode/1;8\n'],
    ['tabs', 'placeId\trating\nnode/1\t8\n'],
    ['a sep= line', 'sep=~\nplaceId~rating\nnode/1~8\n'],
    ['a byte order mark', '\uFEFF"placeId","rating"\r\n"node/1","8"\r\n'],
    ['carriage returns', 'placeId,rating\rnode/1,8\r'],
    ['another header spelling', ' Place ID , RATING \nnode/1 , 8\n'],
    ['a title row', '"Our, best" places;;\n;;\nplaceId;rating\nnode/1;8\n'],
    ['empty rows', '\nplaceId,rating\n\n,\nnode/1,8\n , \n'],
    ['reordered and unknown columns', 'rating,note,placeId\n8,x,node/1\n'],
    ['trailing delimiters', 'placeId,rating\nnode/1,8,,\n'],
  ])('reads a table with %s', (_, text) => {
    expect(parseValues(text)).toEqual([{ placeId: 'node/1', rating: '8' }]);
  });

  test('keeps an empty cell between two tabs', () => {
    expect(parseValues('placeId\tnote\trating\nnode/1\t\t8\n')).toEqual([
      { placeId: 'node/1', rating: '8' },
    ]);
  });

  test('gives an absent optional column an empty value', () => {
    expect(parseValues('placeId\nnode/1')).toEqual([
      { placeId: 'node/1', rating: '' },
    ]);
  });

  test('names the unknown columns as the file spells them', () => {
    const table = parseCsvTable('Place ID,Ratings,,My note\n', COLUMNS);
    expect(table.ignoredColumns).toEqual(['Ratings', 'My note']);
  });

  test('numbers each row by its first line in the file', () => {
    const { rows } = parseCsvTable(
      'Title\nplaceId,note\r\na,"x\r\ny"\r\n\r\nb,\r\n',
      COLUMNS,
    );
    expect(rows.map(row => row.lineNumber)).toEqual([3, 6]);
  });

  test('skips a row that has more cells than the header', () => {
    expect(parseCsvTable('placeId,rating\nnode/1,8,5\n', COLUMNS)).toEqual({
      rows: [],
      ignoredColumns: [],
      skippedRecords: [
        { reason: expect.stringContaining('more cells'), label: 'line 2' },
      ],
    });
  });

  test.each([
    ['a missing column', 'id,rating\nnode/1,8', 'lacks the column placeId'],
    [
      'a repeated column',
      'placeId,rating,Rating\n',
      'repeats the column rating',
    ],
    ['an unclosed quote', 'placeId,rating\n"node/1,8\n', 'Quote Not Closed'],
    ['a truncated last row', 'placeId,rating\na,8\nb', 'truncated: line 3'],
  ])('names %s', (_, text, message) => {
    expect(() => parseValues(text)).toThrow(message);
  });

  test('reads or deliberately rejects any mutated file', () => {
    const file = Buffer.from('Title\nplaceId;rating\n"node/1";8,5\nnode/2;\n');
    fc.assert(
      fc.property(createMutationArbitrary(file), mutatedFile => {
        const [error] = attempt(() => parseValues(mutatedFile.toString()));
        expect(error).not.toBeInstanceOf(TypeError);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('parseDecimal', () => {
  test.each([
    ['8.5', 8.5],
    ['8,5', 8.5],
    [' −79,38 ', -79.38],
    ['.5', 0.5],
    ['８．５', 8.5],
    ['8.50E+00', 8.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', 'n/a', '0x10', '1,2,3', '8/10', 'Infinity', '1e999'])(
    'returns null for %j',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});
