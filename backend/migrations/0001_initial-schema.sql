-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- The highest sync_cursor assigned to a record of this account.
  sync_cursor timestamptz NOT NULL DEFAULT 'epoch',
  -- The usage that the storage limits apply to, maintained under this row's lock.
  record_bytes bigint NOT NULL DEFAULT 0,
  photo_bytes bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- One row per signed-in device; its refresh tokens form one family.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_token_hash text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_index ON sessions (account_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  parent_token_hash text,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX refresh_tokens_session_id_index ON refresh_tokens (session_id);

CREATE TABLE records (
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  record_type text NOT NULL,
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  field_updated_at jsonb NOT NULL,
  fields jsonb NOT NULL,
  byte_count integer GENERATED ALWAYS AS (octet_length(fields::text) + octet_length(field_updated_at::text)) STORED,
  sync_cursor timestamptz NOT NULL,
  PRIMARY KEY (owner_id, record_type, id)
);
-- The predicate is always true. It restricts the index to queries that filter on sync_cursor; otherwise the
-- planner can choose it for id lookups in a new account and scan every row of that account.
CREATE INDEX records_sync_cursor_index ON records (owner_id, sync_cursor) WHERE sync_cursor IS NOT NULL;
CREATE INDEX records_purgeable_photo_index ON records (deleted_at)
  WHERE record_type = 'photo' AND deleted_at IS NOT NULL AND fields ->> 'remotePath' IS NOT NULL;

-- The column layout is the one that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, records, refresh_tokens, sessions, sign_in_codes, accounts;
