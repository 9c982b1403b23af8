export const sync = {
  settlementTitle: 'Settlement',
  dismissNotice: 'Dismiss message',
  accountDeleted: 'Your account has been deleted',
  tabs: {
    settlements: 'Settlements',
    deadlines: 'My deadlines',
    SettlementHome: 'Home',
    Stages: 'Stages',
    Tasks: 'Tasks',
    Documents: 'Documents',
    PropertyQueries: 'Queries',
    Activity: 'Activity',
  },
  errors: {
    timeout: 'This is taking too long',
    /** Also shown when the server saved the change and only its response was lost. */
    network: 'No response from Keyday',
    checkConnection: 'Check your connection and try again.',
    unexpected: 'Something went wrong',
    tryAgain: 'Please try again.',
  },
  offline: {
    title: 'You’re offline',
    reason: 'You can do this when you’re back online.',
  },
  partialData: {
    title: 'Only part of this is saved on this phone',
    body: 'The rest will load when you’re back online.',
    currentStage: 'Current stage',
    assignee: 'Responsible',
    notifications: 'Notifications',
    earlierMessages: 'Any earlier messages will load when you’re back online.',
  },
  accessEnded: {
    title: 'You no longer have access to this settlement',
    leftTitle: 'You left this settlement',
    discardedEdits: {
      one: '1 change that hadn’t synced was discarded.',
      other: '%{count} changes that hadn’t synced were discarded.',
    },
  },
  sessionExpired: {
    title: 'Please sign in again',
    body: 'Your session has ended.',
    bodyWithEdits: 'Your changes are saved on this phone and will sync when you do.',
    alertBody: 'This phone gets no deadline alerts until you do.',
  },
  signOut: {
    title: 'Sign out and lose your changes?',
    body: {
      one: '1 change hasn’t synced yet. It will be lost if you sign out now.',
      other: '%{count} changes haven’t synced yet. They will be lost if you sign out now.',
    },
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  failedEdit: {
    message: 'Couldn’t sync “%{title}”',
    retryLabel: 'Retry syncing',
    discard: 'Discard',
    discardBody: 'Your change to “%{title}” hasn’t synced and will be lost.',
  },
  storageFailed: {
    title: 'We couldn’t save this change on your phone',
    body: 'Keep Keyday open until it has synced.',
  },
  restoreFailed: {
    title: 'We couldn’t open the changes saved on this phone',
    body: 'Anything you changed offline hasn’t synced. Close Keyday and open it again.',
  },
}
