-- Up Migration

CREATE TABLE watches (
  installation_hash bytea REFERENCES installations ON DELETE CASCADE,
  network_id text REFERENCES networks ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  ready_alert boolean NOT NULL,
  prime_alert boolean NOT NULL,
  rain_warning boolean NOT NULL,
  PRIMARY KEY (installation_hash, network_id)
);

CREATE INDEX watches_network_index ON watches (network_id);

-- A row outlives its watch, so that watching a network again does not reset the 12-hour limits.
CREATE TABLE alert_states (
  installation_hash bytea REFERENCES installations ON DELETE CASCADE,
  network_id text,
  updated_at timestamptz NOT NULL,
  -- The last verdict that was observed. NULL until the network has an estimate.
  verdict text,
  last_notified_verdict text,
  ready_sent_at timestamptz,
  prime_sent_at timestamptz,
  rain_sent_at timestamptz,
  PRIMARY KEY (installation_hash, network_id)
);

-- Down Migration

DROP TABLE alert_states;
DROP TABLE watches;
