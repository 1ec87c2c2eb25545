import { compact, partition } from 'es-toolkit';
import type { OsmTags, PlaceRecord } from '../../types/place-import.types';

/** Countries that write the house number before the street. The others write it after. */
const NUMBER_FIRST_COUNTRY_CODES = new Set(
  `AE AU BB BD BM BS BZ CA CI DZ EG FJ FR GB GF GG GH GI GP GU HK IE IM IN JE JM KE KH LK LU MA
   MC MM MQ MT MU MY NC NG NZ PF PH PK PR RE SA SG SN TH TN TT TZ UG US VI VN ZA ZM ZW`.split(
    /\s+/,
  ),
);

/** Japanese addresses have no street: an area name precedes the district, block and house numbers. */
function formatBlockAddress(tags: OsmTags): string | null {
  const areaParts = compact([tags['addr:quarter'], tags['addr:neighbourhood']]);
  const [districtNumbers, areaNames] = partition(areaParts, part =>
    /^\d+$/.test(part),
  );
  if (!tags['addr:block_number'] || areaNames.length === 0) {
    return null;
  }
  const numbers = compact([
    ...districtNumbers,
    tags['addr:block_number'],
    tags['addr:housenumber'],
  ]);
  return areaNames.join('') + numbers.join('-');
}

/** `address` is null when the tags name neither a street nor a neighbourhood. */
export function parseAddress(
  tags: OsmTags,
  countryCode: string,
): Pick<PlaceRecord, 'address' | 'street' | 'houseNumber'> {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) {
    const address =
      formatBlockAddress(tags) ??
      tags['addr:full'] ??
      tags['addr:quarter'] ??
      tags['addr:neighbourhood'] ??
      tags['addr:suburb'];
    return { address: address ?? null, street: null, houseNumber: null };
  }
  const houseNumber = tags['addr:housenumber']?.replace(/ ?; ?/g, ', ') ?? null;
  const parts = NUMBER_FIRST_COUNTRY_CODES.has(countryCode)
    ? [houseNumber, street]
    : [street, houseNumber];
  return { address: compact(parts).join(' '), street, houseNumber };
}
