-- Each user's uploads of the last day. A row outlives its version, so that deleting a file does not
-- restore the daily allowance, and may precede it, so that a cancelled upload is refused on arrival.
-- keyday_app has no privilege on this table.
CREATE TABLE recent_uploads (
  user_id uuid NOT NULL,
  upload_id uuid NOT NULL,
  size_bytes bigint NOT NULL DEFAULT 0,
  is_cancelled boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, upload_id)
);
