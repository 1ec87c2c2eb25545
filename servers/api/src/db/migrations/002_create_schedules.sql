-- One row per distinct opening_hours value and evaluation context, expanded to dated intervals.
CREATE TABLE schedules (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  opening_hours text NOT NULL,
  timezone text NOT NULL,
  -- Open inside open_intervals, closed in the rest of known_intervals, unknown at any other time.
  open_intervals tstzmultirange NOT NULL,
  known_intervals tstzmultirange NOT NULL,
  expanded_range tstzrange NOT NULL DEFAULT 'empty',
  -- These two columns select the holiday calendars.
  country_code text NOT NULL DEFAULT '',
  region text,
  -- The point for sun times, rounded to 0.1°. It is (0, 0) for a value without sun times.
  lat double precision NOT NULL DEFAULT 0,
  lng double precision NOT NULL DEFAULT 0
);

CREATE INDEX schedules_opening_hours_index ON schedules USING hash (opening_hours);
