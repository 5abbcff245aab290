export const reminders = {
  prompt: {
    title: 'Get a reminder when it is your turn',
    description:
      'Your family can finish only if everyone comes back. Reminders never show names or amounts.',
  },
  reviewPrompt: {
    title: 'Get a reminder on the review date',
    description: 'Reminders never show names or amounts.',
  },
  allow: 'Allow reminders',
  channelName: 'Reminders',
  // These show on a locked screen, so they take no title, name or amount.
  notifications: {
    answer: {
      title: 'Answers close soon',
      body: 'There is still time to give yours. It takes a few minutes.',
    },
    send: {
      title: 'Your answers are not yet sent',
      body: 'Open Kinpact while you are online, so that they count.',
    },
    reveal: {
      title: 'Answers have closed',
      body: 'Open Kinpact once, so your phone can add its piece.',
    },
    revealWindow: {
      title: 'The result needs your phone',
      body: 'Open Kinpact in the next few hours, so your family can see it.',
    },
    result: {
      title: 'Your family’s result may be ready',
      body: 'Open Kinpact to see what comes next.',
    },
    sign: {
      title: 'An agreement is ready to sign',
      body: 'Read it when you have a quiet moment.',
    },
    review: {
      title: 'Today is your review date',
      body: 'A good day to ask each other how the arrangement is going.',
    },
  },
} as const
