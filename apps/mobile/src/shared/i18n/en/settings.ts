export const settings = {
  title: 'Settings',
  displayName: {
    hint: 'Filled in for you when you open or join a round.',
    save: 'Save name',
    saved: 'Saved. Rounds you already joined keep the name you gave there.',
  },
  reminders: {
    title: 'Reminders',
    switch: 'Remind me when it is my turn',
    description:
      'Around the deadline, when a signature is waiting and on the review date. They never show names or amounts.',
    deniedTitle: 'Your phone blocks these reminders',
    deniedDescription: 'To get them, allow notifications for Kinpact.',
    openSystemSettings: 'Open phone settings',
  },
  appearance: { title: 'Appearance', system: 'Auto', light: 'Light', dark: 'Dark' },
  privacy: { title: 'Privacy', description: 'Who sees what, and what only you see.' },
  limits: {
    title: 'What Kinpact does not do',
    suggestions: {
      title: 'It suggests nothing',
      description:
        'No treatments, doctors, hospitals or arrangements. Every option and figure comes from your family.',
    },
    money: {
      title: 'It handles no money',
      description: 'It never holds or moves money, and keeps no list of debts.',
    },
    advice: {
      title: 'It is not advice',
      description: 'For medical, legal or financial questions, ask a professional.',
    },
  },
  version: 'Kinpact {{version}}',
} as const
