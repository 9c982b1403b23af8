CREATE TYPE alert_threshold AS ENUM ('Due48h', 'Due24h', 'Overdue');

-- An event holds ids and values, never a person's name. It is worded when read.
CREATE TABLE activity_events (
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL
    CHECK (kind IN ('Stage', 'Task', 'Document', 'Query', 'Member', 'Settlement')),
  ref_id uuid NOT NULL,
  type text NOT NULL,
  actor_id uuid REFERENCES users,
  -- The person acted on: an assignee, a revoked member or a new owner.
  subject_id uuid REFERENCES users,
  details jsonb NOT NULL,
  threshold alert_threshold,
  due_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (settlement_id, id)
);
CREATE INDEX ON activity_events (ref_id, id);

CREATE TABLE notifications (
  user_id uuid NOT NULL,
  event_id bigint NOT NULL,
  settlement_id uuid NOT NULL,
  ref_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN (
    'Deadline', 'TaskUpdate', 'DocumentRequest', 'Approval', 'StageChange', 'Query', 'Critical'
  )),
  read_at timestamptz(3),
  -- False once the digest job has emailed the notification or skipped it.
  is_digest_pending boolean NOT NULL DEFAULT true,
  PRIMARY KEY (user_id, event_id),
  FOREIGN KEY (settlement_id, event_id) REFERENCES activity_events ON DELETE CASCADE
);
CREATE INDEX ON notifications (settlement_id, user_id, read_at);
CREATE INDEX unread_notifications ON notifications (user_id, event_id, ref_id)
  WHERE read_at IS NULL;
CREATE INDEX digest_notifications ON notifications (user_id)
  WHERE is_digest_pending AND read_at IS NULL;

-- An event is as visible as its record, and keyday_app can neither update nor delete it.
ALTER TABLE activity_events ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON activity_events TO keyday_app;
CREATE POLICY visible_record ON activity_events USING (
  CASE kind
    WHEN 'Task' THEN EXISTS (SELECT FROM tasks WHERE id = activity_events.ref_id OFFSET 0)
    WHEN 'Document' THEN EXISTS (SELECT FROM documents WHERE id = activity_events.ref_id OFFSET 0)
    ELSE EXISTS (
      SELECT FROM current_memberships WHERE settlement_id = activity_events.settlement_id OFFSET 0
    )
  END
);
CREATE POLICY own_actions ON activity_events AS RESTRICTIVE FOR INSERT
WITH CHECK (actor_id = get_current_user_id());

-- The two triggers below delete a notification when its recipient loses access to the record.
ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (read_at) ON notifications TO keyday_app;
CREATE POLICY recipient_reads ON notifications FOR SELECT USING (user_id = get_current_user_id());
CREATE POLICY recipient_updates ON notifications FOR UPDATE USING (user_id = get_current_user_id());
CREATE POLICY members_notify ON notifications FOR INSERT WITH CHECK (
  EXISTS (
    SELECT FROM current_memberships WHERE settlement_id = notifications.settlement_id OFFSET 0
  )
);

CREATE FUNCTION delete_former_member_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE settlement_id = NEW.settlement_id AND user_id = NEW.user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_former_member_notifications AFTER UPDATE OF active ON memberships
FOR EACH ROW WHEN (OLD.active AND NOT NEW.active)
EXECUTE FUNCTION delete_former_member_notifications();

CREATE FUNCTION delete_hidden_document_notifications() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM notifications
  WHERE settlement_id = NEW.settlement_id AND ref_id = NEW.id AND kind = 'Approval'
    AND user_id NOT IN (
      SELECT user_id FROM memberships
      WHERE settlement_id = NEW.settlement_id AND active AND role = ANY (NEW.visible_roles)
    );
  RETURN NULL;
END $$;
CREATE TRIGGER delete_hidden_document_notifications AFTER UPDATE OF visible_roles ON documents
FOR EACH ROW WHEN (NOT NEW.visible_roles @> OLD.visible_roles)
EXECUTE FUNCTION delete_hidden_document_notifications();

-- Sends a LiveMessage to the sockets of user_ids when the transaction commits.
CREATE FUNCTION publish_live_message(user_ids uuid[], message json) RETURNS void LANGUAGE sql
RETURN pg_notify('live_messages', json_build_object('userIds', user_ids, 'message', message)::text);

-- Every event tells the members who can see its record that the record changed.
CREATE FUNCTION publish_record_changes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_live_message(
    ARRAY(
      SELECT user_id FROM memberships
      WHERE settlement_id = changes.settlement_id AND active AND role = ANY (changes.visible_roles)
    ),
    json_build_object(
      'type', 'RecordChanged', 'settlementId', settlement_id, 'refKind', kind, 'refId', ref_id
    )
  )
  FROM (
    SELECT DISTINCT settlement_id, kind, ref_id,
      CASE kind
        WHEN 'Task' THEN (SELECT visible_roles FROM tasks WHERE id = ref_id)
        WHEN 'Document' THEN (SELECT visible_roles FROM documents WHERE id = ref_id)
        ELSE '{Buyer, Adviser, Lawyer, Agent}'
      END AS visible_roles
    FROM new_events
  ) AS changes;
  RETURN NULL;
END $$;
CREATE TRIGGER publish_record_changes AFTER INSERT ON activity_events
REFERENCING NEW TABLE AS new_events
FOR EACH STATEMENT EXECUTE FUNCTION publish_record_changes();
