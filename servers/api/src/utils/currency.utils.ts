import currencyData from 'cldr-core/supplemental/currencyData.json' with { type: 'json' };
import { memoize } from 'es-toolkit';

/** Maps one currency code to its period of use. */
type CurrencyUse = Record<string, object | undefined>;

/** CLDR lists a country's current main currency first. */
const CURRENCIES_BY_COUNTRY: Record<string, CurrencyUse[]> =
  currencyData.supplemental.currencyData.region;

/** Returns null for a symbol such as "kr" or "CHF", which is illegible when repeated. */
export const findPriceSymbol = memoize((countryCode: string): string | null => {
  const [currency] = Object.keys(CURRENCIES_BY_COUNTRY[countryCode]?.[0] ?? {});
  if (currency === undefined) {
    return null;
  }
  const amount = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  }).format(1);
  return /\p{Currency_Symbol}/u.exec(amount)?.[0] ?? null;
});
