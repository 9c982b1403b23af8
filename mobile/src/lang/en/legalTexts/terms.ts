export const terms = {
  title: 'Terms of use',
  hint: 'What you and we agree to',
  summary:
    'Keyday keeps everyone on a purchase in step. It doesn’t give legal or financial advice, handle money or replace your contract. What you add stays yours, and you can leave at any time.',
  body: `
# Who this agreement is with
Keyday is provided by %{operatorName} (“we”). You can reach us at %{operatorEmail}.
These terms apply from the moment you create an account. The privacy notice explains how we handle personal data.

# What Keyday does
Keyday is a shared record of a property purchase, which we call a settlement. The buyer, mortgage advisers, lawyers and agents use it to track stages, tasks and deadlines, ask questions and share documents.
- **It gives no advice.** Explanations in the app are general. Your own adviser, lawyer and agent are responsible for their work.
- **It handles no money.** A completed stage records what a member says has happened. It doesn’t make a payment or transfer a property.
- **It doesn’t change your contract.** Moving a date in Keyday doesn’t move a date you have legally agreed.
- **It doesn’t check who people are.** We don’t verify a member’s name, role or qualifications. “Verified” on a document is the judgement of the member who reviewed it.

# Your account
You must be 18 or over. Use your real name and an email address that is yours.
An account is for one person. Keep your password to yourself. If you think someone else knows it, change it straight away, which signs out your other phones, and tell us.

# Sharing a settlement
The owner of a settlement invites and removes its members. Anyone who has an invite code can use it to join, so give it only to the person it is meant for.
Every member can see the settlement’s details, stages and queries, and every task that isn’t private or a document request. A document can be seen by the buyer and by the roles chosen for it, including people who join in those roles later. Someone who joins after the buyer, on another member’s invite, sees earlier personal documents only once the buyer approves them.
Members can download the documents they can see. We can’t take back a copy that someone has downloaded.

# Deadlines and reminders
Reminders depend on the dates that members enter, on your settings and on your phone, email and connection. They can arrive late or not at all. Meeting your legal and financial deadlines remains your responsibility.
While you are offline the app shows saved data, which may be out of date. Others see your changes only once they have synced.

# Protect your payments
Criminals target home buyers with false bank details. Before you send money, confirm the details by phone, on a number you already trust. Do this even if the details appear in Keyday.
We will never ask you for your password or bank details, or ask you to send a deposit.

# Your content
What you write and upload stays yours. You allow us to store it and show it to the members who may see it, only so that we can provide Keyday.
Add only what you have the right to share and what the purchase needs. Keep your own copy of anything important. If you are a professional, Keyday doesn’t replace the records you are required to keep.

# Fair use
You must not:
- pretend to be someone else, or to hold a role you don’t
- add anything unlawful, forged, abusive or harmful to other people’s devices
- try to reach accounts, settlements or documents that haven’t been shared with you
- overload the service or work around its limits

# Availability
We provide Keyday with reasonable care and skill, but can’t promise that it will always be available or free of faults. We may update it, and you may need a newer version of the app to keep using it.

# Ending this agreement
You can delete your account at any time in the Privacy centre. The app first shows what will be deleted and what will stay with other members.
We may suspend or close an account that seriously or repeatedly breaks these terms. We will say why, unless the law prevents us, and you can ask us to reconsider. If we decide to close Keyday, we will give you reasonable time to save your data.

# Our responsibility
We are responsible for loss that is a foreseeable result of our breaking these terms or failing to take reasonable care. We are not responsible for what other members do, say or upload, or for events outside our reasonable control.
If you use Keyday for your business, we are not responsible for lost profit or business.
Nothing here limits liability that the law doesn’t allow us to limit, such as for fraud or for death or injury caused by negligence, or takes away your rights as a consumer.

# Changes and disputes
A new version of these terms comes with an app update and shows its date at the top. The app asks you to accept it, and the Privacy centre shows the version you accepted. A change never applies to the past.
If something goes wrong, or you want to report content, write to %{operatorEmail}.
The law of the country where we are established applies. If you are a consumer, you keep the protection of the law where you live, and can go to the courts there.
`,
}
