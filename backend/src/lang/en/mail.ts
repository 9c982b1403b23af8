export const mail = {
  reset: {
    subject: 'Reset your Keyday password',
    body: `Open this link on your phone to choose a new password:

keyday://reset-password?token=%{token}

Or paste this code into the app:

%{token}

It works once, for %{minutes} minutes.
If you did not ask for it, ignore this email. Your password is unchanged.
`,
  },
  digest: {
    subject: {
      one: 'You have an unread update in Keyday',
      other: 'You have %{count} unread updates in Keyday',
    },
    kinds: {
      Deadline: { one: '1 deadline to check', other: '%{count} deadlines to check' },
      DocumentRequest: {
        one: '1 document request update',
        other: '%{count} document request updates',
      },
      TaskUpdate: { one: '1 task update', other: '%{count} task updates' },
      Critical: {
        one: '1 important change to a settlement',
        other: '%{count} important changes to a settlement',
      },
    },
    dueTime: '  - %{count} due %{time}',
    overdueTime: '  - %{count} overdue since %{time}',
    body: `%{lines}

Open Keyday to see the details. For your safety, they are never emailed.
Keyday never asks for money or bank details by email.

To stop these emails, open Account, then Notification settings.
`,
  },
}
