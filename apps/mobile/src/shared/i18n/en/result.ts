export const result = {
  title: 'Result',
  median: 'Middle grade: {{grade}}',
  winner: {
    label: {
      best_median: 'Graded highest of the options that fit',
      tie_break: 'Graded highest, after a tie-break',
      only_feasible: 'The only option that fits',
      chosen_from_tie: 'Your family’s choice',
    },
    reason: {
      best_median: 'That beats the next best, “{{name}}”, whose middle grade is {{runnerUpGrade}}.',
      tie_break:
        '“{{name}}” has the same middle grade, so the next grades from the middle decided: {{winnerGrade}} beat {{runnerUpGrade}}.',
      only_feasible: 'Every other option needs more than the family declared.',
      chosen_from_tie: 'The result was a tie, and this option was chosen for signing.',
    },
  },
  tie: {
    label: 'An exact tie',
    ungradedLabel: 'These options fit',
    reason: 'These options were given the very same grades.',
    advice:
      'Kinpact does not pick. Choose together, and whoever starts the signing enters your choice.',
  },
  nothingFits: {
    title: 'No option fits declared capacity',
    description:
      'That is no measure of how much anyone cares. Your family can change the options and try again.',
  },
  upfrontMonths:
    'The {{amount}} upfront cost takes {{monthCount}} months to cover from what the family declared.',
  lostEarnings: '{{amount}} of its {{total}} total is lost earnings.',
  poorMedian: {
    title: 'The middle grade is only “{{grade}}”',
    description:
      'At least half of the grades are Poor or Reject. That is worth talking over together.',
  },
  invalidGrades: {
    title_one: 'One person’s grades were left out',
    title_other: '{{count}} people’s grades were left out',
    allTitle: 'No grades could be counted',
    description:
      'They were missing, or differed from what was locked before the deadline. The money, days and room declared with them still count.',
  },
  replaced: {
    title: 'A new round has replaced this one',
    description: 'You can still read this result, but it can no longer be signed.',
  },
  ownPart: {
    title: 'Your part',
    tiedOption: 'If you choose “{{name}}”',
    unreadable:
      'This phone cannot read your answers, so it cannot work out your part. They still count in the totals.',
    singleMonth: 'Month {{firstMonth}}',
    monthRange: 'Months {{firstMonth}}–{{lastMonth}}',
    noUpfront: '{{monthly}} a month, the same throughout.',
    upfrontAtOnce: '{{monthly}} a month, plus {{upfront}} of the upfront cost in the first.',
    upfrontSpread:
      '{{monthly}} a month plus {{upfront}} of the upfront cost, spread so no month passes what you declared.',
    presence: 'In person',
    daysPerMonth_one: '{{count}} day a month',
    daysPerMonth_other: '{{count}} days a month',
    extraDays:
      'Plus one more day in {{extraDayCount}} of the {{periodMonths}} months. Please agree together which months.',
    extraDayEveryMonth: 'Plus up to one more day each month. Please agree together who takes it.',
    room: 'Room',
    roomStatus: { offered: 'Only if you accept', accepted: 'You provide it' },
    notAnsweredTitle: 'Nothing is asked of you',
    notAnsweredDescription:
      'No answers from you arrived before the deadline, so no part falls to you. You can still read the result and the record.',
  },
  totals: {
    title: 'Together you can give',
    money: 'a month',
    days_one: 'day a month',
    days_other: 'days a month',
    rooms_one: 'room',
    rooms_other: 'rooms',
  },
  options: {
    title: 'All options',
    feasible: 'Fits',
    infeasible: 'Doesn’t fit:',
    reasons: { money: 'money', days: 'days', room: 'room' },
    shortfall: {
      money_one: '{{amount}} short for the month',
      money_other: '{{amount}} short over {{count}} months',
      days_one: '{{count}} day a month short',
      days_other: '{{count}} days a month short',
      room: 'Nobody offered a room',
    },
    gradeCount_one: '{{grade}}',
    gradeCount_other: '{{grade}} ×{{count}}',
    gradeTally: '{{count}} {{grade}}',
    spokenGrades: 'Grades: {{counts}}',
    medianHint: 'The arrow marks the middle grade. If two are in the middle, the lower one counts.',
    compareCosts: 'Compare costs',
  },
  rerun: {
    title: 'Not everyone can agree?',
    description: 'Change the options and ask again. The new round replaces this one.',
  },
  pending: {
    title: 'No result yet',
    description:
      'It appears after the deadline, once everyone who answered has opened Kinpact again.',
  },
  stalled: {
    title: 'This round has no result',
    description: 'It stopped before the totals could be added up.',
  },
  actions: { sign: 'Review and sign', record: 'View the record', status: 'See the round' },
} as const
