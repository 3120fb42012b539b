export const signups = {
  title: 'Sign-up requests',
  help: 'People ask for a place on your public schedule. Nothing is booked, and no credit is used, until you accept.\n\nRequests for a full class are its waiting list. When a place comes free, whoever has waited longest moves to the top.',
  seeAll: 'See all {{count}}',
  emptyTitle: 'No requests waiting',
  emptyMessage: 'They arrive here when someone signs up on your public schedule.',
  emptyAction: 'Share your schedule',
  groups: { freed: 'A place has come free', open: 'To answer', waiting: 'Waiting list' },
  askedFor: {
    session: '{{name}} · {{time}}\nOne session on {{day}}',
    term: '{{name}} · {{time}}\nTerm place from {{day}}',
  },
  asked: 'Asked {{date}}',
  freed: 'Place free · waited longest',
  freedNext: 'Place free · next in line',
  position: 'No. {{position}} in line',
  booked: 'Already booked',
  accept: 'Accept',
  acceptFull: 'Accept anyway',
  acceptDropIn: 'Accept as a drop-in',
  usePack: 'Accept on their pack',
  decline: 'Decline',
  tell: {
    accepted: '{{name}} is booked',
    declined: 'Request from {{name}} declined',
    byMessage: {
      message: 'They are waiting to hear from you. Send a message?',
      confirm: 'Write message',
    },
    inPerson: {
      message: 'They are waiting to hear from you, but have not agreed to messages.',
      confirm: 'See their details',
    },
    skip: 'Not now',
  },
  reply: {
    session: '{{name}} on {{day}} at {{time}}',
    term: '{{name}} for the term, from {{day}} at {{time}}',
    accepted: 'Hi {first_name}, you are booked for {{place}}. See you there!',
    declined:
      'Hi {first_name}, thank you for asking. Sorry, I cannot offer you a place in {{place}}.',
  },
} as const;
