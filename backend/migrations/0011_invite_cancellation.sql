ALTER TABLE invites
  -- A cancelled invite keeps its row, so that its code is told apart from a guess.
  ADD cancelled_at timestamptz(3),
  -- The members who were revoked while the invite was open. It does not admit them.
  ADD revoked_user_ids uuid[] NOT NULL DEFAULT '{}';

REVOKE DELETE ON invites FROM keyday_app;
GRANT UPDATE (cancelled_at, revoked_user_ids) ON invites TO keyday_app;

-- An existing invite was created 168 hours before it expires.
UPDATE invites
SET revoked_user_ids = ARRAY(
  SELECT DISTINCT subject_id FROM activity_events
  WHERE settlement_id = invites.settlement_id AND type = 'MemberRevoked'
    AND created_at >= invites.expires_at - interval '168 hours'
)
WHERE used_by IS NULL;
