-- Up Migration

CREATE TABLE installations (
  -- The SHA-256 of the bearer id, which is a credential and is never stored.
  id_hash bytea PRIMARY KEY,
  pro_expires_at timestamptz
);

-- Down Migration

DROP TABLE installations;
