import { Type, type Static } from '@sinclair/typebox';
import { MAX_SEARCH_QUERY_LENGTH } from '../constants/limit.constants';
import {
  CoordinatesSchema,
  Nullable,
  RequestText,
  StringEnum,
} from './common.schema';

/** With `lat` and `lng`, nearer results come first among equal matches. */
export const SearchQuerySchema = Type.Object({
  q: RequestText(MAX_SEARCH_QUERY_LENGTH),
  ...Type.Partial(CoordinatesSchema).properties,
});
export type SearchQuery = Static<typeof SearchQuerySchema>;

export const SearchResultSchema = Type.Object({
  label: Type.String(),
  /** Distinguishes equal labels: the address and city of a place, the city of a neighbourhood. */
  description: Nullable(Type.String()),
  kind: StringEnum(['city', 'neighbourhood', 'place']),
  ...CoordinatesSchema.properties,
});
export type SearchResult = Static<typeof SearchResultSchema>;
