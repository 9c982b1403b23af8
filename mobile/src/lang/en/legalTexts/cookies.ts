export const cookies = {
  title: 'Cookie notice',
  hint: 'What your phone stores',
  summary:
    'Keyday uses no cookies, adverts or trackers. It stores only what it needs to keep you signed in, work offline and remind you of deadlines.',
  body: `
# No cookies or trackers
Neither the app nor our server sets cookies. The app has no advertising or analytics tools, doesn’t read your phone’s advertising identifier, and talks only to Keyday’s own server.
The law on cookies also covers other things that an app stores on your phone, so we list them here.

# What the app stores
- **Your sign-in.** The codes that keep you signed in, with your name, email and settings, in your phone’s secure storage. They are removed when you sign out or your sign-in ends.
- **Saved data.** An encrypted copy of your settlements, deadlines, tasks, comments, queries, activity, notifications, consents and document details, for reading offline. Its key is in your phone’s secure storage. The copy is removed when you sign out or your sign-in ends.
- **Changes waiting to sync.** Your task and stage changes, comments, replies, drafts and cancelled uploads, encrypted, until the server has them or you discard them. They are removed if you sign out or someone else signs in.
- **Temporary files.** Files you pick, photograph, view, download or export, in the app’s private storage. The app doesn’t encrypt these. They are removed when you sign out and each time the app starts afresh.
- **Reminders.** If you turn on phone alerts, your phone holds the text and time of upcoming ones. The app also keeps an encrypted note of the alerts and prompts it has already shown. Both are removed when you sign out.
- **An installation code.** A random number created when you allow alerts. It stays in your phone’s secure storage and is never sent anywhere.
- **A note that the app has run before.** It holds nothing about you. Without it, the app erases any sign-in that an earlier installation left behind.

# Why there is no cookie banner
Everything above is strictly necessary for something you have asked the app to do, so it needs no separate consent. We do ask before showing alerts or using the camera.

# Your choices
Sign out in Account to remove your data from this phone. Stop phone alerts in the Privacy centre or in your phone’s settings.
A file that you save or share outside Keyday is yours to look after. Signing out doesn’t remove it.

# Contact
%{operatorName} runs Keyday. Send questions about this notice to %{operatorEmail}.
`,
}
