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
