-- Existing accounts count as confirmed. A confirmed address stays until pending_email is confirmed.
ALTER TABLE users
  ADD COLUMN is_email_confirmed boolean NOT NULL DEFAULT true,
  ADD COLUMN pending_email text;
ALTER TABLE users ALTER COLUMN is_email_confirmed SET DEFAULT false;

-- Removes the characters of utils/invisibleCharacters.ts from stored addresses. If another account
-- has the clean address, this one keeps its own and becomes unconfirmed, so that its open sessions
-- offer to change it.
UPDATE users
SET email = CASE WHEN gets_clean_email THEN clean_email ELSE email END,
  is_email_confirmed = gets_clean_email
FROM (
  SELECT id, clean_email,
    row_number() OVER (PARTITION BY clean_email ORDER BY email <> clean_email, created_at) = 1
      AS gets_clean_email
  FROM users, regexp_replace(
    email,
    '[\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E'
    '\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFEFF\uFFA0\uFFF0-\uFFF8'
    '\U0001BCA0-\U0001BCA3\U0001D173-\U0001D17A\U000E0000-\U000E0FFF]',
    '', 'g'
  ) AS clean_email
  WHERE email IS NOT NULL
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
