-- Up Migration

-- One row per network. Every array has one element per hour, the first at start_time.
-- A NULL element is missing weather, or an hour with no estimate.
CREATE TABLE network_hours (
  network_id text PRIMARY KEY REFERENCES networks ON DELETE CASCADE,
  revision integer NOT NULL DEFAULT 1,
  model_time timestamptz NOT NULL,
  start_time timestamptz NOT NULL,

  -- The location and soil that the row was computed for.
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  terrain text NOT NULL,
  drainage_class text NOT NULL,

  -- The model's state before the hour at start_time.
  initial_state json NOT NULL,

  precip_mm real[] NOT NULL,
  temp_c real[] NOT NULL,
  humidity_pct real[] NOT NULL,
  solar_wm2 real[] NOT NULL,
  wind_kph real[] NOT NULL,
  is_daylight boolean[] NOT NULL,
  score smallint[] NOT NULL,
  shaded_score smallint[] NOT NULL,
  surface_state_index smallint[] NOT NULL,
  rain_penalty smallint[] NOT NULL,
  drying_bonus smallint[] NOT NULL,
  cold_penalty smallint[] NOT NULL
);

-- Uncompressed, because every refresh rewrites the arrays and every request reads some.
ALTER TABLE network_hours
  ALTER precip_mm SET STORAGE EXTERNAL,
  ALTER temp_c SET STORAGE EXTERNAL,
  ALTER humidity_pct SET STORAGE EXTERNAL,
  ALTER solar_wm2 SET STORAGE EXTERNAL,
  ALTER wind_kph SET STORAGE EXTERNAL,
  ALTER is_daylight SET STORAGE EXTERNAL,
  ALTER score SET STORAGE EXTERNAL,
  ALTER shaded_score SET STORAGE EXTERNAL,
  ALTER surface_state_index SET STORAGE EXTERNAL,
  ALTER rain_penalty SET STORAGE EXTERNAL,
  ALTER drying_bonus SET STORAGE EXTERNAL,
  ALTER cold_penalty SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE network_hours;
