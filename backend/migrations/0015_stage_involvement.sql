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
  involvement = 'Responsible' OR task_kind IS NOT DISTINCT FROM 'Inspection' AS receives_reminders
FROM deadlines
JOIN memberships ON memberships.settlement_id = deadlines.settlement_id AND active
CROSS JOIN LATERAL (
  SELECT CASE
    WHEN kind = 'Settlement' THEN 'Responsible'
    WHEN kind = 'Stage' THEN get_stage_involvement(
      deadlines.settlement_id, stage_key, owner_role, role, user_id = owner_id
    )
    WHEN user_id = assignee_id THEN 'Responsible'
    WHEN user_id = creator_id THEN 'Waiting'
  END AS involvement
) AS recipients
WHERE state = 'Open' AND involvement IS NOT NULL
  AND (kind <> 'Task' OR role = ANY (visible_roles));
