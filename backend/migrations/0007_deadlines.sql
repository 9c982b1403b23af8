-- Every task, dated stage and settlement date. Clients choose ids, so the key is (id, kind).
CREATE VIEW deadlines WITH (security_invoker) AS
SELECT tasks.id, 'Task'::text AS kind, tasks.settlement_id, address, owner_id,
  due_at::timestamptz, NULL::date AS due_date,
  CASE
    WHEN deleted_at IS NOT NULL THEN 'Deleted'
    WHEN done_at IS NOT NULL THEN 'Done'
    WHEN settlements.status = 'Cancelled' THEN 'Cancelled'
    ELSE 'Open'
  END AS state,
  title AS task_title, kind AS task_kind, assignee_id, creator_id, visible_roles::text[],
  NULL::text AS stage_key, NULL::text AS owner_role
FROM tasks JOIN settlements ON settlements.id = tasks.settlement_id
UNION ALL
SELECT stages.id, 'Stage', stages.settlement_id, address, owner_id,
  get_due_time(due_date, time_zone), due_date,
  CASE
    WHEN stages.status = 'Complete' OR settlements.status = 'Settled' THEN 'Done'
    WHEN settlements.status = 'Cancelled' THEN 'Cancelled'
    ELSE 'Open'
  END,
  NULL, NULL, NULL, NULL, NULL,
  key, owner_role::text
FROM stages JOIN settlements ON settlements.id = stages.settlement_id
WHERE due_date IS NOT NULL
UNION ALL
SELECT id, 'Settlement', id, address, owner_id,
  get_due_time(target_date, time_zone), target_date,
  CASE status WHEN 'Settled' THEN 'Done' WHEN 'Cancelled' THEN 'Cancelled' ELSE 'Open' END,
  NULL, NULL, NULL, NULL, NULL,
  NULL, NULL
FROM settlements;
GRANT SELECT ON deadlines TO keyday_app;

-- Who is alerted about what. Every recipient gets the overdue alert; receives_reminders adds the
-- 48 h and 24 h alerts.
CREATE VIEW open_deadlines WITH (security_invoker) AS
SELECT deadlines.id AS deadline_id, deadlines.kind AS deadline_kind, user_id AS recipient_id,
  deadlines.settlement_id, due_at, involvement,
  involvement = 'Responsible' OR task_kind IS NOT DISTINCT FROM 'Inspection' AS receives_reminders
FROM deadlines
JOIN memberships ON memberships.settlement_id = deadlines.settlement_id AND active
CROSS JOIN LATERAL (
  SELECT CASE
    WHEN kind = 'Settlement' THEN 'Responsible'
    WHEN user_id = assignee_id THEN 'Responsible'
    WHEN user_id = creator_id THEN 'Waiting'
    WHEN role = owner_role THEN 'Responsible'
    WHEN role = 'Buyer' AND stage_key IN ('DepositPaid', 'ContractsSigned', 'Inspection')
      THEN 'Responsible'
    WHEN kind = 'Stage' AND user_id = owner_id THEN CASE
      WHEN EXISTS (
        SELECT FROM memberships AS role_members
        WHERE role_members.settlement_id = deadlines.settlement_id
          AND role_members.active AND role_members.role = owner_role
        OFFSET 0
      ) THEN 'Waiting'
      ELSE 'Responsible'
    END
  END AS involvement
) AS recipients
WHERE state = 'Open' AND involvement IS NOT NULL
  AND (kind <> 'Task' OR role = ANY (visible_roles));
GRANT SELECT ON open_deadlines TO keyday_app;

-- Looks up one deadline by index. A join to the view would read all of its branches.
CREATE FUNCTION get_deadline(deadline_id uuid, deadline_kind text) RETURNS SETOF deadlines
LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT * FROM deadlines WHERE id = deadline_id AND kind = deadline_kind LIMIT 1;
END;
