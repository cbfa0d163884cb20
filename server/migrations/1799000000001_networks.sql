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

-- Derived from each network's name, town and region at import.
CREATE TABLE network_search_terms (
  network_id text PRIMARY KEY REFERENCES networks ON DELETE CASCADE,
  normalized_name text NOT NULL,
  words tsvector NOT NULL,
  typo_keys tsvector NOT NULL
);

-- Without fastupdate, a search never scans a pending list left by an import.
CREATE INDEX network_search_words_index ON network_search_terms USING gin (words)
  WITH (fastupdate = off);
CREATE INDEX network_search_typo_keys_index ON network_search_terms USING gin (typo_keys)
  WITH (fastupdate = off);

-- Down Migration

DROP TABLE network_search_terms;
DROP TABLE networks;
