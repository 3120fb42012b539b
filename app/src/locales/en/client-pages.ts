export const clientPages = {
  link: {
    share: 'Share their own page',
    reset: 'Reset the link to their page',
    message:
      "Hi {{name}}, this is your page at {{studio}}. See your classes, book, or say you can't come: {{url}}",
    copied: 'Link copied. Paste it into a message to {{name}}.',
    resetTitle: 'Reset the link for {{name}}?',
    resetMessage:
      'Every link they have stops working, and so does their calendar feed. Do this if a link has reached someone else.',
    resetConfirm: 'Reset',
    resetDone: 'The old links no longer work',
    shareNew: 'Share new link',
  },
  settings: {
    question: 'Who is booked without asking you?',
    ask: 'Nobody',
    covered: 'Clients already in the term',
    anyone: 'Anyone',
    askCost: 'You answer every request. No credit is used until you accept.',
    coveredCost:
      'On their own page, they book make-ups and extra classes at once. This never uses a credit.',
    anyoneCost:
      'Newcomers too, from your public schedule. Each person new to a term uses {{cost}}, for up to {{count}} people in 24 hours. After that they ask you.',
    always: 'When a class is full or you have no credits, people always ask you.',
    howToPay: 'How to pay',
    howToPayField: 'Cash, bank details or a payment link',
    howToPayMissing: 'Tell clients how to pay you',
    howToPayHint: 'Shown to people once they are booked, and beside what they owe.',
    sendLinks: 'Send clients their page',
    sendLinksDetail: "Where each can book or say they can't come",
    linksMessage:
      "Hi {first_name}, you now have your own page at {studio}. See your classes, book, or say you can't come: {my_link}",
  },
  untold: {
    title: 'Yet to be told',
    label_one: '{{name}} is yet to be told',
    label_other: '{{count}} people are yet to be told',
    by: 'Tap to send by {{channel}}',
    inPerson: 'Tell them in person',
    told: 'Mark {{name}} as told',
    done: 'Everyone has been told.',
  },
  changes: {
    title: 'Changes by clients',
    booked: '{{name}} booked',
    cancelled: '{{name}} cancelled',
    away: "{{name}} can't come",
    back: '{{name}} is coming after all',
    termPlace: 'Term place',
    more: '{{count}} changes by clients',
    seen: 'Clear',
    seenAll: 'Clear the changes by clients',
  },
} as const;
