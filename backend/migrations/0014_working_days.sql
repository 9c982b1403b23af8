-- A region of date-holidays, such as IE or GB-SCT. Null if only weekends are non-working days.
ALTER TABLE settlements ADD COLUMN holiday_region text;

-- All pending migrations share one transaction, in which no statement may name a new enum value.
-- The ELSE branches below are LastWorkingDay.
ALTER TYPE alert_threshold ADD VALUE 'LastWorkingDay' BEFORE 'Due48h';

ALTER TABLE deadline_alerts DROP COLUMN next_alert_at;
DROP FUNCTION get_alert_time;

CREATE FUNCTION get_alert_time(
  due_at timestamptz, last_working_day_alert_at timestamptz, threshold alert_threshold
) RETURNS timestamptz
LANGUAGE sql IMMUTABLE
RETURN CASE threshold
  WHEN 'Overdue' THEN due_at
  WHEN 'Due24h' THEN (due_at AT TIME ZONE 'UTC' - interval '24 hours') AT TIME ZONE 'UTC'
  WHEN 'Due48h' THEN (due_at AT TIME ZONE 'UTC' - interval '48 hours') AT TIME ZONE 'UTC'
  ELSE last_working_day_alert_at
END;

-- Null if the 48 h or the 24 h alert falls on a working day. rules/alertTimes.ts computes it.
ALTER TABLE deadline_alerts ADD COLUMN last_working_day_alert_at timestamptz(3);

-- No existing settlement has holidays, so the last working day is a Friday.
WITH local_dates AS MATERIALIZED (
  SELECT DISTINCT settlement_id, due_at, time_zone,
    (get_alert_time(due_at, NULL, 'Due48h') AT TIME ZONE zones.name)::date AS first_date,
    (get_alert_time(due_at, NULL, 'Due24h') AT TIME ZONE zones.name)::date AS second_date
  FROM deadline_alerts
  JOIN settlements ON settlements.id = settlement_id
  JOIN pg_timezone_names AS zones ON lower(zones.name) = lower(time_zone)
  WHERE state = 'Open'
)
UPDATE deadline_alerts AS alerts
SET last_working_day_alert_at =
  (first_date - (extract(isodow FROM first_date)::int - 5) + time '09:00') AT TIME ZONE time_zone
FROM local_dates
WHERE (alerts.settlement_id, alerts.due_at) = (local_dates.settlement_id, local_dates.due_at)
  AND extract(isodow FROM first_date) > 5 AND extract(isodow FROM second_date) > 5;

ALTER TABLE deadline_alerts ADD COLUMN next_alert_at timestamptz GENERATED ALWAYS AS (
  CASE
    WHEN state <> 'Open' OR last_sent_threshold = 'Overdue' THEN NULL
    WHEN NOT receives_reminders OR last_sent_threshold = 'Due24h' THEN due_at
    WHEN last_sent_threshold = 'Due48h' THEN get_alert_time(due_at, NULL, 'Due24h')
    WHEN last_sent_threshold IS NULL AND last_working_day_alert_at IS NOT NULL
      THEN last_working_day_alert_at
    ELSE get_alert_time(due_at, NULL, 'Due48h')
  END
) STORED;
CREATE INDEX ON deadline_alerts (next_alert_at, settlement_id) WHERE next_alert_at IS NOT NULL;

-- The next two functions run with their owner's rights, because the actor of a write sees only
-- their own rows of deadline_alerts.
CREATE FUNCTION list_last_working_day_alerts(target_id uuid, due_after timestamptz)
RETURNS TABLE (due_at timestamptz, alert_at timestamptz, time_zone text, holiday_region text)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT DISTINCT alerts.due_at, alerts.last_working_day_alert_at,
    settlements.time_zone, settlements.holiday_region
  FROM deadline_alerts AS alerts JOIN settlements ON settlements.id = alerts.settlement_id
  WHERE alerts.settlement_id = target_id AND alerts.state = 'Open' AND alerts.due_at > due_after;
END $$;

CREATE FUNCTION save_last_working_day_alerts(
  target_id uuid, due_times timestamptz[], alert_times timestamptz[]
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE deadline_alerts
  SET last_working_day_alert_at = alert_times[array_position(due_times, due_at)]
  WHERE settlement_id = target_id AND due_at = ANY (due_times);
END $$;
