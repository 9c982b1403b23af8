export const deadlines = {
  filters: { Responsible: 'Mine', Waiting: 'Waiting on others' },
  waitingWithOverdue: 'Waiting on others · %{overdueCount} overdue',
  today: 'Today, %{date}',
  stage: 'Stage',
  waitingOn: 'Waiting on %{name}',
  seen: '%{name} has seen it',
  notSeen: '%{name} has not seen it',
  quote: '%{name}: “%{text}”',
  remindAll: {
    both: 'Remind both',
    all: 'Remind all',
    sent: '%{count} reminded',
    recent: { one: '1 was reminded recently', other: '%{count} were reminded recently' },
    none: 'No overdue task to remind anyone about',
    alertsOff: {
      one: '1 went only to a Keyday inbox, as that person has deadline alerts off.',
      other: '%{count} went only to a Keyday inbox, as deadline alerts are off there.',
    },
    stages: {
      one: '1 overdue stage has no assignee to remind.',
      other: '%{count} overdue stages have no assignee to remind.',
    },
  },
  pending: {
    oldest: { one: 'It has waited %{duration}', other: 'The oldest has waited %{duration}' },
    waited: 'Waiting %{duration}',
    uploader: 'From %{name}',
    Document: {
      title: 'Documents to review',
      count: { one: '1 document to review', other: '%{number} documents to review' },
      empty: {
        title: 'Nothing to review',
        body: 'Documents that you can verify appear here when they are uploaded.',
      },
    },
    Query: {
      title: 'Queries to answer',
      count: { one: '1 query to answer', other: '%{number} queries to answer' },
      empty: {
        title: 'Nothing to answer',
        body: 'Open queries appear here when it’s your turn to reply.',
      },
    },
    goBack: 'Back to My deadlines',
  },
  empty: {
    Responsible: {
      title: 'No deadlines',
      body: 'Your tasks and key dates from every settlement appear here, day by day.',
    },
    Waiting: {
      title: 'You’re not waiting on anyone',
      body: 'Tasks that you give to other people stay here until they are done.',
    },
  },
  showSettlements: 'Go to my settlements',
}
