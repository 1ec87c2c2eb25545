CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A 3D point on a sphere, in metres. Chord order equals great-circle order, at the antimeridian
-- too. The SQL-standard body binds its names at creation, so a pg_dump restores. Adding a full turn
-- absorbs coordinates so close to zero that they would raise an underflow error.
CREATE FUNCTION to_position(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371008.8 * cos(radians(lat + 360)) * cos(radians(lng + 360)),
  6371008.8 * cos(radians(lat + 360)) * sin(radians(lng + 360)),
  6371008.8 * sin(radians(lat + 360))
]);

CREATE TABLE cities (
  key text PRIMARY KEY,
  name text NOT NULL,
  -- The normalized name and aliases.
  search_names text[] NOT NULL,
  country_code text NOT NULL,
  region text,
  timezone text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  position cube GENERATED ALWAYS AS (to_position(lat, lng)) STORED,
  radius_km double precision NOT NULL
);

-- One row per list entry of a city file.
CREATE TABLE sources (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  city_key text NOT NULL REFERENCES cities ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('places', 'placeDetails', 'events', 'articles', 'news', 'weather')),
  -- An absolute path or a URL.
  location text NOT NULL,
  entry jsonb NOT NULL,
  -- What the last import read. Null makes the next run import the source again.
  fingerprint jsonb,
  imported_count integer NOT NULL DEFAULT 0,
  skip_summaries jsonb NOT NULL DEFAULT '[]',
  last_success_at timestamptz,
  last_error text,
  UNIQUE (city_key, kind, location)
);
