CREATE DOMAIN document_type AS text CHECK (VALUE IN (
  'DepositProof', 'Identity', 'LoanOffer', 'TitleDeed', 'Contract', 'SettlementStatement', 'Other'
));

-- A deleted task keeps its row, because its events take their visibility from it.
CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  settlement_id uuid NOT NULL REFERENCES settlements ON DELETE CASCADE,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('General', 'DocumentRequest', 'Inspection')),
  assignee_id uuid NOT NULL REFERENCES users,
  creator_id uuid NOT NULL REFERENCES users,
  due_at timestamptz(3) NOT NULL,
  location text,
  linked_doc_type document_type,
  visible_roles visible_roles NOT NULL,
  created_at timestamptz(3) NOT NULL,
  done_at timestamptz(3),
  deleted_at timestamptz(3),
  CHECK ((kind = 'DocumentRequest') = (linked_doc_type IS NOT NULL))
);
CREATE INDEX ON tasks (settlement_id, due_at, id);
CREATE INDEX ON tasks (settlement_id, done_at, id) WHERE done_at IS NOT NULL;

ALTER TABLE tasks ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON tasks TO keyday_app;
CREATE POLICY visible_roles ON tasks USING (
  EXISTS (
    SELECT FROM current_memberships
    WHERE settlement_id = tasks.settlement_id AND role = ANY (tasks.visible_roles) OFFSET 0
  )
);
