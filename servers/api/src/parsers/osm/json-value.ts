import { isPlainObject } from 'es-toolkit';

export type JsonObject = Record<string, unknown>;

/** A value of another type reads as empty, so that one malformed record cannot fail its file. */
export function toObject(value: unknown): JsonObject {
  return isPlainObject(value) ? value : {};
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}
