import type { AgreementBody, RecordEntry } from '@kinpact/api'
import { verifyRecordExport } from '@kinpact/protocol'
import { describe, expect, it } from 'vitest'
import {
  alterResponses,
  dropAllRequests,
  refuseRequests,
  runBeforeRequest,
} from './support/interceptors'
import { advanceClockPast } from './support/phone'
import { createAgreedRound, createDecidedRound, forgeDocument } from './support/rounds'

/** Every option is feasible for two such members, and all options tie. */
const TIED_ANSWERS = { capacity: { money: 3000_00, days: 10, room: true }, grades: [] }

describe('startSigning', () => {
  it('is for the organizer during the reveal window', async () => {
    const { ana, roundId } = await createDecidedRound()

    expect(await ana.getRound(roundId)).toHaveProperty('nextAction', 'start_signing')
  })

  it('is refused to another member during the reveal window', async () => {
    const { ben, roundId } = await createDecidedRound()

    await expect(ben.startSigning(roundId)).rejects.toHaveProperty('code', 'action_unavailable')
  })

  it('is for any committed member after the reveal window', async () => {
    const { ben, round } = await createDecidedRound()

    advanceClockPast(round.revealWindowEnd)

    expect(await ben.startSigning(round.id)).toHaveProperty('signingStatus', 'can_sign')
  })

  it('is for any committed member if the organizer did not commit', async () => {
    const { ben, roundId } = await createDecidedRound([null, TIED_ANSWERS, TIED_ANSWERS])

    expect(await ben.startSigning(roundId)).toHaveProperty('signingStatus', 'can_sign')
  })

  it('records any one of the tied options', async () => {
    const { ana, ben, round } = await createDecidedRound([TIED_ANSWERS, TIED_ANSWERS])
    const chosenOptionId = round.snapshot.options[2]!.id

    await ana.startSigning(round.id, { chosenOptionId })

    expect(await ben.syncRound(round.id)).toMatchObject({
      agreementSummary: { chosenOptionId },
      signingStatus: 'can_sign',
    })
  })

  it('refuses an option that did not win', async () => {
    const { ana, round } = await createDecidedRound()

    await expect(
      ana.startSigning(round.id, { chosenOptionId: round.snapshot.options[0]!.id }),
    ).rejects.toHaveProperty('code', 'invalid_input')
  })

  it('refuses a review date that does not exist', async () => {
    const { ana, roundId } = await createDecidedRound()

    await expect(ana.startSigning(roundId, { reviewDate: '2027-02-30' })).rejects.toHaveProperty(
      'code',
      'invalid_input',
    )
  })

  it('normalizes the note', async () => {
    const { ana, roundId } = await createDecidedRound()

    const { record } = await ana.startSigning(roundId, { note: ' First\r\nSecond ' })

    expect(record.agreement?.note).toBe('First\nSecond')
  })

  it('does not sign an agreement again when someone else was first', async () => {
    const { ana, ben, round } = await createDecidedRound()
    advanceClockPast(round.revealWindowEnd)
    ben.setInterceptor(runBeforeRequest('POST records', () => ana.startSigning(round.id)))

    const { record } = await ben.startSigning(round.id, { note: 'Typed note' })

    expect(ben.listBodies('POST records')).toHaveLength(1)
    expect(record.discardedEntries).toMatchObject([
      { cause: 'agreement_exists', body: { note: 'Typed note' } },
    ])
  })

  it('says so when the server refuses the agreement', async () => {
    const { ana, roundId } = await createDecidedRound()
    ana.setInterceptor(refuseRequests('POST records', 403, 'forbidden'))

    expect(await ana.startSigning(roundId)).toMatchObject({
      signingStatus: 'can_start',
      record: { discardedEntries: [{ cause: 'refused' }] },
    })
  })
})

describe('signRecord', () => {
  it('seals one verifiable chain from simultaneous signatures', async () => {
    const { ana, phones, roundId } = await createAgreedRound()

    await Promise.all(phones.map((phone) => phone.signRecord(roundId)))

    expect(await ana.syncRound(roundId)).toHaveProperty('state', 'sealed')
    expect(verifyRecordExport(await ana.client.exportRecord(roundId))).toMatchObject({
      ok: true,
      isSealed: true,
    })
  })

  it('is queued while offline', async () => {
    const { ben, roundId } = await createAgreedRound()
    ben.setInterceptor(dropAllRequests)

    expect(await ben.signRecord(roundId)).toMatchObject({
      signingStatus: 'queued',
      hasQueuedWrites: true,
    })
  })

  it('sends one entry for a double tap', async () => {
    const { ben, roundId } = await createAgreedRound()

    await Promise.all([ben.client.signRecord(roundId, 1), ben.client.signRecord(roundId, 1)])
    await ben.syncRound(roundId)

    expect(ben.listBodies('POST records')).toHaveLength(1)
  })

  it('asks for a new signature after a correction that the member has not read', async () => {
    const { ana, ben, roundId } = await createAgreedRound()
    ben.setInterceptor(
      runBeforeRequest('POST records', () => ana.addCorrection(roundId, 'From March')),
    )

    expect(await ben.signRecord(roundId)).toMatchObject({
      signingStatus: 'can_sign',
      record: { discardedEntries: [{ cause: 'unread_correction' }] },
    })
  })

  it.each<[string, (body: AgreementBody) => unknown]>([
    ['other totals', (body) => body.result.totals.money++],
    ['another name', (body) => (body.members[0]!.displayName = 'Other')],
    [
      'an option that did not win',
      (body) =>
        (body.chosenOptionId = Object.keys(body.result.feasible).find(
          (id) => id !== body.chosenOptionId,
        )!),
    ],
  ])('is not offered for a validly signed agreement with %s', async (_, alter) => {
    const { ana, ben, roundId } = await createDecidedRound()
    await ana.startSigning(roundId)
    ben.setInterceptor(
      alterResponses<{ entries: RecordEntry[] }>('GET records', ({ entries: [entry] }) => {
        alter(entry!.body as AgreementBody)
        forgeDocument(entry!, {}, ana)
      }),
    )

    expect(await ben.syncRound(roundId)).toHaveProperty('signingStatus', 'mismatch')
    await expect(ben.signRecord(roundId)).rejects.toHaveProperty('code', 'action_unavailable')
  })
})
