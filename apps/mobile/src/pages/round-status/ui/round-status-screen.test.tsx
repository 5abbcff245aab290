import { buildDecidedRound, buildMember, MOVE_IN, OWN_ANSWERS, ROUND_ID } from '@test/fixtures'
import { renderRoundStatus } from '@test/render-round-status'
import { NOW } from '@test/services'
import { act, screen } from '@testing-library/react-native'

const ANSWERED = { answerStatus: 'committed' }
const QUEUED = { answerStatus: 'queued', hasQueuedWrites: true }
const REVEALING = { ...ANSWERED, state: 'revealing' }
const STALLED = { ...ANSWERED, state: 'stalled', nextAction: 'run_again', canRunAgain: true }
const DECIDED = buildDecidedRound()
const SIGNING = { ...DECIDED, agreementSummary: { chosenOptionId: MOVE_IN.id, createdAt: NOW } }
const MEMBERS = [
  buildMember('Ben', { hasCommitted: true, hasRevealed: true, hasSigned: true }),
  buildMember('Ana', { hasCommitted: true }),
  buildMember('Carla'),
]

const STATES = {
  'not answered': [{}, 'You have not answered yet', 'Give your answers'],
  answered: [ANSWERED, 'Your answers are in', 'Remind family'],
  'queued commit': [QUEUED, 'Not yet sent', 'See your answers'],
  'queued commit after the deadline': [
    { ...QUEUED, state: 'revealing' },
    /has not heard whether your answers arrived/,
    'See your answers',
  ],
  'queued recommit': [{ ...ANSWERED, hasQueuedWrites: true }, /already count/, 'Remind family'],
  'too late': [{ state: 'revealing', answerStatus: 'too_late' }, 'Round closed', 'View options'],
  'missed deadline': [{ state: 'revealing' }, 'Round closed', 'View options'],
  'queued reveal': [{ ...REVEALING, hasQueuedWrites: true }, 'Not yet sent', 'View options'],
  revealed: [REVEALING, 'Your piece is in', 'Remind family'],
  'too few members': [
    { ...STALLED, stalledReason: 'too_few_members' },
    'Too few people answered',
    'Run again',
  ],
  'reveal timeout': [
    { ...STALLED, stalledReason: 'reveal_timeout' },
    'Some pieces are still missing',
    'Run again',
  ],
  replaced: [
    { state: 'stalled', stalledReason: 'replaced', successor: { joinCode: '9ZZ4M2XD' } },
    'A new round has replaced this one',
    'Join the new round',
  ],
  'replaced after its result': [
    { ...DECIDED, successor: { joinCode: '9ZZ4M2XD' } },
    'A new round has replaced this one',
    'See the result',
  ],
  'unverified result': [{ ...DECIDED, outcome: undefined }, 'All pieces are in', 'View options'],
  decided: [DECIDED, 'The result is ready', 'See the result'],
  signing: [SIGNING, 'The signing has started', 'See the result'],
  sealed: [{ ...SIGNING, state: 'sealed' }, 'Signed and sealed', 'See the record'],
  'key lost': [{ ...DECIDED, isKeyLost: true }, 'This phone has lost its key', 'See the result'],
}

describe('Round Status: states', () => {
  it.each(Object.entries(STATES))(
    'shows a message and an action for: %s',
    async (_, [round, expectedText, expectedButton]) => {
      await renderRoundStatus(round)

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
      expect(screen.getByRole('button', { name: expectedButton })).toBeEnabled()
    },
  )

  it.each([
    ['round_changed', /no longer the one you joined/],
    ['members_changed', /list of people differs/],
    ['invalid_commitment', /locked answers arrived damaged or altered/],
    ['missing_commitment', /locked answers are missing/],
    ['invalid_partial_sum', /piece of the totals arrived damaged or altered/],
    ['missing_partial_sum', /piece of the totals is missing/],
    ['commitment_set_mismatch', /did not all receive the same answers/],
    ['missing_grades', /grades were sent, but did not reach your phone/],
    ['totals_out_of_range', /totals that are not possible/],
  ])('names the cause of the verification failure %s', async (verificationFailure, cause) => {
    await renderRoundStatus({ ...REVEALING, verificationFailure })

    expect(screen.getByText(cause)).toBeOnTheScreen()
  })

  it.each([{ isKeyLost: true }, { verificationFailure: 'round_changed' }])(
    'asks for no answer, invitation or reminder in an open round with %j',
    async (round) => {
      await renderRoundStatus(round)

      expect(screen.queryByRole('button', { name: /Give your answers|Invite|Remind/ })).toBeNull()
    },
  )

  it('does not call a flagged record sealed', async () => {
    const record = { ...SIGNING.record, flags: [{ seq: 2, cause: 'differs_from_copy' }] }

    await renderRoundStatus({ ...SIGNING, state: 'sealed', isRecordFlagged: true, record })

    expect(screen.getByTestId('record-status')).toBeOnTheScreen()
    expect(screen.queryByText('Signed and sealed')).toBeNull()
  })

  it.each([
    ['before', ANSWERED, null],
    ['after', REVEALING, { ...OWN_ANSWERS, gradeByOptionId: {} }],
  ])('explains a reinstall %s the deadline', async (_, round, ownAnswers) => {
    await renderRoundStatus(round, { ownAnswers })

    expect(screen.getByText(/What you said you can give still counts/)).toBeOnTheScreen()
  })

  it('mentions no reinstall on a phone that holds its grades', async () => {
    await renderRoundStatus(ANSWERED)

    expect(screen.queryByText(/reinstall/)).toBeNull()
  })

  it('says that the phone is offline', async () => {
    await renderRoundStatus(ANSWERED, { syncStatus: { isOffline: true } })

    expect(screen.getByText('You are offline')).toBeOnTheScreen()
  })

  it('shows the safety code in groups of four', async () => {
    await renderRoundStatus()

    expect(screen.getByText('3FA9 1C07 BE52')).toBeOnTheScreen()
  })
})

