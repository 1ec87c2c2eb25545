-- One row per listed venue, after duplicates are merged. Every API query reads this table.
CREATE TABLE places (
  id text COLLATE "C" PRIMARY KEY,
  city_key text NOT NULL REFERENCES cities ON DELETE CASCADE,
  name text NOT NULL,
  english_name text,
  -- The normalized forms of name and english_name.
  search_name text NOT NULL,
  english_search_name text,
  category_ids text[] NOT NULL,
  is_indoor boolean NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  position cube GENERATED ALWAYS AS (to_position(lat, lng)) STORED,
  timezone text NOT NULL,
  address text NOT NULL,
  street text,
  house_number text,
  website text,
  phone text,
  wheelchair text CHECK (wheelchair IN ('yes', 'limited', 'no')),
  diet text CHECK (diet IN ('vegetarian', 'vegan')),
  schedule_id integer REFERENCES schedules,
  -- refreshPlaceAggregates derives the next three columns.
  rating numeric(3, 1) CHECK (rating BETWEEN 0 AND 10),
  price smallint,
  photo_ids text[] NOT NULL DEFAULT '{}',
  -- 0 for 10.0, 100 for 0.0 and 101 for unrated, so that the rating sort is a distance from 0.
  rating_rank smallint GENERATED ALWAYS AS (coalesce(100 - rating * 10, 101)) STORED
);

CREATE INDEX places_city_key_index ON places (city_key);

CREATE TABLE neighbourhoods (
  source_id integer NOT NULL REFERENCES sources ON DELETE CASCADE,
  id text NOT NULL,
  city_key text NOT NULL REFERENCES cities ON DELETE CASCADE,
  name text NOT NULL,
  english_name text,
  search_name text NOT NULL,
  english_search_name text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  position cube GENERATED ALWAYS AS (to_position(lat, lng)) STORED,
  PRIMARY KEY (source_id, id)
);

CREATE INDEX neighbourhoods_position_index ON neighbourhoods USING gist (position);
