CREATE TABLE property_queries (
  id uuid PRIMARY KEY,
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  title text NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  resolved boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  last_message_at timestamptz(3) NOT NULL
);
CREATE INDEX ON property_queries (settlement_id, last_message_at, id);

CREATE TABLE query_messages (
  query_id uuid NOT NULL REFERENCES property_queries ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (query_id, id)
);
CREATE INDEX ON query_messages (query_id, sequence_id) INCLUDE (author_id);

ALTER TABLE property_queries ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (resolved, last_message_at) ON property_queries TO keyday_app;
CREATE POLICY members ON property_queries USING (
  EXISTS (
    SELECT FROM current_memberships WHERE settlement_id = property_queries.settlement_id OFFSET 0
  )
);

ALTER TABLE query_messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON query_messages TO keyday_app;
CREATE POLICY visible_query ON query_messages USING (
  EXISTS (SELECT FROM property_queries WHERE id = query_messages.query_id OFFSET 0)
);
