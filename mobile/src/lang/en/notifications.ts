export const notifications = {
  title: 'Notifications',
  filters: { all: 'All', unread: 'Unread', deadlines: 'Deadlines' },
  markAllRead: 'Mark all read',
  openSettings: 'Settings',
  unread: 'Unread',
  resolutions: {
    Done: 'Done',
    Moved: 'Moved',
    Deleted: 'Deleted',
    Reassigned: 'Reassigned',
    Cancelled: 'Cancelled',
  },
  empty: {
    all: {
      title: 'No notifications yet',
      body: 'Reminders, new tasks and changes to your settlements appear here.',
    },
    unread: { title: 'You’re all caught up', body: 'You have read every notification.' },
    deadlines: {
      title: 'No deadline reminders yet',
      body: 'They arrive 48 hours and 24 hours before a deadline, earlier ahead of a weekend or holiday, and if it becomes overdue.',
    },
  },
  showAll: 'Show all notifications',
  batch: {
    updates: '%{itemCount} new updates',
    deadlines: '%{itemCount} deadlines to check',
    titles: '%{title} and %{otherCount} more',
  },
  scheduledAlert: {
    title: 'Check your deadline',
    body: '%{title} · set for %{due}',
  },
  prompt: {
    title: 'Never miss a deadline',
    body: 'Get reminders even when Keyday is closed.',
    accept: 'Turn on alerts',
    dismiss: 'Not now',
  },
  settings: {
    title: 'Notification settings',
    offline: 'You can change these when you’re back online.',
    denied: {
      title: 'Notifications are off on this phone',
      body: 'You will still see alerts while Keyday is open. Turn them on to be reminded when it is closed.',
    },
    deviceSection: 'On this phone',
    deviceAlerts: 'Phone alerts',
    deviceAlertsHint: 'Reminders while Keyday is closed',
    deviceAlertsBlocked: 'Blocked in your device settings',
    exactAlarms:
      'On Android 14 and later, alerts can arrive a little late. To get them on time, allow “Alarms & reminders” for Keyday.',
    kindsSection: 'Tell me about',
    kinds: {
      Deadline: { title: 'Deadlines', hint: 'Due soon, overdue, or a member’s reminder' },
      TaskUpdate: { title: 'Task updates', hint: 'Changes, comments and more time' },
      DocumentRequest: { title: 'Document requests', hint: 'When a document is needed' },
      Approval: { title: 'Approvals', hint: 'Uploads, reviews and their results' },
      StageChange: { title: 'Stage changes', hint: 'Started, completed or blocked' },
      Query: { title: 'Queries', hint: 'New questions and replies' },
    },
    kindsNote:
      'Anything you turn off still appears in Notifications, without a count on the bell. Other members can see if Deadlines is off. You are always told about major changes, such as a new settlement date.',
    emailSection: 'Also by email',
    email: 'Deadlines and updates',
    emailHint: 'The kinds you leave on, never with addresses or amounts',
  },
}
