export const openRound = {
  title: 'Open the round',
  submit: 'Open round',
  sending: 'Opening…',
  tooFewOptions: {
    title: 'Add at least 2 options',
    description: 'Your family needs something to choose between.',
    action: 'Back to the draft',
  },
  deadline: {
    heading: 'How long to answer?',
    choices: { oneDay: '1 day', threeDays: '3 days', oneWeek: '1 week', custom: 'Pick a time' },
    pickerTitle: 'Answers close',
    invalidSummary: 'You picked {{deadline}}',
    changeFirst: 'Change the deadline first.',
    summary: 'Answers close {{deadline}}',
    hint: 'After that, everyone who answered opens Kinpact once more, within a day.',
  },
  freeze: {
    title: 'Your {{optionCount}} options will be fixed',
    description: 'The title, period, figures and deadline cannot be edited once the round is open.',
  },
  invite: {
    title: 'Next, you get a code to share',
    description: 'Only people with that code can join.',
  },
} as const
