export const members = {
  title: 'Members',
  /** For use inside a sentence. */
  roleNouns: { Buyer: 'buyer', Adviser: 'adviser', Lawyer: 'lawyer', Agent: 'agent' },
  roleDescriptions: {
    Buyer: 'The buyer is purchasing the property, and sees every document.',
    Adviser: 'The mortgage adviser arranges the loan and checks the deposit.',
    Lawyer:
      'The lawyer or conveyancer handles the legal checks, the contract and the final payment.',
    Agent: 'The estate agent handles the offer, the inspections and the dates.',
  },
  row: {
    user: '%{name} (you)',
    owner: 'Owner',
    joined: 'Joined %{date}',
    options: 'Options for %{name}',
  },
  offline: 'You can change members when you’re back online',
  ownerManages: '%{name} can invite and remove members',
  transferBeforeLeaving: 'To leave, first make another member the owner',
  noInvitesWhileCancelled: 'Nobody can be invited to a cancelled settlement',
  alone: {
    title: 'It’s just you so far',
    body: 'Invite the others on this purchase, so that everyone sees the same stages and deadlines.',
  },
  approval: {
    title: 'Is %{name} your %{role}?',
    invitedBy: 'Invited by %{name}.',
    invitedByFormerMember: 'Invited by a former member.',
    invitedWithDisclosedCode: 'Joined with your code, which another owner could also see.',
    body: {
      one: 'Your earlier personal document stays hidden from %{name} until you say so.',
      other: 'Your %{count} earlier personal documents stay hidden from %{name} until you say so.',
    },
    approve: { one: 'Yes, share it', other: 'Yes, share them' },
    dismiss: 'Not now',
    dismissLabel: 'Not now, keep them hidden from %{name}',
    dismissed: 'You can approve %{name} later, in Members',
    offline: 'You can approve when you’re back online',
    done: 'Shared with %{name}',
    inviteNote:
      'They see personal documents from before they joined only once the buyer approves them.',
  },
  revoke: {
    action: 'Revoke access',
    help: 'Removes them from this settlement',
    title: 'Revoke access for %{name}?',
    body: 'They lose access at once, and no code made so far lets them back in.',
    tasks:
      'Their open tasks pass to you. A private one that you can’t see goes to a member who can, or else is deleted.',
    requests:
      'Document requests made of them are deleted, and whoever asked is told. What they asked of others stays open.',
    handover:
      '%{name} takes over their open tasks and document requests, including those they set for others.',
    ownHandover:
      'You take over their open tasks and document requests, including those they set for others.',
    invites: 'If they’ve been the owner, invites still open from that time are cancelled.',
    confirm: 'Revoke access',
    done: '%{name} no longer has access',
  },
  departure: {
    successor: 'Who takes over?',
    colleague: 'Fellow %{role}',
    unapproved:
      'Until the buyer approves the successor, requests about earlier personal documents are left out.',
  },
  takeOver: {
    action: 'Take over tasks',
    help: 'Covers for them on this settlement',
    title: 'Take over from %{name}?',
    body: 'You get their open tasks and document requests, with the alerts, including those they set for others. They stay a member, and keep any that you can’t see.',
    done: 'You’ve taken over from %{name}',
  },
  transfer: {
    action: 'Make owner',
    help: 'Hands this settlement over to them',
    title: 'Make %{name} the owner?',
    body: 'You stay a member, but only they can invite people, remove members, or edit or cancel this settlement.',
    done: '%{name} is now the owner',
  },
  leave: {
    action: 'Leave settlement',
    title: 'Leave this settlement?',
    body: 'You lose access at once, and need an invite to come back.',
    tasks:
      'Your open tasks pass to %{name}. A private one that %{name} can’t see goes to a member who can, or else is deleted.',
    requests:
      'Document requests made of you are deleted, and whoever asked is told. What you asked of others stays open.',
    handover:
      '%{name} takes over your open tasks and document requests, including those you set for others.',
    invites: 'If you’ve been the owner, invites still open from that time are cancelled.',
    confirm: 'Leave',
    offline: 'You can leave when you’re back online',
  },
  invite: {
    open: 'Invite',
    title: 'Invite someone',
    role: 'Who are you inviting?',
    singleBuyer:
      'Buying together? Only one buyer can join, because the buyer sees every personal document and decides who else does. That buyer can upload for both.',
    visibleTypes: 'Documents they will see',
    hiddenTypes: 'Hidden unless shared',
    access: 'What the %{role} can see',
    sharedRecords: 'Visible to every member',
    sharedRecordsList: 'Address, price, stages, queries, and tasks that aren’t private',
    submit: 'Create invite code',
    createdTitle: 'The code is ready',
    createdBody:
      'Send it to the %{role}. They open the link you share, or enter the code in Keyday.',
    privacyWarning: 'Anyone with this code can join, so send it privately.',
    done: 'Done',
    forbiddenTitle: 'You can’t invite anyone',
    forbiddenBody: 'Only the owner can, and not while the settlement is cancelled.',
  },
  openInvites: {
    title: { one: 'Open invite', other: 'Open invites' },
    recipient: 'For the %{role}',
    singleUse: 'Works once',
    expiry: 'Expires %{date}',
    codeLabel: 'Invite code %{characters}',
    copy: 'Copy',
    copyLabel: 'Copy the %{role}’s code',
    copied: 'Code copied',
    share: 'Share',
    shareLabel: 'Share the %{role}’s code',
    shareMessage:
      'Join me on Keyday as the %{role} for %{address}:\n%{url}\n\nOr tap “Enter invite code” in the app and use %{code}. It works once, until %{date}.',
    cancelLabel: 'Cancel the %{role}’s invite',
    cancelTitle: 'Cancel this invite?',
    cancelBody: 'The code %{code} will stop working.',
    cancelConfirm: 'Cancel invite',
    cancelDismiss: 'Keep invite',
    cancelled: 'Invite cancelled',
  },
  join: {
    title: 'Join with a code',
    heading: 'Been invited?',
    introduction: 'Type or paste your code. You’ll see the property and your role before you join.',
    code: 'Invite code',
    codeHelp: '6 letters and numbers, such as K7M4XP',
    codeRequired: 'Enter the code that you were sent',
    codeInvalid: 'A code has exactly 6 letters and numbers',
    newCodeHelp: 'A code works once, for 7 days. Whoever invited you can send a new one.',
    continue: 'Continue',
    invitation: '%{name} invited you as',
    submit: 'Join settlement',
  },
}
