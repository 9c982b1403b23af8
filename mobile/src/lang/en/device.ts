export const device = {
  alertChannel: {
    name: 'Deadlines and updates',
    description: 'Reminders before a deadline, and changes to your settlements',
  },
  markDone: {
    alreadyDone: 'Already done',
    failed: 'Not marked as done',
    reassigned: 'This task is now assigned to %{name}.',
  },
  confirmDate: 'Done',
  photoName: 'Photo %{takenAt}',
  unnamedFile: 'Document',
  scheduleFailure: {
    title: 'Deadline alerts aren’t set',
    body: 'This phone may not alert you while Keyday is closed.',
  },
}
