ALTER TABLE memberships
  ADD invited_by uuid REFERENCES users,
  -- False for a member whom the Buyer has neither invited nor approved.
  ADD is_approved boolean NOT NULL DEFAULT true;

DROP INDEX one_active_membership;
CREATE UNIQUE INDEX one_active_membership ON memberships (user_id, settlement_id)
  INCLUDE (role, is_approved, id) WHERE active;

CREATE OR REPLACE VIEW current_memberships AS
SELECT settlement_id, role, is_approved, id AS membership_id
FROM memberships WHERE user_id = get_current_user_id() AND active;

-- OFFSET 0 stops the planner from scanning the primary key backwards for the maximum.
CREATE FUNCTION get_last_membership_id(target_id uuid) RETURNS bigint LANGUAGE sql STABLE
RETURN (
  SELECT max(id) FROM (SELECT id FROM memberships WHERE settlement_id = target_id OFFSET 0) AS ids
);

ALTER TABLE documents
  ADD is_personal boolean NOT NULL DEFAULT true,
  -- The settlement's newest membership at the first upload. A greater id joined afterwards.
  ADD last_membership_id bigint NOT NULL DEFAULT 0,
  ADD approval_cutoff bigint
    GENERATED ALWAYS AS (CASE WHEN is_personal THEN last_membership_id END) STORED;
UPDATE documents SET is_personal = false
WHERE type NOT IN ('DepositProof', 'Identity', 'LoanOffer')
  AND (type, uploader_role) <> ('Other', 'Buyer');

ALTER TABLE tasks
  -- Set when a personal document completes the request, which is then a trace of that document.
  ADD approval_cutoff bigint,
  -- Set on an update request: one that a review of this document created or reopened. Only
  -- members who can see the document can see it.
  ADD reviewed_document_id uuid REFERENCES documents ON DELETE SET NULL;
CREATE INDEX ON tasks (reviewed_document_id) WHERE reviewed_document_id IS NOT NULL;
UPDATE tasks
SET approval_cutoff = documents.approval_cutoff,
  reviewed_document_id = CASE
    WHEN status = 'RequiresUpdate' AND tasks.visible_roles <@ documents.visible_roles
      THEN documents.id
  END
FROM request_fulfillments JOIN documents ON documents.id = document_id
WHERE task_id = tasks.id;

-- The definition of who can see a task or a document. The first three parameters describe an
-- active membership, the last two the record. A membership with an id above approval_cutoff needs
-- the Buyer's approval; a NULL approval_cutoff requires none.
CREATE FUNCTION can_see_record(
  role text, is_approved boolean, membership_id bigint, visible_roles text[], approval_cutoff bigint
) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN role = ANY (visible_roles)
  AND (is_approved OR coalesce(membership_id <= approval_cutoff, true));

ALTER POLICY visible_roles ON documents USING (
  EXISTS (
    SELECT FROM current_memberships
    WHERE settlement_id = documents.settlement_id
      AND can_see_record(role, is_approved, membership_id, visible_roles, approval_cutoff)
    OFFSET 0
  )
);

ALTER POLICY visible_roles ON tasks USING (
  EXISTS (
    SELECT FROM current_memberships
    WHERE settlement_id = tasks.settlement_id
      AND can_see_record(role, is_approved, membership_id, visible_roles, approval_cutoff)
    OFFSET 0
  )
);

ALTER TABLE request_fulfillments ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON request_fulfillments TO keyday_app;
CREATE POLICY visible_records ON request_fulfillments USING (
  EXISTS (SELECT FROM tasks WHERE id = task_id OFFSET 0)
  AND EXISTS (SELECT FROM documents WHERE id = document_id AND deleted_at IS NULL OFFSET 0)
);

-- This event exists only if a document is withheld, so it would reveal that document.
CREATE POLICY buyer_reads_approval_requests ON activity_events AS RESTRICTIVE FOR SELECT USING (
  type <> 'MemberApprovalRequested' OR EXISTS (
    SELECT FROM current_memberships
    WHERE settlement_id = activity_events.settlement_id AND role = 'Buyer' OFFSET 0
  )
);

-- The active members who can see a record of any kind, longest-standing first.
CREATE FUNCTION get_viewer_ids(target_id uuid, record_kind text, record_id uuid) RETURNS uuid[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
  roles text[] := '{Buyer, Adviser, Lawyer, Agent}';
  cutoff bigint;
BEGIN
  IF record_kind = 'Task' THEN
    SELECT visible_roles, approval_cutoff INTO roles, cutoff FROM tasks WHERE id = record_id;
  ELSIF record_kind = 'Document' THEN
    SELECT visible_roles, approval_cutoff INTO roles, cutoff FROM documents WHERE id = record_id;
  END IF;
  RETURN ARRAY(
    SELECT user_id FROM memberships
    WHERE settlement_id = target_id AND active
      AND can_see_record(role, is_approved, id, roles, cutoff)
    ORDER BY id
  );
END $$;

CREATE OR REPLACE FUNCTION publish_record_changes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_live_message(
    get_viewer_ids(settlement_id, kind, ref_id),
    json_build_object(
      'type', 'RecordChanged', 'settlementId', settlement_id, 'refKind', kind, 'refId', ref_id
    )
  )
  FROM (
    SELECT DISTINCT settlement_id, kind, ref_id FROM new_events
    -- A bulk write publishes one message for all of its records.
    WHERE NOT details ? 'isHistoryOnly' AND type NOT IN ('ChecklistAdded', 'TasksHandedOver')
  ) AS changes;
  RETURN NULL;
END $$;

-- services/recordAccess.ts deletes the notifications of members who lose access to a record.
DROP FUNCTION delete_hidden_document_notifications CASCADE;
