-- One row per weather source.
CREATE TABLE forecasts (
  source_id integer PRIMARY KEY REFERENCES sources ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  position cube GENERATED ALWAYS AS (to_position(lat, lng)) STORED
);

CREATE TABLE forecast_hours (
  source_id integer NOT NULL REFERENCES forecasts ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  temp_c double precision NOT NULL,
  condition text NOT NULL CHECK (condition IN ('clear', 'cloud', 'rain', 'snow', 'storm')),
  PRIMARY KEY (source_id, starts_at)
);
