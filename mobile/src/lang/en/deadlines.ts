export const deadlines = {
  filters: { Responsible: 'Mine', Waiting: 'Waiting on others' },
  waitingWithOverdue: 'Waiting on others · %{overdueCount} overdue',
  today: 'Today, %{date}',
  stage: 'Stage',
  waitingOn: 'Waiting on %{name}',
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
