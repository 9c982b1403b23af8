-- The server calls the functions below from services/alertLifecycle.ts. No trigger changes an alert.
DROP FUNCTION reset_deadline_alerts, end_former_member_alerts, delete_former_member_notifications
  CASCADE;
DROP FUNCTION sync_deadline_alerts;

-- Each function runs with its owner's rights, because a change affects deadlines and recipients
-- that the actor cannot see.

-- Deletes the rows of each deadline whose due time changed, so that it gets a new set of alerts.
CREATE FUNCTION reset_moved_alerts(target_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM deadline_alerts
  WHERE settlement_id = target_id AND (deadline_id, deadline_kind, due_at)
    NOT IN (SELECT id, kind, due_at FROM deadlines WHERE settlement_id = target_id);
END $$;

-- Makes the Open rows of deadline_alerts equal to open_deadlines.
CREATE FUNCTION sync_alert_recipients(target_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  WITH expected AS (
    SELECT * FROM open_deadlines WHERE settlement_id = target_id
  ), closed AS (
    UPDATE deadline_alerts
    SET state = (
      SELECT CASE state WHEN 'Open' THEN 'Reassigned' ELSE state END
      FROM get_deadline(deadline_id, deadline_kind)
    )
    WHERE settlement_id = target_id
      AND (
        state = 'Open'
        -- The deadline may have reopened for other recipients.
        OR state IN ('Done', 'Cancelled') AND deadline_id IN (SELECT deadline_id FROM expected)
      )
      AND (deadline_id, deadline_kind, recipient_id)
        NOT IN (SELECT deadline_id, deadline_kind, recipient_id FROM expected)
  )
  INSERT INTO deadline_alerts (
    deadline_id, deadline_kind, recipient_id, settlement_id, due_at, involvement, receives_reminders
  )
  SELECT * FROM expected
  EXCEPT
  SELECT
    deadline_id, deadline_kind, recipient_id, settlement_id, due_at, involvement, receives_reminders
  FROM deadline_alerts WHERE settlement_id = target_id AND state = 'Open'
  ON CONFLICT (deadline_id, deadline_kind, recipient_id) DO UPDATE
  SET state = 'Open',
    involvement = excluded.involvement,
    receives_reminders = excluded.receives_reminders;
END $$;

-- Gives each active member one list entry, sorted by their next Open row of deadline_alerts.
CREATE FUNCTION rebuild_settlement_list_entries(target_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM settlement_list_entries
  WHERE settlement_id = target_id
    AND user_id NOT IN (SELECT user_id FROM memberships WHERE settlement_id = target_id AND active);

  INSERT INTO settlement_list_entries
  SELECT target_id, user_id, closed_at IS NOT NULL, coalesce(closed_at, due_at),
    deadline_id, deadline_kind
  FROM settlements
  JOIN memberships ON memberships.settlement_id = settlements.id AND active
  LEFT JOIN (
    SELECT DISTINCT ON (recipient_id) recipient_id, deadline_id, deadline_kind, due_at
    FROM deadline_alerts WHERE settlement_id = target_id AND state = 'Open'
    ORDER BY recipient_id, due_at, deadline_id
  ) AS next_deadlines ON recipient_id = user_id
  WHERE settlements.id = target_id
  EXCEPT
  SELECT * FROM settlement_list_entries WHERE settlement_id = target_id
  ON CONFLICT (settlement_id, user_id) DO UPDATE
  SET is_closed = excluded.is_closed,
    sort_time = excluded.sort_time,
    next_deadline_id = excluded.next_deadline_id,
    next_deadline_kind = excluded.next_deadline_kind;
END $$;
