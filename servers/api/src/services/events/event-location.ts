import { getDistanceM } from '@cityvane/shared';
import type { City } from '../../types/city.types';
import type { PublishedEvent, SourceEvent } from '../../types/event.types';
import { findVenue, SITE_RADIUS_M, type VenueIndex } from './venue-index';
import { getVenueKey, isRoomName } from './venue-name';

export type LocatedEvent = Omit<PublishedEvent, 'id'>;

/** True for a location that names only the city or a region, such as "Toronto, ON" or "ON". */
function namesOnlyArea(
  { venueName, address }: SourceEvent,
  city: City,
): boolean {
  const areaKeys = [city.name, city.region ?? ''].map(getVenueKey);
  const isAreaName =
    areaKeys.includes(getVenueKey(venueName)) || /^[A-Z]{2}$/.test(venueName);
  return isAreaName && !/\d/.test(address ?? '');
}

/** Returns the source's default venue, unless the event states that it is elsewhere. */
function findSourceVenue({
  venueName,
  address,
  coordinates,
  sourceVenue,
}: SourceEvent): SourceEvent['sourceVenue'] {
  if (!sourceVenue) {
    return null;
  }
  if (coordinates) {
    return getDistanceM(coordinates, sourceVenue) <= SITE_RADIUS_M
      ? sourceVenue
      : null;
  }
  const venueKey = getVenueKey(venueName);
  const namesSourceVenue = [venueName, ...(address?.split(',') ?? [])]
    .map(getVenueKey)
    .includes(getVenueKey(sourceVenue.name));
  const namesNoOtherVenue =
    !address && (venueKey === '' || isRoomName(venueKey));
  return namesSourceVenue || namesNoOtherVenue ? sourceVenue : null;
}

/** Coordinates come from the feed, else the place index, the source's venue, or the city centre. */
export function locateEvent(
  sourceEvent: SourceEvent,
  city: City,
  index: VenueIndex,
): LocatedEvent {
  const event = namesOnlyArea(sourceEvent, city)
    ? { ...sourceEvent, venueName: '', address: null }
    : sourceEvent;
  const sourceVenue = findSourceVenue(event);
  const exactPoint =
    event.coordinates ?? findVenue(index, event) ?? sourceVenue;
  const { lat, lng } = exactPoint ?? city;
  return {
    ...event,
    venueName: event.venueName || (sourceVenue?.name ?? ''),
    lat,
    lng,
    isLocationExact: exactPoint !== null,
  };
}
