export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  finish: 'Finish',
  studio: {
    title: 'Your studio',
    intro: 'Four short steps, and you are ready to take a register. You can change it all later.',
    creditsTitle: 'You start with {{count}} free credits',
    creditsMessage:
      'One credit covers one client for a whole term, however many classes they take. There is no monthly fee.',
  },
  term: {
    title: 'Your first term',
    over: 'Choose today or a later day.',
    intro: 'A term is a run of weeks that holds your weekly classes. It may have started already.',
  },
  timetable: {
    title: 'Weekly timetable',
    intro: 'Add each weekly class once. It gets a session in every week of {{term}}.',
    another: 'Another class',
    addAnother: 'Save and add another',
    noTermTitle: 'A timetable needs a term',
    noTermMessage:
      'Classes repeat weekly between a term’s dates. Add the term now, or do both later on the Schedule tab.',
  },
  clients: {
    title: 'Your clients',
    added_one: '{{count}} client added so far.',
    added_other: '{{count}} clients added so far.',
  },
} as const;
