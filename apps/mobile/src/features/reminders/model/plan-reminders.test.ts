import { buildDecidedRound, buildMember, buildRound } from '@test/fixtures'
import { NOW } from '@test/services'
import { planReminders } from './plan-reminders'

const AFTER_DEADLINE = '2027-01-15T19:00:00.000Z'
const AGREEMENT = { chosenOptionId: 'option', createdAt: '2027-01-15T18:30:00.000Z' }

function listPlan(round, serverTime = NOW) {
  return planReminders([round], Date.parse(serverTime)).map(
    ({ kind, time }) => `${kind} ${new Date(time).toISOString().slice(5, 16)}`,
  )
}

describe('planReminders', () => {
  it('reminds a member who has not answered before the deadline', () => {
    expect(listPlan(buildRound())).toEqual([
      'answer 01-14T18:00',
      'answer 01-15T15:00',
      'answer 01-15T17:30',
    ])
  })

  it('has one reminder for a round that is open for only an hour', () => {
    expect(listPlan(buildRound(), '2027-01-15T17:00:00.000Z')).toEqual(['answer 01-15T17:30'])
  })

  it('reminds a committed member at the deadline, before the window ends, and of the result', () => {
    expect(listPlan(buildRound({ answerStatus: 'committed' }))).toEqual([
      'reveal 01-15T18:00',
      'revealWindow 01-16T06:00',
      'revealWindow 01-16T15:00',
      'result 01-16T18:00',
    ])
  })

  it('reminds a member with a queued commitment both to send it and to reveal', () => {
    expect(listPlan(buildRound({ answerStatus: 'queued' }))).toEqual(
      expect.arrayContaining(['send 01-15T17:30', 'reveal 01-15T18:00']),
    )
  })

  it('keeps only the result reminder once the member has revealed', () => {
    const members = [buildMember('Ben'), buildMember('Ana', { hasRevealed: true })]
    const round = buildRound({ state: 'revealing', answerStatus: 'committed', members })

    expect(listPlan(round, AFTER_DEADLINE)).toEqual(['result 01-16T18:00'])
  })

  it('keeps the reveal reminders while only others have revealed', () => {
    const members = [buildMember('Ben', { hasRevealed: true }), buildMember('Ana')]
    const round = buildRound({ state: 'revealing', answerStatus: 'committed', members })

    expect(listPlan(round, AFTER_DEADLINE)).toContain('revealWindow 01-16T15:00')
  })

  it('reminds a member who waits for the organizer when anyone can start the signing', () => {
    expect(listPlan(buildDecidedRound(), AFTER_DEADLINE)).toEqual(['result 01-16T18:00'])
  })

  it('reminds of a waiting signature four times in the week after the agreement', () => {
    const round = buildDecidedRound({ signingStatus: 'can_sign', agreementSummary: AGREEMENT })

    expect(listPlan(round, AFTER_DEADLINE)).toEqual([
      'sign 01-15T20:30',
      'sign 01-16T18:30',
      'sign 01-18T18:30',
      'sign 01-22T18:30',
    ])
  })

  it('counts from the deadline for the member who can start the signing', () => {
    const round = buildDecidedRound({ signingStatus: 'can_start' })

    expect(listPlan(round, AFTER_DEADLINE)[0]).toBe('sign 01-15T20:00')
  })

  it.each([false, true])(
    'plans the review date for 10:00 local time (key lost: %s)',
    (isKeyLost) => {
      const round = buildDecidedRound({
        state: 'sealed',
        signingStatus: 'signed',
        agreementSummary: { ...AGREEMENT, reviewDate: '2027-07-15' },
        isKeyLost,
      })

      expect(planReminders([round], Date.parse(AFTER_DEADLINE))).toEqual([
        { roundId: round.id, kind: 'review', time: new Date(2027, 6, 15, 10).getTime() },
      ])
    },
  )

  it.each([
    ['a replaced round', { successor: { joinCode: '7KQ4M2XD' } }],
    ['a lost key', { isKeyLost: true }],
    ['a failed verification', { verificationFailure: 'round_changed' }],
    ['a stalled round', { state: 'stalled', answerStatus: 'committed' }],
    ['a commitment that came too late', { state: 'revealing', answerStatus: 'too_late' }],
  ])('plans nothing for %s', (_description, overrides) => {
    expect(listPlan(buildRound(overrides))).toEqual([])
  })

  it('keeps the soonest 60 reminders', () => {
    const laterRounds = Array.from({ length: 100 }, (_, index) => buildRound({ id: `${index}` }))
    const soonestRound = buildRound({ id: 'soonest', deadline: '2027-01-13T15:00:00.000Z' })

    const reminders = planReminders([...laterRounds, soonestRound], Date.parse(NOW))

    expect(reminders).toHaveLength(60)
    expect(reminders[0].roundId).toBe('soonest')
  })
})
