-- The server's MailKind type lists the kinds.
ALTER TABLE mail_outbox
  DROP CONSTRAINT mail_outbox_kind_check,
  -- Null for the address that the account has at send time.
  ADD COLUMN recipient text,
  -- A digest that something urgent moved ahead of the hourly limit.
  ADD COLUMN is_expedited boolean NOT NULL DEFAULT false,
  -- Since this time, every attempt has failed for a cause other than the recipient's mailbox.
  ADD COLUMN failing_since timestamptz(3),
  -- Since this time, every attempt has been refused permanently for an unknown cause.
  ADD COLUMN refused_since timestamptz(3);

-- The newest overdue summary of each user. A digest delivers it, as it does a notification.
CREATE TABLE overdue_summaries (
  user_id uuid PRIMARY KEY REFERENCES users,
  summary_date date NOT NULL,
  is_digest_pending boolean NOT NULL DEFAULT true
);
