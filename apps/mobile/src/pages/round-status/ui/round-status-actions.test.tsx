import { parseJoinCode } from '@kinpact/protocol'
import { ClientError } from '@kinpact/sync'
import { buildDecidedRound, buildRound, MOVE_IN, ROUND_ID, SNAPSHOT } from '@test/fixtures'
import { flushUpdates, pressButton, pressElement } from '@test/render-app'
import { renderRoundStatus } from '@test/render-round-status'
import { NOW } from '@test/services'
import { act, screen } from '@testing-library/react-native'

const ANSWERED = { answerStatus: 'committed' }
const REVEALING = { ...ANSWERED, state: 'revealing' }
const TIMED_OUT = { ...ANSWERED, state: 'stalled', stalledReason: 'reveal_timeout' }
const TOO_FEW = { state: 'stalled', stalledReason: 'too_few_members', nextAction: 'run_again' }
const REPLACED = {
  state: 'stalled',
  stalledReason: 'replaced',
  successor: { joinCode: '9ZZ4M2XD' },
}
const DECIDED = buildDecidedRound()
const SIGNING = { ...DECIDED, agreementSummary: { chosenOptionId: MOVE_IN.id, createdAt: NOW } }

describe('Round Status: navigation', () => {
  it.each([
    ['Give your answers', 'declare', {}],
    ['Invite', 'invitation', {}],
    ['View options', 'costs', {}],
    ['See your answers', 'declare', ANSWERED],
    ['See the result', 'result', DECIDED],
    ['See the record', 'record', { ...SIGNING, state: 'sealed' }],
  ])('links "%s" to the %s screen', async (label, expectedSegment, round) => {
    await renderRoundStatus(round)

    await pressButton(label)

    expect(screen).toHavePathname(`/round/${ROUND_ID}/${expectedSegment}`)
  })

  it('syncs the round on pull to refresh', async () => {
    const { client } = await renderRoundStatus()
    const syncRound = jest.spyOn(client, 'syncRound').mockResolvedValue()

    act(() => screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh())
    await flushUpdates()

    expect(syncRound).toHaveBeenCalledWith(ROUND_ID)
  })
})

describe('Round Status: recommit and consent', () => {
  it('recommits with one tap', async () => {
    const { client } = await renderRoundStatus({ ...ANSWERED, canRecommit: true })
    const recommitAnswers = jest.spyOn(client, 'recommitAnswers').mockResolvedValue()

    await pressButton('Recommit')

    expect(recommitAnswers).toHaveBeenCalledWith(ROUND_ID)
  })

  it.each([
    ['two_members', /see what the other can give/],
    ['members_changed', /someone who came or left/],
    ['reveal_timeout', /you can still finish it/],
  ])('explains the consent reason %s', async (reason, expectedText) => {
    await renderRoundStatus({ ...REVEALING, pendingConsentReasons: [reason] })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each([
    [['two_members'], 'Share the total anyway', REVEALING],
    [['members_changed'], 'Share the total anyway', REVEALING],
    [['reveal_timeout'], 'Finish this round', TIMED_OUT],
    [['two_members', 'reveal_timeout'], 'Share the total anyway', TIMED_OUT],
  ])('consents to %j with "%s"', async (pendingConsentReasons, label, round) => {
    const { client } = await renderRoundStatus({ ...round, pendingConsentReasons })
    const consentToReveal = jest.spyOn(client, 'consentToReveal').mockResolvedValue()

    await pressButton(label)

    expect(consentToReveal.mock.calls).toEqual([[ROUND_ID, pendingConsentReasons]])
  })

  it.each([
    ['Recommit', 'recommitAnswers', { ...ANSWERED, canRecommit: true }],
    [
      'Finish this round',
      'consentToReveal',
      { ...TIMED_OUT, pendingConsentReasons: ['reveal_timeout'] },
    ],
  ])('shows a failed write of "%s"', async (label, methodName, round) => {
    const { client } = await renderRoundStatus(round)
    jest.spyOn(client, methodName).mockRejectedValue(new ClientError('storage_failed', 'Disk full'))

    await pressButton(label)

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
  })
})

describe('Round Status: replacing and deleting', () => {
  it.each([
    ['an open round', {}],
    ['a stalled round', TOO_FEW],
    ['a decided round', DECIDED],
  ])('copies %s into a draft with "Run again"', async (_, round) => {
    const { client } = await renderRoundStatus({ ...round, canRunAgain: true })
    jest.spyOn(client, 'createRerunDraft').mockResolvedValue({ ...SNAPSHOT, id: 'draft-id' })

    await pressButton('Run again')

    expect(screen).toHavePathname('/decision/draft-id')
  })

  it('offers no "Run again" to a member who may not replace the round', async () => {
    await renderRoundStatus({ canRunAgain: false })

    expect(screen.queryByRole('button', { name: 'Run again' })).toBeNull()
  })

  it('offers no way into a successor that has closed', async () => {
    await renderRoundStatus({ ...REPLACED, successor: { ...REPLACED.successor, isClosed: true } })

    expect(screen.getByText(/can no longer be joined/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Join the new round' })).toBeNull()
  })

  it('joins the successor with one tap', async () => {
    const { client } = await renderRoundStatus(REPLACED)
    jest.spyOn(client, 'joinSuccessor').mockResolvedValue('successor-id')

    await pressButton('Join the new round')

    expect(screen).toHavePathname('/round/successor-id')
  })

  it.each([
    ['too few members', TOO_FEW],
    ['a lost key', { isKeyLost: true }],
    ['a failed verification', { verificationFailure: 'round_changed' }],
  ])('deletes a round with %s after a confirmation', async (_, round) => {
    const { client } = await renderRoundStatus({ ...round, canDelete: true })
    const deleteRound = jest.spyOn(client, 'deleteRound').mockResolvedValue()

    await pressElement(screen.getByTestId('delete-round'))
    await pressButton('Delete')

    expect(deleteRound).toHaveBeenCalledWith(ROUND_ID)
  })
})

describe('Round Status: Remind family', () => {
  async function shareReminder(round) {
    const { sharing } = await renderRoundStatus(round)
    await pressButton('Remind family')
    return sharing.shareText.mock.lastCall[0]
  }

  it.each([
    ['answer', {}, /If you have not answered yet.*Time left: 2 days 4 hours/s],
    ['return', { ...ANSWERED, members: DECIDED.members }, /once more after the deadline/],
    ['reveal', REVEALING, /Answers have closed/],
    ['finish', TIMED_OUT, /can still be finished/],
    ['read the result', DECIDED, /result of our family decision is ready/],
    ['sign', SIGNING, /sign if you agree/],
  ])('asks the family to %s', async (_, round, expectedMessage) => {
    expect(await shareReminder(round)).toMatch(expectedMessage)
  })

  it('names nobody', async () => {
    expect(await shareReminder({})).not.toMatch(/Ana|Ben|Carla|Mom/)
  })

  it('shares a message that Join can read the code from', async () => {
    expect(parseJoinCode(await shareReminder({}))).toBe(buildRound().joinCode)
  })
})
