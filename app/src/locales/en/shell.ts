export const shell = {
  tabs: { Today: 'Today', Schedule: 'Schedule', Clients: 'Clients', Messages: 'Messages' },
  failure: {
    unreachable: 'The server cannot be reached. Check your connection and try again.',
    timeout: 'The server is taking too long to answer.',
    refused: 'The server did not accept that.',
    server: 'Something went wrong on the server. Try again in a moment.',
  },
  write: {
    retryTitle: 'That did not finish',
    retry: 'Retry',
    refusedTitle: 'That did not go through',
    fullTitle: 'Not enough room',
    override: 'Book anyway',
  },
  read: {
    offlineTitle: 'You are offline',
    offlineMessage: 'This is not saved on your phone. It will load when you are back online.',
    offlineSince: 'Offline · last updated {{when}}',
    staleSince: 'Could not refresh · last updated {{when}}',
  },
  needsConnection: 'You are offline. This needs a connection.',
  unsent: {
    title_one: '{{count}} change has not been sent',
    title_other: '{{count}} changes have not been sent',
    message:
      'Signing out now loses anything unsent. To keep it, stay signed in until you are back online.',
    confirm: 'Sign out anyway',
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
  clientPicker: {
    search: 'Search clients',
    addNew: 'Add a new client',
    addNamed: 'Add “{{name}}” as a new client',
    noMatch: 'No client matches that search.',
    none: 'No clients to choose from.',
  },
} as const;
