CREATE FUNCTION get_alert_time(due_at timestamptz, threshold alert_threshold) RETURNS timestamptz
LANGUAGE sql IMMUTABLE
RETURN (
  due_at AT TIME ZONE 'UTC'
  - make_interval(hours => CASE threshold WHEN 'Due48h' THEN 48 WHEN 'Due24h' THEN 24 ELSE 0 END)
) AT TIME ZONE 'UTC';

-- One row for each deadline and recipient. A row outlives its open state, so that reopening or
-- reassigning repeats no alert.
CREATE TABLE deadline_alerts (
  deadline_id uuid NOT NULL,
  deadline_kind text NOT NULL,
  recipient_id uuid NOT NULL,
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  due_at timestamptz(3) NOT NULL,
  involvement text NOT NULL,
  receives_reminders boolean NOT NULL,
  state text NOT NULL DEFAULT 'Open'
    CHECK (state IN ('Open', 'Done', 'Deleted', 'Cancelled', 'Reassigned', 'AccessEnded')),
  last_sent_threshold alert_threshold,
  next_alert_at timestamptz GENERATED ALWAYS AS (
    CASE
      WHEN state <> 'Open' OR last_sent_threshold = 'Overdue' THEN NULL
      WHEN NOT receives_reminders OR last_sent_threshold = 'Due24h' THEN due_at
      WHEN last_sent_threshold = 'Due48h' THEN get_alert_time(due_at, 'Due24h')
      ELSE get_alert_time(due_at, 'Due48h')
    END
  ) STORED,
  PRIMARY KEY (deadline_id, deadline_kind, recipient_id)
);
CREATE INDEX ON deadline_alerts (settlement_id);
CREATE INDEX ON deadline_alerts (next_alert_at, settlement_id) WHERE next_alert_at IS NOT NULL;
CREATE INDEX recipient_deadlines ON deadline_alerts (recipient_id, involvement, due_at, deadline_id)
  WHERE state = 'Open';

ALTER TABLE deadline_alerts ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON deadline_alerts TO keyday_app;
CREATE POLICY recipient ON deadline_alerts
USING (recipient_id = get_current_user_id() AND state <> 'AccessEnded');

-- The sort key of each settlement in each member's list, so that a page is one index range.
CREATE TABLE settlement_list_entries (
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  user_id uuid NOT NULL,
  is_closed boolean NOT NULL,
  -- The due time of the next deadline, or the time of closing.
  sort_time timestamptz(3) NOT NULL,
  next_deadline_id uuid,
  next_deadline_kind text,
  PRIMARY KEY (settlement_id, user_id)
);
CREATE INDEX settlement_list_order
  ON settlement_list_entries (user_id, is_closed, sort_time, settlement_id);

ALTER TABLE settlement_list_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON settlement_list_entries TO keyday_app;
CREATE POLICY own_entries ON settlement_list_entries USING (user_id = get_current_user_id());

-- A new due time starts a new set of alerts.
CREATE FUNCTION reset_deadline_alerts() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM deadline_alerts WHERE deadline_id = NEW.id AND deadline_kind = TG_ARGV[0];
  RETURN NULL;
END $$;
CREATE TRIGGER reset_deadline_alerts AFTER UPDATE ON tasks FOR EACH ROW
WHEN (OLD.due_at <> NEW.due_at) EXECUTE FUNCTION reset_deadline_alerts('Task');
CREATE TRIGGER reset_deadline_alerts AFTER UPDATE ON stages FOR EACH ROW
WHEN (OLD.due_date IS DISTINCT FROM NEW.due_date) EXECUTE FUNCTION reset_deadline_alerts('Stage');
CREATE TRIGGER reset_deadline_alerts AFTER UPDATE ON settlements FOR EACH ROW
WHEN (OLD.target_date <> NEW.target_date) EXECUTE FUNCTION reset_deadline_alerts('Settlement');

CREATE FUNCTION end_former_member_alerts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- If a deadline's newest alert is deleted unread, it is sent again when the member returns.
  DELETE FROM deadline_alerts
  WHERE settlement_id = NEW.settlement_id AND recipient_id = NEW.user_id AND deadline_id IN (
    SELECT ref_id FROM notifications
    WHERE settlement_id = NEW.settlement_id AND user_id = NEW.user_id AND kind = 'Deadline'
    GROUP BY ref_id HAVING max(event_id) = max(event_id) FILTER (WHERE read_at IS NULL)
  );

  UPDATE deadline_alerts SET state = 'AccessEnded'
  WHERE settlement_id = NEW.settlement_id AND recipient_id = NEW.user_id;

  DELETE FROM settlement_list_entries
  WHERE settlement_id = NEW.settlement_id AND user_id = NEW.user_id;
  RETURN NEW;
END $$;
-- BEFORE, because an AFTER trigger deletes the notifications that this one reads.
CREATE TRIGGER end_former_member_alerts BEFORE UPDATE OF active ON memberships
FOR EACH ROW WHEN (OLD.active AND NOT NEW.active) EXECUTE FUNCTION end_former_member_alerts();

-- Makes both tables match open_deadlines for one settlement. It runs with its owner's rights,
-- because a change affects deadlines and recipients that the actor cannot see.
CREATE FUNCTION sync_deadline_alerts(target_id uuid) RETURNS void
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
