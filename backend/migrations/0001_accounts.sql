-- Requests run as keyday_app, to which row-level security applies. Roles belong to the cluster,
-- so a migration of another database may create or grant it at the same time.
DO $$ BEGIN
  IF to_regrole('keyday_app') IS NULL THEN CREATE ROLE keyday_app NOLOGIN; END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

DO $$ BEGIN
  IF NOT pg_has_role('keyday_app', 'USAGE') THEN GRANT keyday_app TO CURRENT_USER; END IF;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;

CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('keyday.user_id', true), '')::uuid;

-- keyday_app has no privilege on users, sessions, reset_tokens, consents or rate_limits.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  display_name text,
  password_hash text,
  push_opt_in boolean NOT NULL DEFAULT false,
  email_opt_in boolean NOT NULL DEFAULT true,
  notif_prefs jsonb NOT NULL DEFAULT '{
    "Deadline": true, "TaskUpdate": true, "DocumentRequest": true,
    "Approval": true, "StageChange": true, "Query": true
  }',
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CONSTRAINT only_deleted_user_is_anonymous CHECK (
    num_nulls(email, display_name, password_hash) = CASE WHEN deleted_at IS NULL THEN 0 ELSE 3 END
  )
);

-- The only account data that other members read. Null for a deleted account.
CREATE FUNCTION get_display_name(user_id uuid) RETURNS text
LANGUAGE plpgsql STABLE STRICT SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT display_name FROM users WHERE id = user_id);
END $$;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  refresh_token_hash text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Every server process then closes the session's sockets.
CREATE FUNCTION publish_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('ended_sessions', OLD.id::text);
  RETURN NULL;
END $$;
CREATE TRIGGER publish_session_end AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_end();

CREATE TABLE reset_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reset_tokens (user_id);

CREATE TABLE consents (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('Terms', 'PrivacyNotice', 'DeviceAlerts')),
  version text NOT NULL,
  accepted_at timestamptz(3) NOT NULL,
  withdrawn_at timestamptz(3)
);
CREATE INDEX ON consents (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  record_id uuid NOT NULL,
  key text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, record_id, key)
);
ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;
GRANT INSERT ON idempotency_keys TO keyday_app;
CREATE POLICY own_keys ON idempotency_keys USING (user_id = get_current_user_id());

-- The layout that rate-limiter-flexible requires. Keys are hashed.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
