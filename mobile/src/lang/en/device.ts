export const device = {
  alertChannel: {
    name: 'Deadlines and updates',
    description: 'Reminders before a deadline, and changes to your settlements',
  },
  datePicker: { cancel: 'Cancel', confirm: 'Done' },
  photoName: 'Photo %{takenAt}',
  unnamedFile: 'Document',
}
