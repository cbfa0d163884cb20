-- Up Migration

CREATE TABLE networks (
  id text PRIMARY KEY,
  name text NOT NULL,
  town text NOT NULL,
  region text NOT NULL,
  country text NOT NULL CHECK (country IN ('US', 'CA')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  time_zone text NOT NULL,
  drainage_class text NOT NULL CHECK (drainage_class IN ('fast', 'moderate', 'slow')),
  terrain text NOT NULL CHECK (terrain IN ('rocky', 'loam', 'clay', 'sand')),
  has_exposure_split boolean NOT NULL,
  soil_basis text CHECK (soil_basis IN ('network', 'regional')),
  boundary jsonb,
  land_manager text,
  status_url text
);

CREATE INDEX networks_location_index ON networks (lat, lon);

-- Down Migration

DROP TABLE networks;