describe('Round Status: progress', () => {
  it.each([
    ['Step 1 of 4: Answer', ANSWERED],
    ['Step 2 of 4: Combine', REVEALING],
    ['Step 3 of 4: Result', DECIDED],
    ['Step 4 of 4: Sign', SIGNING],
  ])('shows "%s"', async (expectedLabel, round) => {
    await renderRoundStatus(round)

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
  })

  it.each([
    ['2 of 3 have answered', ANSWERED, [/Ben.*Answered/, /Ana.*Answered/, /Carla.*Not yet/]],
    ['1 of 2 pieces is in', REVEALING, [/Ben.*Piece added/, /Ana.*Not yet/, /Carla.*No answer/]],
    ['1 of 2 has signed', SIGNING, [/Ben.*Signed/, /Ana.*Not yet/, /Carla.*No answer/]],
  ])('ticks the members for "%s"', async (expectedSummary, round, expectedRows) => {
    await renderRoundStatus({ ...round, members: MEMBERS })

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen()
    for (const [index, row] of screen.getAllByTestId('member-row').entries()) {
      expect(row).toHaveTextContent(expectedRows[index])
    }
  })

  it("shows the progress of this round's verification", async () => {
    const progress = { roundId: ROUND_ID, completedCount: 12, totalCount: 30 }

    await renderRoundStatus(REVEALING, { syncStatus: { isOffline: false, progress } })

    const progressBar = screen.getByRole('progressbar', { name: /safety checks/ })
    expect(progressBar).toHaveAccessibilityValue({ now: 12, max: 30 })
  })

  it("ignores the progress of another round's verification", async () => {
    const progress = { roundId: 'other-round', completedCount: 12, totalCount: 30 }

    await renderRoundStatus(REVEALING, { syncStatus: { isOffline: false, progress } })

    expect(screen.queryByText(/safety checks/)).toBeNull()
  })
})

describe('Round Status: time', () => {
  it("counts down by the server's clock on a phone that is 10 minutes slow", async () => {
    const deadline = '2027-01-13T14:30:00.000Z'

    await renderRoundStatus({ deadline }, { serverTime: '2027-01-13T14:10:00.000Z' })

    expect(screen.getByTestId('countdown')).toHaveTextContent('20 minutes')
  })

  it('shows no time left to a member whose answers came too late', async () => {
    await renderRoundStatus({ state: 'revealing', answerStatus: 'too_late' })

    expect(screen.queryByTestId('countdown')).toBeNull()
  })

  it('updates the countdown as time passes', async () => {
    const { client } = await renderRoundStatus()

    client.getServerTime.mockReturnValue(Date.parse('2027-01-15T16:55:00.000Z'))
    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(screen.getByTestId('countdown')).toHaveTextContent('1 hour 5 minutes')
  })

  it.each([
    ['Europe/Berlin', 'Friday, July 2 at 12:30 AM your time'],
    ['America/Los_Angeles', 'Thursday, July 1 at 3:30 PM your time'],
  ])('shows the deadline in the time zone %s', async (timeZone, expectedText) => {
    await renderRoundStatus({ deadline: '2027-07-01T22:30:00.000Z' }, { timeZone })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('ends the reveal window of a noon deadline at 13:00 across the change to summer time', async () => {
    const deadline = '2027-03-27T11:00:00.000Z'

    await renderRoundStatus(
      { ...REVEALING, deadline, revealWindowEnd: '2027-03-28T11:00:00.000Z' },
      { timeZone: 'Europe/Berlin', serverTime: deadline },
    )

    expect(screen.getByText('Sunday, March 28 at 1:00 PM your time')).toBeOnTheScreen()
    expect(screen.getByTestId('countdown')).toHaveTextContent('1 day')
  })
})
