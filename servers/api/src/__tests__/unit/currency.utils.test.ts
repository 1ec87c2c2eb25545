import { expect, test } from 'vitest';
import { findPriceSymbol } from '../../utils/currency.utils';

test.each([
  ['AT', '€'],
  ['BG', '€'],
  ['BR', '$'],
  ['CA', '$'],
  ['GB', '£'],
  ['IN', '₹'],
  ['JP', '¥'],
  ['CH', null],
  ['SE', null],
  ['QQ', null],
])('the price symbol of %s is %s', (countryCode, expected) => {
  expect(findPriceSymbol(countryCode)).toBe(expected);
});
