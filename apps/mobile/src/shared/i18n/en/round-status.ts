export const roundStatus = {
  invite: 'Invite',
  countdown: {
    open: 'Answers close in',
    revealing: 'Time left to add the pieces',
    localTime: '{{time}} your time',
  },
  notices: {
    not_answered: {
      title: 'You have not answered yet',
      description:
        'It takes a few minutes. Your family sees only the total of what everyone can give.',
    },
    answered: {
      title: 'Your answers are in',
      description: 'Open Kinpact once after the deadline, so your phone can add its piece.',
    },
    reveal_queued: {
      title: 'Not yet sent',
      description: 'Your phone adds its piece by itself. Keep Kinpact open while you are online.',
    },
    revealed: {
      title: 'Your piece is in',
      description:
        'The result appears once everyone who answered has opened Kinpact to add their piece.',
    },
    revealing: {
      title: 'The answers are being combined',
      description:
        'The result appears once everyone who answered has opened Kinpact to add their piece.',
    },
    too_few_members: {
      title: 'Too few people answered',
      description:
        'A total needs at least two answers, or it would show what one person can give. Nothing was shared. You can run the round again with a new deadline.',
    },
    reveal_timeout: {
      title: 'Some pieces are still missing',
      description:
        'The time is up, but the round can still finish when everyone who answered opens Kinpact. If someone cannot, run it again.',
    },
    replaced: {
      title: 'A new round has replaced this one',
      description: 'The options may have changed, so everyone answers again there.',
    },
    verifying: {
      title: 'All pieces are in',
      description: 'The result appears once your phone has checked them. Keep Kinpact open.',
    },
    decided: {
      title: 'The result is ready',
      description: 'See what your family can manage together.',
    },
    signing: {
      title: 'The signing has started',
      description: 'The record is sealed once everyone who answered has signed.',
    },
    sealed: {
      title: 'Signed and sealed',
      description: 'Everyone who answered has signed. This phone keeps its own copy of the record.',
    },
  },
  consent: {
    two_members: {
      title: 'Only two of you answered',
      description:
        'Each of you could take your own figure from the total, and see what the other can give.',
    },
    members_changed: {
      title: 'Not the same people answered this time',
      description:
        'Comparing this total with the earlier one could show what someone who came or left can give.',
    },
    reveal_timeout: {
      title: 'This round is waiting for your piece',
      description:
        'The time is up, but you can still finish it. If your family has moved on, you can leave it as it is.',
    },
    alternative:
      'It is your choice. If you do nothing, nobody sees a total, and the round can be run again once its time is up.',
    shareTotal: 'Share the total anyway',
    finishRound: 'Finish this round',
  },
  recommit: {
    title: 'More relatives have answered',
    description:
      'If you like, recommit to spread your hidden pieces over their phones too. Your answers stay the same, and count either way.',
    action: 'Recommit',
    queued: 'Your new pieces go out when you are online. Your answers already count.',
  },
  verification: {
    title: 'Your phone is doing its safety checks',
    progress: '{{completedCount}} of {{totalCount}}',
  },
  members: {
    heading: 'Family',
    excluded: 'No answer',
    hasCommitted: 'Answered',
    hasRevealed: 'Piece added',
    hasSigned: 'Signed',
  },
  safetyCode: {
    title: 'Safety code',
    description:
      'If a relative’s phone shows the same code, you both see the same options and people.',
  },
  joinCode: {
    title: 'Join code',
    description: 'Nobody new can join now. A relative who reinstalls Kinpact may need it.',
  },
  runAgain: {
    title: 'Need to start over?',
    description:
      'Copy the options into a draft that you can change. Opening it replaces this round, and everyone answers again.',
  },
  answer: 'Give your answers',
  seeAnswers: 'See your answers',
  seeResult: 'See the result',
  seeRecord: 'See the record',
  viewOptions: 'View options',
  remindFamily: 'Remind family',
  reminders: {
    answer:
      'A gentle reminder about our family decision in Kinpact. If you have not answered yet, there is still time.\nTime left: {{timeRemaining}}\n\n{{link}}\nCode: {{code}}',
    return:
      'Our answers are in. Please open Kinpact once more after the deadline, so we can all see the result.\nTime left: {{timeRemaining}}\n\n{{link}}\nCode: {{code}}',
    reveal:
      'Answers have closed for our family decision. If you answered, please open Kinpact once, so we can all see the result.\n\n{{link}}\nCode: {{code}}',
    finish:
      'Our family decision can still be finished. If you answered, please open the round in Kinpact and see whether it is waiting for you.\n\n{{link}}\nCode: {{code}}',
    result:
      'The result of our family decision is ready in Kinpact. Have a look when you have a quiet moment.\n\n{{link}}\nCode: {{code}}',
    sign: 'Our agreement is ready in Kinpact. Please read it, and sign if you agree.\n\n{{link}}\nCode: {{code}}',
  },
} as const
