export const privacy = {
  title: 'Privacy notice',
  hint: 'Your data and your rights',
  summary:
    'We use your data only to run Keyday. We don’t sell it, show adverts or track you. A document reaches only the buyer and the roles chosen for it. You can export your data or delete your account in the Privacy centre.',
  body: `
# Who is responsible
%{operatorName} (“we”) runs Keyday and is the controller of your personal data under the General Data Protection Regulation (GDPR). For anything in this notice, write to %{operatorEmail}.
Your adviser, lawyer and agent are separately responsible for what they do with your data in their own work, including copies they download.

# What we hold
- **Your account.** Your name, email address, notification settings, when you registered, and a one-way scrambled form (a hash) of your password.
- **Your consents.** Which version of the terms and this notice you accepted and when, and when you turned phone alerts on or off.
- **Your settlements.** The address, price, dates, time zone and holiday region, the members and their roles, invites, and the stages, notes, tasks, comments, requests for more time, queries and messages.
- **Your checklists.** Those that you save, which only you can see.
- **Documents.** Each version of a file, with its name, size, type, title, who may see it, and its reviews. These can include proof of identity and financial records.
- **Activity.** Who did what in a settlement and when, including viewing and downloading documents and opening a task that is assigned to you, and your reminders and notifications with when you read them.
- **Security records.** When each of your sign-ins began and expires, password reset and email confirmation codes, and which kind of email we sent you when. To limit guessing and abuse, we briefly count attempts against a hash of the email address, account or IP address they came from.
Most of this comes from you. Other members may also add data about you, such as a task or a loan offer.
We need your name, email and password to give you an account. The rest is your choice. Please don’t add sensitive details, such as health information, that the purchase doesn’t need.

# Why we use it, and our legal basis
- **To provide Keyday.** Running your account and settlements, sharing documents, and sending reminders, updates and password resets. This is needed for our contract with you (GDPR Article 6(1)(b)).
- **To show alerts on your phone.** We rely on your consent (Article 6(1)(a)).
- **To keep a reliable shared record.** Members have a legitimate interest in a complete history of their purchase, including what they add about other people and what former members did (Article 6(1)(f)).
- **To keep Keyday secure.** We and our users have a legitimate interest in preventing fraud and break-ins (Article 6(1)(f)).
- **To meet our legal duties.** Keeping proof of your consents and answering your requests (Article 6(1)(c)).
We don’t use your data for advertising, analytics or profiling, and we make no automated decisions about you.

# Who can see it
- **Members of your settlement** see your name and role, and its details, stages, tasks, queries and activity. They can also tell whether you have opened a task of yours, and whether you have turned its alerts off. Keyday doesn’t show them your email address or your other settlements.
- **The buyer and the roles chosen for a document** see that document and its activity. The uploader’s role is always included. Other members can’t see that it exists.
- **The buyer controls personal documents:** proof of identity or deposit, a loan offer, and anything they upload as Other. Only the buyer can add the agent to one. A member who joins after the buyer, on someone else’s invite, sees earlier ones only once the buyer approves them.
- **The buyer and the two roles involved** see a document request or a private task, with its comments. If a private task is reassigned, the new role sees its earlier comments too.
- **Someone with an invite code** sees the address, the role offered and who invited them before they join.
- **Our hosting and email providers,** and our staff who run the service, handle data only as needed for that work and on our instructions.
- **Courts and authorities** receive data only where the law requires it.
If a provider handles your data outside the European Economic Area, we rely on an adequacy decision or the European Commission’s standard contractual clauses. Ask us for details or a copy.

# Emails and alerts
We email you a code to confirm your address, and tell your old address when you change it.
We email you a reset code when you ask for one, and a summary of unread updates at most once an hour, or sooner when a deadline is urgent or a member reminds you. While a deadline of yours is overdue, we also remind you on each working day, for up to 14 days. A summary gives only the kind of item, its due time and a link, never an address, amount, name or title. We don’t track whether you open it. You can turn summaries off from the link in each one, or in Notification settings.
Phone alerts are created by the app on your phone, so they don’t pass through a push service. They can show a name, title and address, on your lock screen too if your phone’s settings allow it.

# Your phone
The app saves an encrypted copy of your settlements so that you can read them offline. The cookie notice lists everything it stores. While you are signed in, it also contacts our server from time to time when it is closed, to send your changes and update your alerts. That counts as using your sign-in.
It uses the camera only when you photograph a document, and sees only the photos that you choose from your photo library. It removes location data from both. A file you pick with Choose file is uploaded as it is. The app doesn’t use your location, contacts or microphone.

# How we protect it
Data is encrypted on its way between the app and our server. Each uploaded file is stored encrypted with its own key. We hold those keys, so this is not end-to-end encryption.
The database itself enforces who may see each record. Keyday’s logs record faults, without names, email addresses, IP addresses or anything you wrote.

# How long we keep it
- **Your account, consents and saved checklists:** until you delete them or your account.
- **A settlement and its history:** until its last member deletes their account. Settling or cancelling it doesn’t delete it.
- **A document’s files:** until its uploader deletes it or the settlement is deleted. A deleted document’s title, review comments and activity stay with the settlement.
- **Your notifications:** until you leave that settlement.
- **A sign-in:** until you sign out while online, 30 days without use, or 180 days in all.
- **A password reset code:** until it is used, or 30 minutes.
- **An invite:** it works for 7 days, and is kept for up to 30 days after that.
- **An email confirmation code, and the count of wrong answers at a password reset:** 24 hours.
- **The record that an email was sent:** 7 days. For a change of email, it includes the old and new address.
- **The size of each upload and whether you cancelled it, for your daily limit:** 24 hours.
- **Markers that stop a change being saved twice:** 180 days.
- **Attempt counts, with the hashed email or IP address:** up to about half an hour.
Expired records are cleared every 15 minutes. Deleted data can remain in a backup until that backup is replaced.

# When you delete your account
We erase your name, email address, password, settings, consents, saved checklists, notifications and sign-ins at once. A settlement in which you are the only member is deleted with all its files.
In any other settlement, including one you left earlier, your documents, tasks, comments, messages and activity stay for the other members under the name “Former member”, with the role you held. We don’t rewrite what people typed or uploaded, so your name may still appear inside a message or a file.
You can choose to have the personal documents that you uploaded deleted with your account. You can also delete your other uploads first, or ask us to erase more.

# Your rights
- **Access and portability.** Export your data as a JSON file in the Privacy centre. It has your account, consents, memberships and notifications, the settlements you created, your checklists, tasks, comments, messages and activity, and the details of every file you uploaded. From settlements you have left, it has only what you wrote. Files are downloaded from each document. For anything else we hold, write to us.
- **Correction.** Change your name or email address in Account. Write to us to correct anything else.
- **Erasure.** Delete a document that you uploaded, also in a cancelled settlement. In the Privacy centre, delete your uploads in settlements that you have left, or your account. Or write to us.
- **Withdrawing consent.** Stop phone alerts in the Privacy centre at any time. This doesn’t affect what was done before.
- **Objection and restriction.** You can object to any use that rests on legitimate interests, and ask us to pause using your data while we look into a concern.
Using these rights is free. Write to %{operatorEmail}, and we will answer within one month.

# Complaints
You can complain to the data protection authority where you live or work, or where you think the law was broken. The European authorities are listed at edpb.europa.eu. We would welcome the chance to put things right, but you don’t have to contact us first.

# Children and changes
Keyday is for adults, and we don’t knowingly give accounts to anyone under 18.
A new version of this notice comes with an app update and shows its date at the top. The app shows it to you and records your acceptance. We will tell you before we use your data for a new purpose.
`,
}
