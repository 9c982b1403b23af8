export const propertyQueries = {
  statuses: { open: 'Open', resolved: 'Resolved' },
  visibility: 'All members can see this',
  readOnly: 'This settlement is cancelled, so its queries are read-only.',
  list: {
    create: 'New query',
    unread: 'Unread',
    lastMessage: '%{name}: %{body}',
    empty: {
      open: {
        title: 'No open queries',
        body: 'Ask anything about the property, and everyone on the purchase can answer.',
      },
      resolved: {
        title: 'No resolved queries',
        body: 'A query moves here once it is marked resolved.',
      },
    },
    showOpen: 'Show open queries',
  },
  form: {
    screenTitle: 'New query',
    title: 'Question',
    titleHint: 'For example: Is the garden shed included?',
    titleRequired: 'Write your question',
    body: 'Details',
    bodyRequired: 'Add a few details',
    visibility:
      'All members can see this query and its replies. Put financial and identity papers in Documents, where you choose who sees them.',
    submit: 'Post query',
    offline: 'You can post this when you’re back online.',
  },
  thread: {
    screenTitle: 'Query',
    resolve: 'Resolve',
    reopen: 'Reopen',
    resolved: 'Query resolved',
    reopened: 'Query reopened',
    resolverHint: {
      open: 'The buyer or whoever asked can resolve this.',
      resolved: 'The buyer or whoever asked can reopen this.',
    },
    reply: 'Write a reply',
    send: 'Send',
    sending: 'Sending…',
    waiting: 'Sends when you’re back online',
    notSent: 'Not sent',
    retry: 'Retry message',
    discard: 'Discard message',
    closed: 'This settlement is cancelled, so you can’t reply.',
  },
}
