-- Up Migration

CREATE TABLE outbox_messages (
  installation_hash bytea REFERENCES installations ON DELETE CASCADE,
  id bigint,
  type text NOT NULL CHECK (type IN ('ready', 'prime', 'rain', 'roundup')),
  -- The network whose conditions are checked again at delivery. NULL for a roundup.
  network_id text,
  title text NOT NULL,
  body text NOT NULL,
  url text NOT NULL,
  expires_at timestamptz NOT NULL,
  is_delivered boolean NOT NULL DEFAULT false,
  PRIMARY KEY (installation_hash, id)
);

-- Down Migration

DROP TABLE outbox_messages;
