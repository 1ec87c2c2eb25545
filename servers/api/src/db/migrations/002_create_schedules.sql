-- One row per distinct opening_hours value and evaluation context, expanded to dated intervals.
CREATE TABLE schedules (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  opening_hours text NOT NULL,
  timezone text NOT NULL,
  -- Open inside open_intervals, closed in the rest of known_intervals, unknown at any other time.
  open_intervals tstzmultirange NOT NULL,
  known_intervals tstzmultirange NOT NULL
);
