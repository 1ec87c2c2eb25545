const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;

/**
 * Parses a number with a decimal point or a decimal comma; returns null for any other text.
 * There is no thousands separator, because ratings and coordinates are below 1,000.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(',', '.')
    .replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
