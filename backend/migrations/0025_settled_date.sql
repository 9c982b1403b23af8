-- The day on which a Settled purchase really settled. closed_at is when a member recorded that,
-- which can be days later.
ALTER TABLE settlements ADD settled_date date;

UPDATE settlements SET settled_date = least(target_date, (closed_at AT TIME ZONE time_zone)::date)
WHERE status = 'Settled';
