CREATE DOMAIN member_role AS text CHECK (VALUE IN ('Buyer', 'Adviser', 'Lawyer', 'Agent'));
CREATE DOMAIN visible_roles AS text[]
  CHECK (VALUE <@ '{Buyer, Adviser, Lawyer, Agent}' AND VALUE @> '{Buyer}');

CREATE TABLE settlements (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  address text NOT NULL,
  search_text text NOT NULL,
  price bigint CHECK (price >= 0),
  currency text NOT NULL,
  target_date date NOT NULL,
  time_zone text NOT NULL,
  status text NOT NULL DEFAULT 'Active' CHECK (status IN ('Active', 'Settled', 'Cancelled')),
  progress smallint NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 100),
  cancellation_reason text,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  CHECK ((status = 'Active') = (closed_at IS NULL))
);

-- A user who leaves and joins again has two rows.
CREATE TABLE memberships (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role member_role NOT NULL,
  joined_at timestamptz(3) NOT NULL,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON memberships (settlement_id);
CREATE INDEX ON memberships (user_id) WHERE NOT active;
CREATE UNIQUE INDEX one_active_membership ON memberships (user_id, settlement_id) INCLUDE (role)
  WHERE active;
CREATE UNIQUE INDEX one_active_buyer ON memberships (settlement_id) WHERE active AND role = 'Buyer';

CREATE TABLE invites (
  code text PRIMARY KEY,
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  role member_role NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  -- The creator and each later owner. The invite is deleted when one of them departs, because
  -- they could use its code to return.
  disclosed_to uuid[] NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  used_by uuid REFERENCES users
);
CREATE INDEX ON invites (settlement_id, expires_at);

CREATE TABLE stages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  stage_order smallint NOT NULL CHECK (stage_order BETWEEN 1 AND 9),
  key text NOT NULL,
  owner_role member_role NOT NULL,
  status text NOT NULL DEFAULT 'Pending'
    CHECK (status IN ('Pending', 'InProgress', 'Complete', 'Blocked')),
  blocked_reason text,
  due_date date,
  note text NOT NULL DEFAULT '',
  completed_at timestamptz(3),
  completed_by uuid REFERENCES users,
  UNIQUE (settlement_id, stage_order),
  CHECK ((status = 'Blocked') = (blocked_reason IS NOT NULL))
);

-- The instant at which a date-only deadline falls due.
CREATE FUNCTION get_due_time(due_date date, time_zone text) RETURNS timestamptz
LANGUAGE sql IMMUTABLE
RETURN (due_date + time '17:00') AT TIME ZONE time_zone;

-- The only view that runs with its owner's rights, so that the policy on memberships can use it
-- without recursion.
CREATE VIEW current_memberships AS
SELECT settlement_id, role FROM memberships WHERE user_id = get_current_user_id() AND active;
GRANT SELECT ON current_memberships TO keyday_app;

-- In every policy, OFFSET 0 keeps the subquery an index lookup for each row. Without it the
-- planner may hash all of the user's memberships, at a cost that grows with their number.
ALTER TABLE settlements ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE ON settlements TO keyday_app;
CREATE POLICY members ON settlements USING (
  EXISTS (SELECT FROM current_memberships WHERE settlement_id = settlements.id OFFSET 0)
);

ALTER TABLE memberships ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON memberships TO keyday_app;
CREATE POLICY members ON memberships USING (
  EXISTS (SELECT FROM current_memberships WHERE settlement_id = memberships.settlement_id OFFSET 0)
);

ALTER TABLE invites ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (disclosed_to), DELETE ON invites TO keyday_app;
CREATE POLICY settlement_owner ON invites USING (
  EXISTS (
    SELECT FROM settlements
    WHERE id = invites.settlement_id AND owner_id = get_current_user_id() OFFSET 0
  )
);

ALTER TABLE stages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE ON stages TO keyday_app;
CREATE POLICY members ON stages USING (
  EXISTS (SELECT FROM current_memberships WHERE settlement_id = stages.settlement_id OFFSET 0)
);
