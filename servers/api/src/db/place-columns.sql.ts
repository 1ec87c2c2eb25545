// These fragments read the relations `places`, `schedules` (a left join) and `request`, which
// has one row with the columns reference_time and includes_hours.

const FUTURE = 'tstzmultirange(tstzrange(reference_time, NULL))';
const KNOWN_UNTIL = `lower(${FUTURE} - known_intervals)`;
const STATE_END = `lower(CASE WHEN open_intervals @> reference_time
  THEN ${FUTURE} - open_intervals ELSE ${FUTURE} * open_intervals END)`;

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
