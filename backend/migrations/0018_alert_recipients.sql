-- A member's part in a stage's deadline, whether or not the stage has a date. Null for no part.
CREATE FUNCTION get_stage_involvement(
  target_id uuid, stage_key text, owner_role text, member_role text, is_settlement_owner boolean
) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF member_role = owner_role
    OR member_role = 'Buyer' AND stage_key IN ('DepositPaid', 'ContractsSigned', 'Inspection')
  THEN
    RETURN 'Responsible';
  ELSIF NOT is_settlement_owner THEN
    RETURN NULL;
  ELSIF EXISTS (
    SELECT FROM memberships WHERE settlement_id = target_id AND active AND role = owner_role
  ) THEN
    RETURN 'Waiting';
  END IF;
  RETURN 'Responsible';
END $$;

-- Who is alerted about what. Every recipient gets the overdue alert; receives_reminders adds the
-- earlier alerts.
CREATE OR REPLACE VIEW open_deadlines WITH (security_invoker) AS
SELECT deadlines.id AS deadline_id, deadlines.kind AS deadline_kind, user_id AS recipient_id,
  deadlines.settlement_id, due_at, involvement,
  involvement = 'Responsible' OR (task_kind = 'Inspection' AND user_id = creator_id) IS TRUE
    AS receives_reminders
FROM deadlines
JOIN memberships ON memberships.settlement_id = deadlines.settlement_id AND active
CROSS JOIN LATERAL (
  SELECT CASE
    WHEN kind = 'Settlement' THEN 'Responsible'
    WHEN kind = 'Stage' THEN get_stage_involvement(
      deadlines.settlement_id, stage_key, owner_role, role, user_id = owner_id
    )
    WHEN user_id = assignee_id THEN 'Responsible'
    WHEN user_id IN (creator_id, owner_id) THEN 'Waiting'
  END AS involvement
) AS recipients
WHERE state = 'Open' AND involvement IS NOT NULL
  AND (
    kind <> 'Task' OR can_see_record(
      role, is_approved, memberships.id, visible_roles,
      (SELECT approval_cutoff FROM tasks WHERE tasks.id = deadlines.id)
    )
  );

-- The owner is now a recipient of every open task that they can see. An overdue alert that has
-- already gone to others counts as sent, so that the upgrade sends nothing.
INSERT INTO deadline_alerts (
  deadline_id, deadline_kind, recipient_id, settlement_id, due_at, involvement, receives_reminders,
  last_sent_threshold, last_working_day_alert_at, preceding_event_id
)
SELECT expected.*, other_alerts.*,
  (SELECT coalesce(max(id), 0) FROM activity_events WHERE settlement_id = expected.settlement_id)
FROM open_deadlines AS expected, LATERAL (
  SELECT max(last_sent_threshold) FILTER (WHERE last_sent_threshold = 'Overdue') AS threshold,
    max(last_working_day_alert_at) AS last_working_day_alert_at
  FROM deadline_alerts WHERE (deadline_id, deadline_kind) = (expected.deadline_id, 'Task')
) AS other_alerts
WHERE deadline_kind = 'Task'
ON CONFLICT (deadline_id, deadline_kind, recipient_id) DO UPDATE
SET state = 'Open',
  involvement = excluded.involvement,
  receives_reminders = excluded.receives_reminders,
  last_working_day_alert_at = excluded.last_working_day_alert_at,
  last_sent_threshold = coalesce(excluded.last_sent_threshold, deadline_alerts.last_sent_threshold)
WHERE deadline_alerts.state <> 'Open';

SELECT count(rebuild_settlement_list_entries(id)) FROM settlements;
