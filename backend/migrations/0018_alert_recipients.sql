-- The owner is now a recipient of every open task that they can see. An overdue alert that has
-- already gone to others counts as sent, so that the upgrade sends nothing.
INSERT INTO deadline_alerts (
  deadline_id, deadline_kind, recipient_id, settlement_id, due_at, involvement, receives_reminders,
  last_sent_threshold, preceding_event_id
)
SELECT expected.*, (
  SELECT max(last_sent_threshold) FROM deadline_alerts
  WHERE (deadline_id, deadline_kind) = (expected.deadline_id, 'Task')
    AND last_sent_threshold = 'Overdue'
), (SELECT coalesce(max(id), 0) FROM activity_events WHERE settlement_id = expected.settlement_id)
FROM open_deadlines AS expected WHERE deadline_kind = 'Task'
ON CONFLICT (deadline_id, deadline_kind, recipient_id) DO UPDATE
SET state = 'Open',
  involvement = excluded.involvement,
  receives_reminders = excluded.receives_reminders,
  last_sent_threshold = coalesce(excluded.last_sent_threshold, deadline_alerts.last_sent_threshold)
WHERE deadline_alerts.state <> 'Open';

SELECT count(rebuild_settlement_list_entries(id)) FROM settlements;

-- The notification kinds that the user has switched off.
CREATE FUNCTION get_muted_kinds(user_id uuid) RETURNS text[]
LANGUAGE plpgsql STABLE STRICT SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN ARRAY(
    SELECT key FROM users, jsonb_each_text(notif_prefs) WHERE id = user_id AND value = 'false'
  );
END $$;

-- The unread count leaves out muted kinds, and still reads only this index.
DROP INDEX unread_notifications;
CREATE INDEX unread_notifications ON notifications (user_id, event_id, ref_id) INCLUDE (kind)
  WHERE read_at IS NULL;
