export const forms = {
  answers: {
    title: 'Form answers',
    blank: 'Blank',
    dateHint: 'Such as 23 April 1990',
    notAnswered: 'Not answered',
    failed: 'Answers need a connection.',
  },
  intake: {
    message:
      'Hi {{name}}, please fill in this form for {{studio}} before your next class. The link is just for you and lasts {{days}} days: {{url}}',
    copied: 'Link copied. Paste it into a message to {{name}}.',
    noneTitle: 'No intake form yet',
    noneMessage: 'Start from the ready-made health questions, and change what you like.',
    make: 'Make one',
  },
  link: {
    code: 'QR code for {{title}}',
    fileName: '{{title}} QR',
    open: 'Open',
    save: 'Save QR',
    failed: 'That did not work. Try again.',
  },
} as const;
