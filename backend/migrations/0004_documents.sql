-- A deleted document loses its versions but keeps its row, because its events take their
-- visibility from it.
CREATE TABLE documents (
  id uuid PRIMARY KEY,
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  type document_type NOT NULL,
  title text NOT NULL,
  uploader_id uuid NOT NULL REFERENCES users,
  uploader_role member_role NOT NULL,
  visible_roles visible_roles NOT NULL CHECK (uploader_role = ANY (visible_roles)),
  status text NOT NULL DEFAULT 'UnderReview'
    CHECK (status IN ('UnderReview', 'Verified', 'RequiresUpdate')),
  version integer NOT NULL DEFAULT 1,
  review_comment text,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON documents (settlement_id, created_at, id);

CREATE TABLE document_versions (
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  version integer NOT NULL,
  -- The client's id for the upload, which makes a retry recognizable.
  upload_id uuid NOT NULL,
  uploader_id uuid NOT NULL REFERENCES users,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  mime_type text NOT NULL,
  storage_path text NOT NULL UNIQUE,
  iv bytea NOT NULL,
  auth_tag bytea NOT NULL,
  wrapped_key bytea NOT NULL,
  master_key_version integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (document_id, version)
);
CREATE INDEX ON document_versions (master_key_version);

CREATE TABLE document_reviews (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  document_id uuid NOT NULL,
  version integer NOT NULL,
  reviewer_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('Verified', 'RequiresUpdate')),
  comment text CHECK (status = 'Verified' OR comment IS NOT NULL),
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (document_id, version) REFERENCES document_versions ON DELETE CASCADE
);
CREATE INDEX ON document_reviews (document_id, version);

-- The document that last completed a request. A member may see one without the other, so
-- keyday_app has no privilege on this table.
CREATE TABLE request_fulfillments (
  task_id uuid PRIMARY KEY REFERENCES tasks ON DELETE CASCADE,
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE
);
CREATE INDEX ON request_fulfillments (document_id);

-- Files that no version refers to: uploads in progress and deleted versions. The server removes
-- only files listed here, so a start against the wrong database cannot erase the vault.
CREATE TABLE file_removals (
  storage_path text PRIMARY KEY,
  remove_at timestamptz(3) NOT NULL
);

CREATE FUNCTION schedule_file_removal() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO file_removals VALUES (OLD.storage_path, '-infinity');
  RETURN NULL;
END $$;
CREATE TRIGGER schedule_file_removal AFTER DELETE ON document_versions
FOR EACH ROW EXECUTE FUNCTION schedule_file_removal();

ALTER TABLE documents ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON documents TO keyday_app;
CREATE POLICY visible_roles ON documents USING (
  EXISTS (
    SELECT FROM current_memberships
    WHERE settlement_id = documents.settlement_id AND role = ANY (documents.visible_roles) OFFSET 0
  )
);

ALTER TABLE document_versions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON document_versions TO keyday_app;
CREATE POLICY visible_document ON document_versions USING (
  EXISTS (SELECT FROM documents WHERE id = document_versions.document_id OFFSET 0)
);

ALTER TABLE document_reviews ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON document_reviews TO keyday_app;
CREATE POLICY visible_document ON document_reviews USING (
  EXISTS (SELECT FROM documents WHERE id = document_reviews.document_id OFFSET 0)
);
