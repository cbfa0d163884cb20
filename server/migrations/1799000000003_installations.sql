-- Up Migration

CREATE TABLE installations (
  -- The SHA-256 of the bearer id, which is a credential and is never stored.
  id_hash bytea PRIMARY KEY,
  last_seen_at timestamptz NOT NULL DEFAULT now(),

  pro_expires_at timestamptz,
  purchase_proof text,
  verification_due_at timestamptz,

  -- The watch that stays active after a lapse. The selection applies while selection_lapse_at
  -- equals pro_expires_at, so a renewal discards it.
  selected_network_id text,
  selection_lapse_at timestamptz,

  push_token text,
  time_zone text NOT NULL DEFAULT 'UTC',
  units text NOT NULL DEFAULT 'imperial' CHECK (units IN ('imperial', 'metric')),
  clock text NOT NULL DEFAULT '12h' CHECK (clock IN ('12h', '24h')),
  ready_alert boolean NOT NULL DEFAULT true,
  prime_alert boolean NOT NULL DEFAULT true,
  rain_warning boolean NOT NULL DEFAULT true,

  roundup_enabled boolean NOT NULL DEFAULT false,
  roundup_area jsonb,
  -- The Saturday of the last roundup that was sent.
  last_roundup_date date
);

CREATE INDEX installations_verification_index ON installations (verification_due_at)
  WHERE verification_due_at IS NOT NULL;

-- Down Migration

DROP TABLE installations;
