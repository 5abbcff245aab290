import { ClientError } from '@kinpact/sync'
import { buildDecidedRound, buildOutcome, buildRound, OWN_ANSWERS, ROUND_ID } from '@test/fixtures'
import {
  AGREEMENT,
  buildSealedRound,
  buildSigningRound,
  CORRECTION,
  ROOM_ACCEPTANCE,
  SIGNATURE,
} from '@test/record-fixtures'
import { pressButton } from '@test/render-app'
import { renderRecordRoute } from '@test/render-record-route'
import { screen } from '@testing-library/react-native'

const renderSign = (round, options?) => renderRecordRoute('sign', round, options)
const READ_ONLY = { signingStatus: 'unavailable', canAcceptRoom: false, canAddCorrection: false }

describe('signing', () => {
  it('signs up to the last entry that it shows', async () => {
    const { client } = await renderSign(buildSigningRound([AGREEMENT, ['Carla', CORRECTION]]))

    await pressButton('Sign')

    expect(screen.getByText(CORRECTION.text)).toBeOnTheScreen()
    expect(client.signRecord).toHaveBeenCalledWith(ROUND_ID, 2)
  })

  it('plays a haptic once the signature is stored', async () => {
    const { haptics } = await renderSign(buildSigningRound())

    await pressButton('Sign')

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1)
  })

  it('signs once for a double tap', async () => {
    const { client } = await renderSign(buildSigningRound())
    client.signRecord.mockReturnValue(new Promise(() => {}))

    await pressButton('Sign')
    await pressButton('Sign')

    expect(client.signRecord).toHaveBeenCalledTimes(1)
  })

  it('shows a failed write', async () => {
    const { client } = await renderSign(buildSigningRound())
    client.signRecord.mockRejectedValue(new ClientError('storage_failed', 'setItem failed'))

    await pressButton('Sign')

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
  })

  it('signs only after a correction that arrived meanwhile is confirmed as read', async () => {
    const { client, updateRound } = await renderSign(buildSigningRound())
    await updateRound(buildSigningRound([AGREEMENT, ['Carla', CORRECTION]]))

    await pressButton('Sign')
    expect(client.signRecord).not.toHaveBeenCalled()

    await pressButton('I have read it. Sign')
    expect(client.signRecord).toHaveBeenCalledWith(ROUND_ID, 2)
  })

  it('shows both of two simultaneous signatures, and asks for no second tap', async () => {
    const queued = { signingStatus: 'queued', record: { queuedBodies: [SIGNATURE] } }
    const { updateRound } = await renderSign(buildSigningRound())
    await pressButton('Sign')

    await updateRound(buildSigningRound([AGREEMENT, ['Ben', SIGNATURE]], queued))
    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled()

    await updateRound(buildSigningRound([AGREEMENT, ['Ben', SIGNATURE], ['Ana', SIGNATURE]]))
    expect(screen.getByText('You have signed')).toBeOnTheScreen()
    expect(screen.getByText('2 of 3 signed')).toBeOnTheScreen()
  })

  it('audits the record when it opens', async () => {
    const { client } = await renderSign(buildSigningRound())

    expect(client.auditRecord).toHaveBeenCalledWith(ROUND_ID)
  })

  it('is covered in the app switcher', async () => {
    const { screenProtection } = await renderSign(buildSigningRound())

    expect(screenProtection.protectScreen).toHaveBeenCalled()
  })
})

