-- Each user's uploads of the last day. A row outlives its version, so that deleting a file does not
-- restore the daily allowance, and may precede it, so that a cancelled upload is refused on arrival.
CREATE TABLE recent_uploads (
  user_id uuid NOT NULL,
  upload_id uuid NOT NULL,
  size_bytes bigint NOT NULL DEFAULT 0,
  is_cancelled boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, upload_id)
);

ALTER TABLE recent_uploads ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON recent_uploads TO keyday_app;
CREATE POLICY own_uploads ON recent_uploads USING (user_id = get_current_user_id());
