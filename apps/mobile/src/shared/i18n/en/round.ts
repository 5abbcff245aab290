export const round = {
  grades: {
    Excellent: 'Excellent',
    VeryGood: 'Very good',
    Good: 'Good',
    Fair: 'Fair',
    Poor: 'Poor',
    Reject: 'Reject',
  },
  steps: { answer: 'Answer', combine: 'Combine', result: 'Result', sign: 'Sign' },
  currentStep: 'Step {{number}} of {{total}}: {{name}}',
  member: {
    self: '{{name}} (you)',
    organizer: '{{name}} · organizer',
    pending: 'Not yet',
  },
  progress: {
    hasCommitted_zero: 'No answers',
    hasCommitted_one: '{{count}} of {{total}} has answered',
    hasCommitted_other: '{{count}} of {{total}} have answered',
    hasRevealed_one: '{{count}} of {{total}} pieces is in',
    hasRevealed_other: '{{count}} of {{total}} pieces are in',
    hasSigned_one: '{{count}} of {{total}} has signed',
    hasSigned_other: '{{count}} of {{total}} have signed',
  },
  duration: {
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    underMinute: 'Under a minute',
  },
  onlyYouSeeThis: 'Only you see this',
  runAgain: 'Run again',
  joinSuccessor: 'Join the new round',
  successorClosed:
    'The new round can no longer be joined. Ask your family for a code if they started another.',
  openSuccessor: 'Open the new round',
  sync: {
    offlineTitle: 'You are offline',
    offlineDescription: 'This is what your phone last saw. It catches up by itself.',
    failureTitle: 'Not up to date',
  },
  queuedAnswers: {
    beforeDeadline:
      'Your answers are locked on this phone. They count only if they are sent before the deadline, so keep Kinpact open while you are online.',
    afterDeadline:
      'Your phone has not heard whether your answers arrived before the deadline. Go online to find out.',
  },
  closed: {
    too_late:
      'Your answers did not arrive before the round closed, so they are not counted. You can still read any result your family reaches.',
    not_answered: 'The time to answer is over. You can still read any result your family reaches.',
  },
  reinstall: {
    title: 'You answered before reinstalling',
    beforeDeadline:
      'What you said you can give still counts. Your grades are no longer on this phone, so they are left out.',
    afterDeadline:
      'What you said you can give still counts. Your grades count only if your phone had added its piece before you reinstalled.',
  },
  keyLost: {
    title: 'This phone has lost its key',
    description:
      'This can happen after a reset or a move to a new phone. You can read what is saved here, but cannot answer, sign or see your part. To take part again, ask your family to run the round again and send you the new code.',
  },
  verification: {
    title: 'A safety check did not pass',
    advice:
      'Your phone goes no further until the check passes. If this stays, talk to your family and start a new round.',
    causes: {
      round_changed: 'This round is missing online, or is no longer the one you joined.',
      members_changed: 'The list of people differs from the one your phone saw before.',
      invalid_commitment: 'Someone’s locked answers arrived damaged or altered.',
      missing_commitment: 'Someone’s locked answers are missing.',
      invalid_partial_sum: 'A piece of the totals arrived damaged or altered.',
      missing_partial_sum: 'A piece of the totals is missing.',
      commitment_set_mismatch: 'The family’s phones did not all receive the same answers.',
      missing_grades: 'Someone’s grades were sent, but did not reach your phone intact.',
      totals_out_of_range: 'The pieces add up to totals that are not possible.',
    },
  },
} as const
