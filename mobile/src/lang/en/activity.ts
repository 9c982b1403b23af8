export const activity = {
  filters: {
    All: 'All',
    Stage: 'Stages',
    Task: 'Tasks',
    Document: 'Documents',
    Query: 'Queries',
    Member: 'Members',
    Settlement: 'Settlement',
  },
  dueChange: '%{from} → %{to}',
  noDate: 'No date',
  empty: {
    title: 'Nothing here yet',
    body: 'Every action is recorded here, with who did it and when.',
    showAll: 'Show all activity',
  },
  auditNote: 'Entries can’t be edited or deleted',
  history: {
    title: 'History',
    showEarlier: 'Show earlier',
  },
}
