-- A row names a user and a kind. The address and content are read at send time, so the table
-- holds no token, and a delayed digest leaves out what was read or revoked in the meantime.
CREATE TABLE mail_outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('PasswordReset', 'Digest')),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sent_at timestamptz(3)
);
CREATE INDEX ON mail_outbox (user_id);
CREATE INDEX ON mail_outbox (sent_at);
CREATE INDEX ON mail_outbox (kind, next_attempt_at) WHERE sent_at IS NULL;
CREATE UNIQUE INDEX one_unsent_digest ON mail_outbox (user_id)
  WHERE kind = 'Digest' AND sent_at IS NULL;