describe('states without a signature to give', () => {
  it.each([
    [
      'waiting to start',
      buildDecidedRound(),
      /From Saturday, January 16 at 6:00.PM, anyone who answered can start/,
    ],
    ['queued', buildSigningRound([AGREEMENT], { signingStatus: 'queued' }), 'Not yet sent'],
    [
      'signed',
      buildSigningRound([AGREEMENT, ['Ana', SIGNATURE]]),
      'The record is sealed once 2 more people sign.',
    ],
    ['sealed', buildSealedRound(), 'Sealed · signed by all 3'],
    [
      'mismatch',
      buildSigningRound([AGREEMENT], { signingStatus: 'mismatch' }),
      'The agreement does not match the result',
    ],
    [
      'did not answer',
      buildSigningRound([AGREEMENT], { ...READ_ONLY, answerStatus: 'not_answered' }),
      'You are not asked to sign',
    ],
    [
      'key lost',
      buildSigningRound([AGREEMENT], { ...READ_ONLY, isKeyLost: true }),
      'This phone has lost its key',
    ],
    [
      'replaced',
      buildSigningRound([AGREEMENT], { ...READ_ONLY, successor: { joinCode: '7KQ4M2XE' } }),
      'Join the new round',
    ],
    [
      'flagged',
      buildSigningRound([AGREEMENT], {
        ...READ_ONLY,
        record: { flags: [{ seq: 2, cause: 'broken_chain' }] },
      }),
      'This record is flagged',
    ],
    ['no result', buildRound(), 'Nothing to sign yet'],
    [
      'failed verification',
      buildRound({ verificationFailure: 'missing_grades' }),
      'A safety check did not pass',
    ],
    [
      'nothing fits',
      buildDecidedRound({ ...READ_ONLY, outcome: buildOutcome({ money: 0, days: 0, rooms: 0 }) }),
      'Nothing to sign',
    ],
  ])('explains the state "%s" instead of offering Sign', async (_, round, expectedText) => {
    await renderSign(round)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Sign', disabled: false })).toBeNull()
  })

  it('does not tell a member who answered that they did not, after a failed verification', async () => {
    await renderSign(
      buildSigningRound([AGREEMENT], { ...READ_ONLY, verificationFailure: 'round_changed' }),
    )

    expect(screen.getByText('A safety check did not pass')).toBeOnTheScreen()
    expect(screen.queryByText('You are not asked to sign')).toBeNull()
  })
})

describe('the room question', () => {
  it('is not shown to a member who offered no room', async () => {
    const ownAnswers = { ...OWN_ANSWERS, capacity: { ...OWN_ANSWERS.capacity, room: false } }

    await renderSign(buildSigningRound(), { ownAnswers })

    expect(screen.getByText('Nobody has taken the room yet')).toBeOnTheScreen()
    expect(screen.queryByTestId('room-question')).toBeNull()
  })

  it('accepts only after a confirmation, also once sealed', async () => {
    const { client } = await renderSign(buildSealedRound())

    await pressButton('Yes, in my home')
    expect(client.acceptRoom).not.toHaveBeenCalled()

    await pressButton('Yes, I provide the room')
    expect(client.acceptRoom).toHaveBeenCalledWith(ROUND_ID, 4)
  })

  it('writes nothing for "Not now"', async () => {
    const { client } = await renderSign(buildSigningRound())

    await pressButton('Not now')

    expect(screen.getByText(/Nothing was sent/)).toBeOnTheScreen()
    expect(client.acceptRoom).not.toHaveBeenCalled()
  })

  it('keeps "Not now" after the member signs', async () => {
    const { updateRound } = await renderSign(buildSigningRound())
    await pressButton('Not now')

    await updateRound(buildSigningRound([AGREEMENT, ['Ana', SIGNATURE]]))

    expect(screen.getByText(/Nothing was sent/)).toBeOnTheScreen()
  })

  it('shows a queued acceptance as not yet sent', async () => {
    await renderSign(
      buildSealedRound([], { canAcceptRoom: false, record: { queuedBodies: [ROOM_ACCEPTANCE] } }),
    )

    expect(screen.getByText('Not yet sent')).toBeOnTheScreen()
  })

  it('says who provides the room when two members accept at once', async () => {
    const discardedEntries = [{ body: ROOM_ACCEPTANCE, cause: 'room_taken' }]
    const { updateRound } = await renderSign(buildSigningRound())
    await pressButton('Yes, in my home')
    await pressButton('Yes, I provide the room')

    await updateRound(
      buildSigningRound([AGREEMENT, ['Carla', ROOM_ACCEPTANCE]], { record: { discardedEntries } }),
    )

    expect(screen.getByText(/Someone else took the room just before you/)).toBeOnTheScreen()
    expect(screen.getByText('Carla provides the room')).toBeOnTheScreen()
    expect(screen.queryByTestId('room-question')).toBeNull()
  })
})

describe('a discarded entry', () => {
  const buildRoundWithDiscarded = (cause) =>
    buildSigningRound([AGREEMENT], { record: { discardedEntries: [{ body: SIGNATURE, cause }] } })

  it.each([
    ['agreement_exists', /Someone else started the signing/],
    ['unread_correction', /Someone added a correction first/],
    ['round_replaced', /A new round replaced this one/],
    ['record_full', /It holds up to 500 entries/],
    ['refused', /could not accept it/],
  ])('explains the cause %s', async (cause, expectedText) => {
    await renderSign(buildRoundWithDiscarded(cause))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('can be dismissed', async () => {
    const { client } = await renderSign(buildRoundWithDiscarded('refused'))

    await pressButton('Dismiss')

    expect(client.dismissDiscardedEntries).toHaveBeenCalledWith(ROUND_ID)
  })
})
