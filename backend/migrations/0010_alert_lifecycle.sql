-- The server calls the functions below from services/alertLifecycle.ts. No trigger changes an alert.
DROP FUNCTION reset_deadline_alerts, end_former_member_alerts, delete_former_member_notifications
  CASCADE;
DROP FUNCTION sync_deadline_alerts;

-- Set when sending the settlement's alerts has failed. The alert job skips it until then.
ALTER TABLE settlements ADD COLUMN alerts_retry_at timestamptz(3) NOT NULL DEFAULT '-infinity';

ALTER TABLE deadline_alerts
  -- The settlement's last event when the row was created. An alert up to that event belongs to an
  -- earlier due time, also if the deadline has since moved back to it.
  ADD COLUMN preceding_event_id bigint NOT NULL DEFAULT 0,
  -- When each threshold was sent to this recipient.
  ADD COLUMN sent_times jsonb NOT NULL DEFAULT '{}';

UPDATE deadline_alerts SET preceding_event_id = moves.id
FROM (
  SELECT ref_id, kind, max(id) AS id FROM activity_events WHERE details ? 'dueChange'
  GROUP BY ref_id, kind
) AS moves
WHERE (deadline_id, deadline_kind) = (moves.ref_id, moves.kind);

UPDATE deadline_alerts SET sent_times = (
  SELECT coalesce(jsonb_object_agg(threshold, created_at), '{}')
  FROM activity_events AS events JOIN notifications ON (user_id, event_id) = (recipient_id, id)
  WHERE (events.ref_id, events.kind) = (deadline_id, deadline_kind)
    AND id > preceding_event_id AND threshold IS NOT NULL
)
WHERE last_sent_threshold IS NOT NULL;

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
    deadline_id, deadline_kind, recipient_id, settlement_id, due_at, involvement,
    receives_reminders, preceding_event_id
  )
  SELECT *, (SELECT coalesce(max(id), 0) FROM activity_events WHERE settlement_id = target_id)
  FROM (
    SELECT * FROM expected
    EXCEPT
    SELECT deadline_id, deadline_kind, recipient_id, settlement_id, due_at, involvement,
      receives_reminders
    FROM deadline_alerts WHERE settlement_id = target_id AND state = 'Open'
  ) AS changed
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

CREATE FUNCTION list_sent_alerts(task_id uuid)
RETURNS TABLE (recipient_id uuid, threshold text, sent_at timestamptz)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT alerts.recipient_id, key, value::timestamptz
  FROM deadline_alerts AS alerts, jsonb_each_text(sent_times)
  WHERE deadline_id = task_id AND deadline_kind = 'Task';
END $$;
