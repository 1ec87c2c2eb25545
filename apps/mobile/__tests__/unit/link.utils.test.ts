import { getDirectionsUrl, getPhoneUrl } from '../../src/utils/link.utils';

test.each([
  ['+1 (416) 586-8000', 'tel:+14165868000'],
  ['+49 (0)89 / 123 456', 'tel:+4989123456'],
  ['+43 1 234; +43 1 567', 'tel:+431234'],
  ['+1-416-555-0100 ext. 12', 'tel:+14165550100'],
  ['416-555-0100 x12', 'tel:4165550100'],
])('%s is dialled as %s', (phone, expected) => {
  expect(getPhoneUrl(phone)).toBe(expected);
});

test('a coordinate near zero has no exponent', () => {
  expect(getDirectionsUrl({ lat: 51.4779, lng: 1e-7 }, 'Meridian')).toContain(
    '51.477900,0.000000',
  );
});
