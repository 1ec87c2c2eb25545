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
  -- How well known the place is. Only the guide reads it.
  notability integer NOT NULL DEFAULT 0,
  schedule_id integer REFERENCES schedules,
  -- 0 without a schedule, 2 if the schedule is ever open at night, else 1.
  hours_level smallint NOT NULL,
  -- refreshPlaceAggregates derives the next three columns.
  rating numeric(3, 1) CHECK (rating BETWEEN 0 AND 10),
  price smallint,
  photo_ids text[] NOT NULL DEFAULT '{}',
  -- 0 for 10.0, 100 for 0.0 and 101 for unrated, so that the rating sort is a distance from 0.
  rating_rank smallint GENERATED ALWAYS AS (coalesce(100 - rating * 10, 101)) STORED
);

CREATE INDEX places_city_key_index ON places (city_key);
CREATE INDEX places_schedule_id_index ON places (schedule_id) WHERE schedule_id IS NOT NULL;

-- One index serves both sorts as a nearest-neighbour scan. Its partial copies let a category's
-- scan skip the other categories, so each id in PLACE_CATEGORY_IDS needs one.
CREATE INDEX places_position_index ON places USING gist (hours_level, position, rating_rank);
CREATE INDEX places_restaurant_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{restaurant}';
CREATE INDEX places_cafe_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{cafe}';
CREATE INDEX places_bakery_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{bakery}';
CREATE INDEX places_breakfast_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{breakfast}';
CREATE INDEX places_bar_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{bar}';
CREATE INDEX places_park_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{park}';
CREATE INDEX places_attraction_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{attraction}';
CREATE INDEX places_museum_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{museum}';
CREATE INDEX places_entertainment_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{entertainment}';
CREATE INDEX places_shopping_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{shopping}';
CREATE INDEX places_library_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{library}';
CREATE INDEX places_playground_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{playground}';
CREATE INDEX places_grocery_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{grocery}';
CREATE INDEX places_pharmacy_index ON places USING gist (hours_level, position, rating_rank) WHERE category_ids && '{pharmacy}';

-- Few places are open at night, from 02:00 to 05:00 local time, so Open now would test thousands
-- of schedules then. hours_level lets the index skip those places. Triggers keep it current.
CREATE FUNCTION overlaps_night(starts_at timestamptz, ends_at timestamptz, timezone text) RETURNS boolean
LANGUAGE sql STABLE
RETURN (ends_at - interval '1 millisecond') AT TIME ZONE timezone
  -- The start of the first night that ends after starts_at.
  >= (starts_at AT TIME ZONE timezone - interval '5 hours')::date + 1 + time '02:00';

CREATE FUNCTION get_hours_level(schedule schedules) RETURNS smallint LANGUAGE plpgsql STABLE AS $$
BEGIN
  PERFORM FROM unnest(schedule.open_intervals) AS period
  WHERE overlaps_night(from_epoch_minute(lower(period)), from_epoch_minute(upper(period)), schedule.timezone)
  LIMIT 1;
  RETURN CASE WHEN FOUND THEN 2 ELSE 1 END;
END $$;

CREATE FUNCTION set_hours_level() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.hours_level = coalesce((SELECT get_hours_level(schedules) FROM schedules WHERE id = NEW.schedule_id), 0);
  RETURN NEW;
END $$;

CREATE TRIGGER set_hours_level
BEFORE INSERT OR UPDATE OF schedule_id ON places
FOR EACH ROW EXECUTE FUNCTION set_hours_level();

CREATE FUNCTION update_hours_levels() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  new_level smallint = get_hours_level(NEW);
BEGIN
  UPDATE places SET hours_level = new_level WHERE schedule_id = NEW.id AND hours_level <> new_level;
  RETURN NULL;
END $$;

CREATE TRIGGER update_hours_levels
AFTER UPDATE OF open_intervals ON schedules
FOR EACH ROW EXECUTE FUNCTION update_hours_levels();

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

-- The index of name search, which triggers keep current. A term is a normalized name from one
-- of its words onwards, so that a B-tree range finds a prefix of any word.
CREATE TABLE search_terms (
  term text COLLATE "C" NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  city_key text NOT NULL,
  position cube NOT NULL,
  -- A row refers to either a place or a neighbourhood.
  place_id text COLLATE "C" REFERENCES places ON DELETE CASCADE ON UPDATE CASCADE,
  source_id integer,
  neighbourhood_id text,
  FOREIGN KEY (source_id, neighbourhood_id) REFERENCES neighbourhoods ON DELETE CASCADE
);

CREATE INDEX search_terms_term_index ON search_terms (term);
CREATE INDEX search_terms_city_term_index ON search_terms (city_key, term);
CREATE INDEX search_terms_neighbourhood_term_index ON search_terms (term) WHERE neighbourhood_id IS NOT NULL;
CREATE INDEX search_terms_place_id_index ON search_terms (place_id);
CREATE INDEX search_terms_neighbourhood_id_index ON search_terms (neighbourhood_id) WHERE neighbourhood_id IS NOT NULL;

-- Thai, Lao, Burmese, Khmer, kana, Han and Hangul names do not separate their words, so each of
-- their characters starts a term. Code point ranges do not depend on the database's locale.
CREATE FUNCTION list_search_terms(VARIADIC search_names text[]) RETURNS TABLE (term text, search_name text)
LANGUAGE sql IMMUTABLE
BEGIN ATOMIC
  SELECT substr(name, start_index, 100), name
  FROM unnest(search_names) AS name, generate_series(1, length(name)) AS start_index
  WHERE substr(' ' || name, start_index, 2)
    ~ '^( .|.[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af\U00020000-\U0003ffff]|[\u3040-\u9fff][a-z0-9])';
END;

CREATE FUNCTION index_place_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM search_terms WHERE place_id = NEW.id;
  END IF;
  INSERT INTO search_terms (term, search_name, city_key, position, place_id)
  SELECT term, search_name, NEW.city_key, NEW.position, NEW.id
  FROM list_search_terms(NEW.search_name, NEW.english_search_name);
  RETURN NULL;
END $$;

CREATE TRIGGER index_names
AFTER INSERT OR UPDATE OF search_name, english_search_name, city_key, lat, lng ON places
FOR EACH ROW EXECUTE FUNCTION index_place_names();

CREATE FUNCTION index_neighbourhood_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM search_terms WHERE source_id = NEW.source_id AND neighbourhood_id = NEW.id;
  END IF;
  INSERT INTO search_terms (term, search_name, city_key, position, source_id, neighbourhood_id)
  SELECT term, search_name, NEW.city_key, NEW.position, NEW.source_id, NEW.id
  FROM list_search_terms(NEW.search_name, NEW.english_search_name);
  RETURN NULL;
END $$;

CREATE TRIGGER index_names
AFTER INSERT OR UPDATE ON neighbourhoods
FOR EACH ROW EXECUTE FUNCTION index_neighbourhood_names();
