export const stages = {
  title: 'Stage',
  position: 'Stage %{order} of %{stageCount}',
  statuses: {
    Pending: 'Pending',
    InProgress: 'In Progress',
    Complete: 'Complete',
    Blocked: 'Blocked',
  },
  stepper: {
    label: 'All stages, %{completeCount} of %{stageCount} complete',
    blocked: '%{blockedCount} blocked',
  },
  list: {
    headings: {
      Active: 'Settles %{date}',
      Settled: 'Settled %{date}',
      Cancelled: 'Was to settle %{date}',
    },
    completed: '%{role} · %{date}',
    due: '%{role} · Due\u00a0%{date}',
  },
  guide: {
    title: 'About this stage',
    whatHappens: 'What happens',
    yourPart: 'What you need to do',
    buyerPart: 'What the buyer is asked to do',
  },
  /** `goal` follows "It’s your turn to". */
  descriptions: {
    PreApproval: {
      whatHappens: 'A lender looks at income and savings, and says how much it is willing to lend.',
      buyerPart: 'Upload your ID, and send your adviser the payslips and statements they ask for.',
      goal: 'confirm how much a lender will offer',
    },
    OfferAccepted: {
      whatHappens: 'The agent takes the offer to the seller and confirms when a price is agreed.',
      buyerPart: 'Tell the agent your offer and any conditions, and get the answer in writing.',
      goal: 'get the seller’s answer to the offer',
    },
    DepositPaid: {
      whatHappens: 'Part of the price is paid up front and held safely until settlement day.',
      buyerPart: 'Pay the deposit, then upload the receipt or bank statement for your adviser.',
      goal: 'check that the deposit is paid',
    },
    FinanceCleared: {
      whatHappens:
        'The lender values the property and confirms the loan once its conditions are met.',
      buyerPart: 'Sign the loan offer, and arrange what it asks for, such as home insurance.',
      goal: 'clear the lender’s last conditions',
    },
    TitleSearch: {
      whatHappens:
        'The lawyer checks that the seller owns the property, and that no debt or dispute comes with it.',
      buyerPart: 'Read what your lawyer finds, and open a query about anything that is unclear.',
      goal: 'check who legally owns the property',
    },
    ContractsSigned: {
      whatHappens: 'Buyer and seller sign the contract, which makes the sale legally binding.',
      buyerPart: 'Go through the contract with your lawyer, and sign only when you understand it.',
      goal: 'get the contract signed',
    },
    Inspection: {
      whatHappens: 'The agent arranges a last visit to check that the property is as agreed.',
      buyerPart: 'Go to the visit, and tell your lawyer at once if anything is damaged or missing.',
      goal: 'arrange the final inspection',
    },
    StatementIssued: {
      whatHappens: 'The lawyer adds up the price, taxes and fees, and shows what is left to pay.',
      buyerPart: 'Check the figures, and have the balance ready a few days before settlement.',
      goal: 'work out the final amount to pay',
    },
    FundsReleased: {
      whatHappens: 'The lawyer sends the money to the seller, and the property changes hands.',
      buyerPart:
        'Wait for your lawyer to confirm the payment, then collect your keys from the agent.',
      goal: 'send the money to the seller',
    },
  },
  current: {
    title: 'Now: %{stage}',
    blockedTitle: '%{stage} is blocked:',
    actors: 'with %{names}',
    user: 'you',
    vacantRole: 'no %{role} yet',
    due: 'due %{date}',
    overdue: 'overdue since %{date}',
  },
  owner: {
    role: '%{role} · Leads this stage',
    vacant: 'No %{role} yet',
    substitute: { user: 'You lead it for now', member: '%{name} leads it for now' },
    invite: 'Invite',
  },
  completion: {
    completedBy: 'Completed by %{name}',
    completedByUser: 'Completed by you',
    completed: 'Completed',
    done: '%{stage} is complete',
  },
  dueDate: {
    label: 'Due date',
    none: 'No due date',
    noReminders: 'No reminders are sent',
    schedulers: '%{names} can set the date',
    set: 'Set',
    setLabel: 'Set due date',
    change: 'Change',
    changeLabel: 'Change due date',
    pick: 'Pick a new date',
    remove: 'Remove due date',
    removeHelp: 'Reminders for this stage will stop',
  },
  actions: {
    complete: 'Mark as complete',
    start: 'Start stage',
    resume: 'Resume',
    reset: 'Back to Pending',
    announcements: {
      InProgress: '%{stage} is in progress',
      Pending: '%{stage} is back to Pending',
    },
    block: 'Mark as blocked',
    editReason: 'Edit reason',
    reopen: 'Reopen stage',
    editors: '%{names} can update this stage',
    cancelled: 'Read-only, because the settlement is cancelled',
  },
  block: {
    title: 'What is holding this up?',
    reason: 'Reason',
    reasonHelp: 'All members will see this',
    noticeTitle: 'Why it is blocked',
  },
  order: {
    title: 'Complete earlier stages first',
    body: '%{stage} has not started. %{names} can complete it.',
    open: 'Open %{stage}',
  },
  memberNotification: {
    immediate: 'All members will be told.',
    afterSync: 'Members won’t know until this has synced.',
  },
  release: {
    title: 'Have the funds been released?',
    body: 'This marks the purchase as settled.',
    late: 'The settlement date stays %{date}. If it settled on another day, change that on Home afterwards.',
    unfinished: {
      one: 'This stage is not finished:',
      other: 'These stages are not finished:',
    },
    unfinishedStage: '• %{stage} (%{status})',
    confirm: 'Yes, mark as settled',
    cancel: 'Not yet',
  },
  settledDate: {
    change: 'Change',
    changeLabel: 'Change settlement date',
    question: 'When did it settle?',
    saved: 'Recorded as settled on %{date}',
  },
  reopen: {
    title: 'Reopen %{stage}?',
    body: 'It goes back to In Progress.',
    settledBody: 'It goes back to In Progress, and the settlement becomes active again.',
    confirm: 'Reopen',
  },
  noMortgage: {
    action: 'No mortgage needed',
    title: 'Buying without a loan?',
    body: 'Then this stage can be completed now.',
    note: 'No mortgage needed',
  },
  bankWarning: {
    title: 'Confirm bank details by phone',
    body: 'Before you pay, call your lawyer on a number you already know. Never trust bank details sent by email or message.',
  },
  note: {
    title: 'Note',
    add: 'Add note',
    edit: 'Edit note',
    empty: 'No note yet.',
    visibility: 'All members can see this note',
    submit: 'Save note',
  },
  documents: {
    title: 'Linked documents',
    upload: 'Upload',
    seeAll: 'See all %{documentCount}',
    empty: 'Nothing to show yet',
  },
}
