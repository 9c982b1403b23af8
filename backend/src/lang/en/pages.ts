import type { AppLink } from '../../schemas/appLinks.js'

interface PageText {
  heading: string
  body: string
}

/** The page that a link from an email or an invite shows in a browser. */
export const pages = {
  appLinks: {
    record: {
      heading: 'See it in Keyday',
      body: 'For your safety, the details are only in the app.',
    },
    deadlines: {
      heading: 'See your deadlines',
      body: 'For your safety, the details are only in the app.',
    },
    notifications: {
      heading: 'See your updates',
      body: 'For your safety, the details are only in the app.',
    },
    'notification-settings': {
      heading: 'Choose what you hear about',
      body: 'Turn emails and each kind of update on or off in Notification settings.',
    },
    join: {
      heading: 'You’re invited to a settlement',
      body: 'Keyday keeps a home purchase’s deadlines, tasks and documents in one place. Sign in or create an account in the app, and your invite code is filled in.',
    },
    'confirm-email': {
      heading: 'Confirm your email in the app',
      body: 'Open Keyday on the phone where you’re signed in. You can also type the code from the email there.',
    },
    'reset-password': {
      heading: 'Choose a new password',
      body: 'You choose it in the app. You can also paste the code from the email there.',
    },
  } satisfies Record<AppLink['path'], PageText>,
  unknownLink: {
    heading: 'This link is incomplete',
    body: 'Part of it may have been cut off. Try the link in the message again, or go straight to the app.',
  },
  unsubscribe: {
    heading: 'Stop these emails?',
    body: 'Keyday will no longer email you about deadlines and updates. You’ll still find them in the app.',
    submit: 'Stop these emails',
    choose: 'Choose which to get',
  },
  unsubscribed: {
    heading: 'Emails are off',
    body: 'You’ll still get emails about your account, such as a password reset. You can turn the others back on in Notification settings.',
  },
  invalidUnsubscribe: {
    heading: 'This link no longer works',
    body: 'Use the link in a newer email, or turn email off in the app’s Notification settings.',
  },
  failure: {
    heading: 'That didn’t go through',
    body: 'Keyday isn’t available right now. Reload this page in a few minutes to try again.',
  },
  openApp: 'Open Keyday',
  phoneHint: 'Keyday is a phone app. On a computer, open this link on your phone instead.',
  install: {
    heading: 'Don’t have the app yet?',
    body: 'Install Keyday, then open this link again.',
    appStore: 'Get it on the App Store',
    playStore: 'Get it on Google Play',
  },
  safety: 'Keyday never asks for your password, money or bank details on a web page.',
}
