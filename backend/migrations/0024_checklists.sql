ALTER TABLE tasks
  -- The task passes to the first member who joins in this role.
  ADD vacant_role member_role,
  -- The anchor, offset and unit that a checklist counted the due date by. NULL after a manual move.
  ADD due_rule jsonb;
ALTER TABLE stages ADD due_rule jsonb;

CREATE TABLE saved_checklists (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  name text NOT NULL,
  items jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- What a request to add a checklist did. A repeat returns its result, and a revision undoes it.
CREATE TABLE checklist_submissions (
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  -- The tasks that it created and the stages that it dated.
  record_ids uuid[] NOT NULL,
  visible_roles text[] NOT NULL,
  last_event_id bigint NOT NULL,
  result jsonb NOT NULL,
  PRIMARY KEY (settlement_id, user_id, id)
);
CREATE INDEX ON checklist_submissions (user_id);

ALTER TABLE checklist_submissions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON checklist_submissions TO keyday_app;
CREATE POLICY own_submissions ON checklist_submissions USING (
  user_id = get_current_user_id() AND EXISTS (
    SELECT FROM current_memberships
    WHERE settlement_id = checklist_submissions.settlement_id OFFSET 0
  )
);

-- To any other member, these settlement events would reveal that private tasks exist.
CREATE POLICY private_deadlines ON activity_events AS RESTRICTIVE FOR SELECT USING (
  CASE type
    WHEN 'ChecklistAdded' THEN EXISTS (
      SELECT FROM current_memberships
      WHERE settlement_id = activity_events.settlement_id AND details -> 'visibleRoles' ? role
      OFFSET 0
    )
    WHEN 'DeadlineCheckRequested' THEN subject_id = get_current_user_id()
    WHEN 'TasksHandedOver' THEN details -> 'viewerIds' ? get_current_user_id()::text
    ELSE true
  END
);
