-- Existing accounts count as confirmed. A confirmed address stays until pending_email is confirmed.
ALTER TABLE users
  ADD COLUMN is_email_confirmed boolean NOT NULL DEFAULT true,
  ADD COLUMN pending_email text;
ALTER TABLE users ALTER COLUMN is_email_confirmed SET DEFAULT false;

-- Requests now lose the invisible characters in an address, so the stored ones do too. An account
-- keeps its address if another has the clean one.
UPDATE users SET email = clean_email
FROM (
  SELECT DISTINCT ON (clean_email) id, clean_email
  FROM users, regexp_replace(
    email,
    '[\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E'
    '\u2060-\u206F\u3164\uFE00-\uFE0F\uFEFF\uFFA0]',
    '', 'g'
  ) AS clean_email
  WHERE email IS NOT NULL
  ORDER BY clean_email, email <> clean_email, created_at
) AS cleaned
WHERE users.id = cleaned.id AND email <> clean_email;

-- keyday_app has no privilege on the three tables below.

-- A code is useless without a session of its account. It is not hashed, so that Resend repeats it.
CREATE TABLE email_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  email text NOT NULL,
  code text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE property_address_failures (
  user_id uuid PRIMARY KEY REFERENCES users,
  failure_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- The form that set each account's current password.
CREATE TABLE password_submissions (
  user_id uuid PRIMARY KEY REFERENCES users,
  id_hash text NOT NULL,
  revision integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON password_submissions (id_hash);
