export const sign = {
  title: 'Sign',
  subtitle: 'Signing records what you agreed. It moves no money.',
  sign: 'Sign',
  viewRecord: 'View record',
  alternatives: 'Is something wrong, or will someone not sign?',
  proposalHeading: 'What everyone will be asked to sign',
  unsignableHeading: 'What was proposed',
  signers: { heading: 'Signatures', signed: 'Signed', notSigned: 'Not signed' },
  start: {
    submit: 'Start signing',
    tieHeading: 'Which one did your family choose?',
    tieHint: 'These options are tied. Talk it over first, since Kinpact never picks for you.',
    optionRequired: 'Select the option that your family chose.',
    note: 'Note (optional)',
    noteHint: 'Everyone signs this too. It cannot be edited later.',
    reviewDate: 'Review date (optional)',
    reviewDateHint: 'A day to look at this again together.',
    pickerTitle: 'Review date',
    chooseDate: 'Choose a date',
    removeDate: 'Remove the date',
    dateNotInFuture: 'Choose a day after today.',
    unsentNoteTitle: 'Your note was not added',
    unsentNoteDescription: 'The round moved on while you were writing.',
  },
  newCorrections: {
    title: 'Read this before you sign',
    confirm: 'I have read it. Sign',
    description: 'Your signature also covers what was added while you were reading.',
    heading: 'New corrections',
  },
  room: {
    heading: 'The room',
    question:
      'You offered one, and you can still say no. If you say yes, your name goes in the record.',
    accept: 'Yes, in my home',
    decline: 'Not now',
    declined: 'That is fine. Nothing was sent, and nobody is told. You can still say yes later.',
    reconsider: 'Change my answer',
    confirmTitle: 'Provide the room?',
    confirmDescription:
      'The record will say that you provide the room, and your family will see it. This cannot be undone.',
    confirm: 'Yes, I provide the room',
    queued:
      'Your yes to the room is saved on this phone. It is sent as soon as there is a connection.',
  },
  waiting_to_start: {
    title: 'Waiting for {{name}} to start',
    description:
      'The organizer starts the signing. From {{time}}, anyone who answered can start it.',
  },
  queued: {
    agreement:
      'The agreement is saved on this phone. It is sent as soon as there is a connection, and then you can sign.',
    signature:
      'Your signature is saved on this phone. It is sent as soon as there is a connection.',
  },
  signed: {
    title: 'You have signed',
    description_one: 'The record is sealed once 1 more person signs.',
    description_other: 'The record is sealed once {{count}} more people sign.',
  },
  did_not_answer: {
    title: 'You are not asked to sign',
    description: 'Only those who answered in time sign. You can still read everything they agree.',
  },
  no_result: {
    title: 'Nothing to sign yet',
    description: 'Signing can start once the round has a result.',
  },
  nothing_fits: {
    title: 'Nothing to sign',
    description:
      'No option fits what the family can give. That is no measure of how much anyone cares.',
  },
} as const
