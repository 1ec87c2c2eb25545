/** Collapses white space, and the control characters and lone surrogates that PostgreSQL rejects. */
export function toStorableLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}
