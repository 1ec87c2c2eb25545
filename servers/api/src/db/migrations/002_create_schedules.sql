-- Schedules count time in minutes since 1970. A page of places reads about 400 such values, and
-- integers take half the space of timestamps and far less time to print and parse.
CREATE FUNCTION to_epoch_minute(instant timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(date_part('epoch', instant - timestamptz 'epoch') / 60);

CREATE FUNCTION from_epoch_minute(epoch_minute integer) RETURNS timestamptz
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_timestamp(epoch_minute * 60::float8);

-- One row per distinct opening_hours value and evaluation context, expanded to dated intervals.
CREATE TABLE schedules (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  opening_hours text NOT NULL,
  timezone text NOT NULL,
  -- Open inside open_intervals, closed in the rest of known_intervals, unknown at any other time.
  open_intervals int4multirange NOT NULL,
  known_intervals int4multirange NOT NULL,
  expanded_range int4range NOT NULL DEFAULT 'empty',
  -- These two columns select the holiday calendars.
  country_code text NOT NULL DEFAULT '',
  region text,
  -- The point for sun times, rounded to 0.1°. It is (0, 0) for a value without sun times.
  lat double precision NOT NULL DEFAULT 0,
  lng double precision NOT NULL DEFAULT 0
);

CREATE INDEX schedules_opening_hours_index ON schedules USING hash (opening_hours);
