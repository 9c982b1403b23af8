-- The present and former members who share their first name with another. It is stored, because
-- every row of a feed needs it. models/renames.ts updates it on a join and on a rename.
ALTER TABLE settlements ADD namesake_ids uuid[] NOT NULL DEFAULT '{}';

CREATE FUNCTION get_namesake_ids(target_id uuid) RETURNS uuid[] LANGUAGE sql STABLE
RETURN ARRAY(
  SELECT unnest(array_agg(DISTINCT user_id)) AS user_id
  FROM memberships WHERE settlement_id = target_id
  GROUP BY lower(split_part(get_display_name(user_id), ' ', 1))
  HAVING count(DISTINCT user_id) > 1
  ORDER BY 1
);

UPDATE settlements SET namesake_ids = get_namesake_ids(id) WHERE get_namesake_ids(id) <> '{}';
