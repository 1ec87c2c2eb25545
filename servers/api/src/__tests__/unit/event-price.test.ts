import { expect, test } from 'vitest';
import {
  findPriceInText,
  parsePriceField,
} from '../../parsers/events/event-price';

test.each([
  ['COVER: $15 ($5 for members)', '$15'],
  ['Doors 9pm/$10/PWYC', '$10'],
  ['Doors at 7. Tickets are $22.50 online.', '$22.50'],
  ['Tickets: $45 to $125 at the box office', '$45 to $125'],
  ['Tickets from £8', 'From £8'],
  ['$20 advance / $25 at the door', '$20'],
  ['Members: $55\nGeneral: $65', '$65'],
  ['$40 Supporter, $30 General Admission', '$30'],
  ['Eintritt: 12,50 €', '12,50 €'],
  ['Liput 10–15 €', '10–15 €'],
  ['入場料：1,500円', '1,500円'],
  ['Doors 8pm/PWYC', 'Pay what you can'],
  ['Doors 10pm/No Cover', 'Free'],
  ['Admission is free; donations are welcome.', 'Free'],
  ['Free and open to the public', 'Free'],
  ['Eintritt frei!', 'Free'],
])('%j states the price %s', (description, expected) => {
  expect(findPriceInText(description)).toBe(expected);
});

test.each([
  'All cakes are gluten-free.',
  'Free parking',
  'Free jazz all night',
  'Free for members',
  'Free (members only)',
  'Free entry before 10pm',
  'Children under 12: free admission',
  'Barrier-free entry',
  'No cover songs',
  '$5 beers',
  '$5/beer',
  'Drink tickets $5',
  'Tickets $5 off with a student card',
  'Win $500!',
])('%j states no admission price', description => {
  expect(findPriceInText(description)).toBeNull();
});

test.each([
  ['€12 / €8 reduced', '€12 / €8 reduced'],
  ['0,00 €', 'Free'],
  ['FREE', 'Free'],
  ['n/a', null],
  ['', null],
])('the price field %j is %j', (text, expected) => {
  expect(parsePriceField(text)).toBe(expected);
});
