ALTER TABLE tasks
  ADD description text,
  -- A document request is private whatever this holds.
  ADD is_private boolean NOT NULL DEFAULT false,
  -- When the assignee first opened the task since it was assigned or moved.
  ADD seen_at timestamptz(3),
  ADD reminded_at timestamptz(3),
  ADD reminded_by uuid REFERENCES users,
  -- The assignee's open extension request. Its events are the record of closed ones.
  ADD extension_due_at timestamptz(3),
  ADD extension_reason text,
  ADD CHECK ((reminded_at IS NULL) = (reminded_by IS NULL)),
  ADD CHECK ((extension_due_at IS NULL) = (extension_reason IS NULL));

-- An existing task counts as seen if its assignee made its last assignment or move, or has read a
-- notification about it from then on.
UPDATE tasks
SET seen_at = CASE WHEN changes.actor_id = assignee_id THEN changes.created_at ELSE (
  SELECT min(read_at) FROM notifications
  WHERE (settlement_id, user_id, ref_id) = (tasks.settlement_id, assignee_id, tasks.id)
    AND event_id >= changes.id
) END
FROM (
  SELECT DISTINCT ON (ref_id) ref_id, id, actor_id, created_at FROM activity_events
  WHERE type IN ('TaskCreated', 'DocumentRequested', 'TaskMoved', 'TaskReassigned')
  ORDER BY ref_id, id DESC
) AS changes
WHERE changes.ref_id = tasks.id AND done_at IS NULL AND deleted_at IS NULL;

-- A trigger, so that it also covers a move of the settlement date and a member's departure.
CREATE FUNCTION reset_assignee_state() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.extension_due_at := NULL;
  NEW.extension_reason := NULL;
  IF (NEW.assignee_id, NEW.due_at) <> (OLD.assignee_id, OLD.due_at) THEN
    NEW.seen_at := NULL;
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER reset_assignee_state BEFORE UPDATE ON tasks FOR EACH ROW
WHEN (
  (NEW.assignee_id, NEW.due_at, NEW.done_at, NEW.deleted_at)
    IS DISTINCT FROM (OLD.assignee_id, OLD.due_at, OLD.done_at, OLD.deleted_at)
)
EXECUTE FUNCTION reset_assignee_state();

CREATE TABLE task_comments (
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (task_id, id)
);
CREATE INDEX ON task_comments (task_id, sequence_id) INCLUDE (author_id);

ALTER TABLE task_comments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON task_comments TO keyday_app;
CREATE POLICY visible_task ON task_comments USING (
  EXISTS (SELECT FROM tasks WHERE id = task_comments.task_id OFFSET 0)
);
