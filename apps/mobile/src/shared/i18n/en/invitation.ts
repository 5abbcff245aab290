export const invitation = {
  title: 'Invite your family',
  subtitle: 'Share this code only with relatives you know.',
  spokenCode: 'Join code: {{characters}}',
  qrLabel: 'QR code that a relative can scan to join',
  copy: 'Copy',
  copied: 'Copied',
  share: 'Share',
  continue: 'Continue',
  deadline: {
    title: 'Answers close {{deadline}}',
    description: 'Everyone sees this in their own time zone.',
  },
  frozen: {
    title: '{{optionCount}} options are now fixed',
    description: 'Everyone answers on the same figures.',
  },
  closed: {
    deadlinePassed: 'The time to answer is over, so nobody else can join.',
    replaced: 'A new round took its place. It has its own code.',
  },
  message: {
    greeting: 'Please help us decide: “{{title}}”',
    request:
      'Give your answers in the Kinpact app by {{deadline}}. What you can give stays private.',
    instructions:
      'Open this link: {{link}}\nOr choose “Join with code” in the app and enter {{code}}',
  },
} as const
