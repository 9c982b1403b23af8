export const account = {
  title: 'Account',
  settingsSection: 'Settings',
  privacySection: 'Privacy and legal',
  notificationSettings: { title: 'Notification settings', hint: 'Alerts and emails' },
  signOut: 'Sign out',
  signOutNote: 'Signing out removes your saved data and reminders from this phone.',
  appVersion: 'Keyday version %{version}',
  editName: 'Edit your name',
  changePassword: {
    title: 'Change password',
    hint: 'Signs out other phones',
    currentPassword: 'Current password',
    note: 'You’ll stay signed in here, and be signed out on every other phone.',
    submit: 'Change password',
    doneTitle: 'Password changed',
    doneBody: 'Any other phones have been signed out.',
  },
  privacy: {
    title: 'Privacy centre',
    hint: 'Consents, export, deletion',
    consentsSection: 'Your consents',
    dataSection: 'Your data',
  },
  consents: {
    deviceAlerts: 'Phone alerts',
    accepted: 'Accepted %{date}',
    withdrawn: 'Withdrawn %{date}',
    notGiven: 'Not turned on',
    withdraw: 'Withdraw consent',
    withdrawTitle: 'Stop phone alerts?',
    withdrawBody:
      'Your phone won’t remind you of deadlines while Keyday is closed. You’ll still get updates in the app and by email.',
    withdrawConfirm: 'Stop alerts',
    withdrawCancel: 'Keep alerts',
  },
  export: {
    title: 'Get a copy of your data',
    format: 'One JSON file, to save or share',
    body: 'It has your account, consents, settlements, tasks, messages, notifications and the details of your uploads, but not the files. From settlements you’ve left, it has only what you wrote.',
    submit: 'Export my data',
  },
  formerUploads: {
    title: 'Earlier uploads',
    hint: 'In settlements you’re no longer in',
    introduction:
      'You uploaded these to settlements that you left or were removed from. They stay there until you delete them.',
    uploaded: { one: 'Uploaded %{date}', other: '%{count} versions, the last on %{date}' },
    deleteLabel: 'Delete %{name}',
    deleteTitle: 'Delete this upload?',
    deleteBody:
      'Every version of “%{name}” that you uploaded is deleted for good, and the settlement’s activity says so. Versions that others uploaded stay.',
    deleted: 'Upload deleted',
    emptyTitle: 'No earlier uploads',
    emptyBody:
      'If you leave a settlement, what you uploaded there is listed here for you to delete.',
    offline: 'You can see these uploads when you’re back online.',
  },
  deletion: {
    removeDocuments: {
      one: 'Also delete my personal document',
      other: 'Also delete my %{count} personal documents',
    },
    removeDocumentsHint: 'Your uploads such as ID, proof of deposit or a loan offer',
    documentsTitle: { one: '1 personal document', other: '%{count} personal documents' },
    documentsBody: 'Every version that you uploaded, also in settlements that you’ve left.',
    title: 'Delete account',
    hint: 'What goes, what stays',
    warningTitle: 'This can’t be undone',
    warningBody: 'First export your data and download any documents you need.',
    removedSection: 'What goes',
    retainedSection: 'What stays',
    accountTitle: 'Your account',
    accountBody: 'Your name, email, password, settings, consents and notifications.',
    sharedTitle: 'What you shared with others',
    sharedBody:
      'Your documents, messages and activity stay, under the name “Former member”. To remove a document, delete it first.',
    sharedOtherBody:
      'Your other documents, messages and activity stay, under the name “Former member”.',
    outcomes: {
      Deleted: 'You’re its only member, so it’s deleted with all its documents.',
      Transferred:
        '%{name} becomes the owner and gets the open tasks of yours that they can see. Requests made of you are deleted, and open invites are cancelled.',
      Left: 'You leave, and its owner gets the open tasks of yours that they can see. Requests made of you are deleted, and invites from your time as owner are cancelled.',
    },
    offline: 'You can delete your account when you’re back online.',
    continue: 'Continue to delete',
    confirmTitle: 'Delete your account?',
    confirmBody:
      'This permanently deletes the account for %{email}. Enter your password to confirm.',
    submit: 'Delete my account',
  },
}
