CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A 3D point on a sphere, in metres. Chord order equals great-circle order, at the antimeridian
-- too. The SQL-standard body binds its names at creation, so a pg_dump restores.
CREATE FUNCTION to_position(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371008.8 * cos(radians(lat)) * cos(radians(lng)),
  6371008.8 * cos(radians(lat)) * sin(radians(lng)),
  6371008.8 * sin(radians(lat))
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
  last_success_at timestamptz,
  last_error text,
  UNIQUE (city_key, kind, location)
);
