-- The id that the creating form sent. A cancelled invite shares it with its replacement.
ALTER TABLE invites ADD COLUMN submission_id uuid;

-- A resubmitted form corrects its query's title and first message.
GRANT UPDATE (title) ON property_queries TO keyday_app;
GRANT UPDATE (body) ON query_messages TO keyday_app;
CREATE POLICY author_updates ON query_messages AS RESTRICTIVE FOR UPDATE
USING (author_id = get_current_user_id());
