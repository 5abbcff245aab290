export const privacy = {
  title: 'Privacy',
  subtitle: 'Your family sees the total, not what you offered.',
  diagram: {
    summary:
      'A picture of three relatives. Each one’s figure is split into three pieces, and each phone ends up with one piece from everyone. The phones’ sums join into one family total.',
    self: 'You',
    relative: 'A relative',
    pieces: 'Locked pieces',
    total: 'Family total',
  },
  steps: {
    split: {
      title: 'Split into pieces',
      description:
        'Your phone splits your money, days and room into random pieces. One piece on its own says nothing.',
    },
    exchange: {
      title: 'Mixed between phones',
      description:
        'The phones pass pieces to one another. Each piece is locked on the way, so the server cannot read it.',
    },
    sum: {
      title: 'Added up',
      description:
        'After the deadline, each phone shares only the sum of the pieces it holds. Those sums make the family total.',
    },
  },
  visibility: {
    title: 'Who sees what',
    levels: {
      private: { title: 'Only you', description: 'Not your family, and not Kinpact’s server' },
      afterDeadline: {
        title: 'Your family, after the deadline',
        description: 'Kinpact’s server sees these too',
      },
      shared: { title: 'Your family, right away', description: 'Kinpact’s server sees these too' },
    },
    subjects: {
      capacity: 'The money, days and room you offer',
      ownPart: 'Your part',
      drafts: 'Drafts, until you open a round',
      grades: 'Your grades',
      totals: 'The family’s totals',
      round: 'A round’s title, options and costs',
      members: 'Names, and who has answered',
      record: 'The signed record',
    },
  },
  limits: {
    title: 'What remains trusted',
    description: 'Pieces cannot protect against everything.',
    subtraction: {
      title: 'The others could compare notes',
      description:
        'If everyone else tells each other their figures, what is left of the total is yours. So when only two people answer, Kinpact asks before it shares the total.',
    },
    totals: {
      title: 'Some totals speak for themselves',
      description:
        'Zero rooms means that nobody offered one, and a room each means that everyone did. Comparing the totals of two rounds can also give a hint.',
    },
    grades: {
      title: 'Grades are not secret',
      description:
        'Kinpact shows only how many gave each grade. But after the deadline, the server and every phone in the round receive each person’s grades.',
    },
    room: {
      title: 'Accepting the room shows your offer',
      description: 'Your name then goes in the record. If you decline, nothing is sent.',
    },
    honesty: {
      title: 'Answers are taken on trust',
      description: 'Kinpact cannot tell whether someone will give what they declared.',
    },
    server: {
      title: 'The server keeps the list of people',
      description:
        'A dishonest server could invent or hide someone. Check the names in your round, and compare its safety code with your relatives: it should be the same on every phone.',
    },
  },
} as const
