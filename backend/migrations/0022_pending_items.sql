-- The documents that each user has to review and the queries that they have to answer. They are
-- stored, so that a page or a count is one index range.
CREATE TABLE pending_items (
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('Document', 'Query')),
  record_id uuid NOT NULL,
  user_id uuid NOT NULL,
  waiting_since timestamptz(3) NOT NULL,
  PRIMARY KEY (settlement_id, kind, record_id, user_id)
);
CREATE INDEX pending_item_order ON pending_items (user_id, kind, waiting_since, record_id);

ALTER TABLE pending_items ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON pending_items TO keyday_app;
CREATE POLICY own_items ON pending_items USING (user_id = get_current_user_id());

-- verifier_roles maps each document type to the roles that review it. The function runs with its
-- owner's rights, because a change affects documents that the actor cannot see.
CREATE FUNCTION sync_pending_items(target_id uuid, verifier_roles jsonb) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  settlement_status text := (SELECT status FROM settlements WHERE id = target_id);
BEGIN
  WITH members AS (
    SELECT * FROM memberships WHERE settlement_id = target_id AND active
  ), expected (kind, record_id, user_id, waiting_since) AS (
    SELECT 'Document', documents.id, user_id, (
      SELECT created_at FROM document_versions
      WHERE (document_id, version) = (documents.id, documents.version)
    )
    FROM documents, members
    WHERE documents.settlement_id = target_id AND settlement_status = 'Active'
      AND status = 'UnderReview' AND deleted_at IS NULL AND verifier_roles -> type ? role
      AND can_see_record(role, is_approved, members.id, visible_roles, approval_cutoff)
    UNION ALL
    -- A query has waited since the first message after the last one of the member's side. The
    -- Buyer is one side, and everyone else the other.
    SELECT 'Query', queries.id, members.user_id, first_unanswered.created_at
    FROM property_queries AS queries, members, members AS buyer, LATERAL (
      SELECT created_at FROM query_messages
      WHERE query_id = queries.id AND sequence_id > coalesce((
        SELECT sequence_id FROM query_messages
        WHERE query_id = queries.id AND (author_id = buyer.user_id) = (members.role = 'Buyer')
        ORDER BY sequence_id DESC LIMIT 1
      ), 0)
      ORDER BY sequence_id LIMIT 1
    ) AS first_unanswered
    WHERE queries.settlement_id = target_id AND settlement_status <> 'Cancelled'
      AND NOT resolved AND buyer.role = 'Buyer'
  ), removed AS (
    DELETE FROM pending_items
    WHERE settlement_id = target_id
      AND (kind, record_id, user_id) NOT IN (SELECT kind, record_id, user_id FROM expected)
  )
  INSERT INTO pending_items
  SELECT target_id, * FROM expected
  EXCEPT
  SELECT * FROM pending_items WHERE settlement_id = target_id
  ON CONFLICT (settlement_id, kind, record_id, user_id) DO UPDATE
  SET waiting_since = excluded.waiting_since;
END $$;

SELECT count(sync_pending_items(id, '{
  "DepositProof": ["Adviser"], "Identity": ["Adviser"], "LoanOffer": ["Adviser"],
  "TitleDeed": ["Lawyer"], "Contract": ["Lawyer"], "SettlementStatement": ["Lawyer"],
  "Other": ["Adviser", "Lawyer"]
}'))
FROM settlements;
