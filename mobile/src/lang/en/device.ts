export const device = {
  alertChannel: {
    name: 'Deadlines and updates',
    description: 'Reminders before a deadline, and changes to your settlements',
  },
  confirmDate: 'Done',
  photoName: 'Photo %{takenAt}',
  unnamedFile: 'Document',
}
