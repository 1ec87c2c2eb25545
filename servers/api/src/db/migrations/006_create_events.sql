-- One row per occurrence as its source states it. publishCityEvents derives `events` from these.
CREATE TABLE source_events (
  source_id integer NOT NULL REFERENCES sources ON DELETE CASCADE,
  record_index integer NOT NULL,
  title text NOT NULL,
  category_id text NOT NULL,
  description text,
  venue_name text NOT NULL,
  address text,
  coordinates jsonb,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3),
  is_all_day boolean NOT NULL,
  price_text text,
  source_name text NOT NULL,
  source_url text NOT NULL,
  source_venue jsonb,
  PRIMARY KEY (source_id, record_index)
);

-- One row per listed occurrence, after duplicates are merged.
CREATE TABLE events (
  id text COLLATE "C" PRIMARY KEY,
  city_key text NOT NULL REFERENCES cities ON DELETE CASCADE,
  title text NOT NULL,
  category_id text NOT NULL,
  description text,
  venue_name text NOT NULL,
  address text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  is_location_exact boolean NOT NULL,
  -- Millisecond precision, so that a cursor holds the exact value.
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3),
  is_all_day boolean NOT NULL,
  price_text text,
  source_name text NOT NULL,
  source_url text NOT NULL,
  -- An event without an end stays listed for three hours. The addition is done in UTC because
  -- timestamptz + interval is not immutable.
  listed_until timestamptz(3) NOT NULL GENERATED ALWAYS AS (
    coalesce(ends_at, (starts_at AT TIME ZONE 'UTC' + interval '3 hours') AT TIME ZONE 'UTC')
  ) STORED,
  -- Longer than a day. A single date lasts 25 hours when daylight saving time ends.
  is_ongoing boolean NOT NULL GENERATED ALWAYS AS (
    ends_at IS NOT NULL
    AND ends_at - starts_at > CASE WHEN is_all_day THEN interval '25 hours' ELSE interval '24 hours' END
  ) STORED
);

-- Each index has its group's list order. Its last column lets the scan test the overlap with a
-- window without reading the row.
CREATE INDEX events_single_day_index ON events (city_key, starts_at, id, listed_until) WHERE NOT is_ongoing;
CREATE INDEX events_single_day_category_index ON events (city_key, category_id, starts_at, id, listed_until) WHERE NOT is_ongoing;
CREATE INDEX events_ongoing_index ON events (city_key, listed_until, id, starts_at) WHERE is_ongoing;
CREATE INDEX events_ongoing_category_index ON events (city_key, category_id, listed_until, id, starts_at) WHERE is_ongoing;

CREATE INDEX events_city_key_index ON events (city_key, starts_at);
