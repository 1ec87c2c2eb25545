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
  starts_at timestamptz NOT NULL,
  ends_at timestamptz,
  is_all_day boolean NOT NULL,
  price_text text,
  source_name text NOT NULL,
  source_url text NOT NULL
);
