// These fragments read the relations `places`, `schedules` (a left join) and `request`, which
// has one row with the columns reference_time and includes_hours.

const KNOWN_UNTIL =
  'lower(tstzmultirange(tstzrange(reference_time, NULL)) - known_intervals)';

/** In a select list, unnest yields the periods one at a time in ascending order, so LIMIT stops early. */
const STATE_END = `(
  SELECT CASE WHEN period @> reference_time THEN upper(period) ELSE lower(period) END
  FROM (SELECT unnest(open_intervals) AS period) AS periods
  WHERE upper(period) > reference_time LIMIT 1)`;

/** The seven local days from the reference day and one more on each side, whatever the hour. */
const REFERENCE_WEEK = `tstzmultirange(tstzrange(
  reference_time - interval '50 hours', reference_time + interval '194 hours'))`;

export const IS_OPEN = `CASE WHEN open_intervals @> reference_time THEN true
  WHEN known_intervals @> reference_time THEN false END`;

/** Null when unknown time, such as an open end or the end of the expanded range, comes first. */
export const NEXT_CHANGE_AT = `nullif(least(${STATE_END}, ${KNOWN_UNTIL}), ${KNOWN_UNTIL})`;

/** The columns of a PlaceRow. */
export const PLACE_COLUMNS = `places.id, places.name, english_name AS "englishName",
  category_ids AS "categoryIds", is_indoor AS "isIndoor", places.lat, places.lng, places.timezone,
  address, wheelchair, diet, rating::float8, price, photo_ids AS "photoIds",
  ${IS_OPEN} AS "isOpen",
  ${NEXT_CHANGE_AT} AS "nextChangeAt",
  CASE WHEN includes_hours THEN open_intervals * ${REFERENCE_WEEK} END AS "openIntervals",
  CASE WHEN includes_hours THEN known_intervals * ${REFERENCE_WEEK} END AS "knownIntervals"`;
