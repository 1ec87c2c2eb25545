import type { Static, TSchema } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';
import { attempt } from 'es-toolkit';
import { createInvalidParameterError } from './api-error';

/** Encodes the sort key of a page's last row. */
export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<Schema extends TSchema>(
  sortKeySchema: Schema,
  cursor: string,
): Static<Schema> {
  const [, sortKey] = attempt((): unknown =>
    JSON.parse(Buffer.from(cursor, 'base64url').toString()),
  );
  if (!Value.Check(sortKeySchema, sortKey)) {
    throw createInvalidParameterError(
      'cursor',
      'must be the nextCursor of the previous page',
    );
  }
  return sortKey;
}
