export const errors = {
  offline: 'Offline – try again',
  server_unavailable: 'Kinpact is not answering right now. Try again in a few minutes.',
  rate_limited: 'Too many tries. You can try again within an hour.',
  code_not_found: 'Code not found',
  round_closed: 'Round closed',
  duplicate_display_name:
    'Someone in this round already has that name. Add an initial or a nickname.',
  member_limit_reached: 'This round is full. It holds up to 30 people.',
  deadline_out_of_range: 'Choose a time between 1 hour and 30 days from now.',
  invalid_round: 'These options do not match what the organizer signed. Ask them for a new code.',
  rerun_refused:
    'The earlier round can no longer be replaced. Duplicate this draft to open it as a new decision.',
  key_lost: 'This phone no longer has the key it joined with, so it cannot join this round again.',
  secure_storage_unavailable: 'Kinpact could not reach its key. Unlock your phone and try again.',
  storage_failed: 'Your phone’s storage did not respond. Free up some space and try again.',
  unreadable_decision: 'This decision cannot be read. It is kept on this phone, untouched.',
  action_unavailable: 'The round has moved on, so this is no longer possible.',
  invalid_input: 'Something here is missing or out of range. Check it and try again.',
  unexpected: 'That did not work. Please try again.',
  amount: {
    empty_amount: 'Enter an amount. It can be 0.',
    invalid_format: 'Use digits only, like {{example}}.',
    negative_amount: 'Enter 0 or more.',
    too_many_decimals: 'Use at most 2 decimals.',
    no_decimals: '{{currency}} has no decimals.',
    amount_too_large: 'Enter less than {{limit}}.',
  },
  text: {
    tooLong: 'Use at most {{maximum}} characters. This has {{length}}.',
  },
} as const
