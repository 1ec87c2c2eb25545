import { getDistanceM, type Coordinates } from '@cityvane/shared';
import { memoize, minBy, uniq } from 'es-toolkit';
import type { EventVenue, VenuePlace } from '../../types/event.types';
import {
  findStreetAddresses,
  getStreetKey,
  type StreetAddress,
} from './street-address';
import { getVenueKey, isGenericName, toVenueKey } from './venue-name';

/** Places this close to each other count as one site. */
export const SITE_RADIUS_M = 150;

/** House numbers this close on one street are expected within NEIGHBOUR_DISTANCE_M. */
const NEIGHBOUR_NUMBER_DIFFERENCE = 40;
const NEIGHBOUR_DISTANCE_M = 400;

/** Beside an unknown street name, a number from here on may be a postcode. */
const MIN_POSTCODE = 1000;

interface IndexedPlace extends Coordinates {
  streetKey: string | null;
  houseNumber: number | null;
}

export interface VenueIndex {
  placesByName: Map<string, IndexedPlace[]>;
  placesByStreet: Map<string, IndexedPlace[]>;
}

function addPlace(
  placesByKey: Map<string, IndexedPlace[]>,
  key: string | null,
  place: IndexedPlace,
): void {
  if (key) {
    const places = placesByKey.get(key) ?? [];
    places.push(place);
    placesByKey.set(key, places);
  }
}

export function createVenueIndex(places: VenuePlace[]): VenueIndex {
  const index: VenueIndex = {
    placesByName: new Map(),
    placesByStreet: new Map(),
  };
  const getCachedStreetKey = memoize(getStreetKey);
  for (const {
    searchName,
    englishSearchName,
    street,
    houseNumber,
    lat,
    lng,
  } of places) {
    const place = {
      lat,
      lng,
      streetKey: street && getCachedStreetKey(street),
      houseNumber: Number.parseInt(houseNumber ?? '') || null,
    };
    addPlace(index.placesByStreet, place.streetKey, place);
    for (const name of uniq([searchName, englishSearchName])) {
      addPlace(index.placesByName, name && toVenueKey(name), place);
    }
  }
  return index;
}

/** Returns null if the places are at several sites, such as a chain's branches. */
function findSingleSite(places: IndexedPlace[]): IndexedPlace | null {
  const [firstPlace] = places;
  return firstPlace &&
    places.every(place => getDistanceM(place, firstPlace) <= SITE_RADIUS_M)
    ? firstPlace
    : null;
}

function getNumberDifference(
  place: IndexedPlace,
  address: StreetAddress,
): number {
  return Math.abs((place.houseNumber ?? Infinity) - address.houseNumber);
}

/** True if the index shows that `address` is not where `place` is: a namesake or a former site. */
function contradictsAddress(
  index: VenueIndex,
  place: IndexedPlace,
  address: StreetAddress,
): boolean {
  const streetPlaces = index.placesByStreet.get(address.streetKey) ?? [];
  const isNearby = (other: IndexedPlace): boolean =>
    getDistanceM(place, other) <= NEIGHBOUR_DISTANCE_M;
  const neighbour = minBy(streetPlaces, other =>
    getNumberDifference(other, address),
  );
  if (
    neighbour &&
    getNumberDifference(neighbour, address) <= NEIGHBOUR_NUMBER_DIFFERENCE
  ) {
    return !isNearby(neighbour);
  }
  if (place.streetKey) {
    return place.streetKey !== address.streetKey || place.houseNumber !== null;
  }
  return streetPlaces.length > 0 && !streetPlaces.some(isNearby);
}

function findByAddress(
  index: VenueIndex,
  address: StreetAddress,
  namesakes: IndexedPlace[],
): IndexedPlace | null {
  const streetPlaces = index.placesByStreet.get(address.streetKey) ?? [];
  const places = streetPlaces.filter(
    place => place.houseNumber === address.houseNumber,
  );
  return (
    places.find(place => namesakes.includes(place)) ?? findSingleSite(places)
  );
}

/** Matches a venue by street address, else by a name that is unique in the city. */
export function findVenue(
  index: VenueIndex,
  { venueName, address }: Omit<EventVenue, 'coordinates'>,
): Coordinates | null {
  const venueKey = getVenueKey(venueName);
  const namesakes = index.placesByName.get(venueKey) ?? [];
  // "1010 Wien" and "Studio 54" have the form of an address, but no known street.
  const knownAddress = findStreetAddresses(
    `${venueName}, ${address ?? ''}`,
  ).find(({ streetKey }) => index.placesByStreet.has(streetKey));
  const addressMatch =
    knownAddress && findByAddress(index, knownAddress, namesakes);
  if (addressMatch) {
    return addressMatch;
  }
  const namesake = findSingleSite(namesakes);
  if (!namesake || (isGenericName(venueKey) && !knownAddress)) {
    return null;
  }
  const statedAddress =
    knownAddress ??
    findStreetAddresses(address ?? '').find(
      ({ houseNumber }) => houseNumber < MIN_POSTCODE,
    );
  return statedAddress && contradictsAddress(index, namesake, statedAddress)
    ? null
    : namesake;
}
