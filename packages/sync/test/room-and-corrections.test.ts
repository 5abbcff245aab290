import { describe, expect, it } from 'vitest'
import { dropAllRequests, dropResponses, runBeforeRequest } from './support/interceptors'
import { restartPhone } from './support/phone'
import { ANA, createAgreedRound, createSealedRound } from './support/rounds'

describe('acceptRoom', () => {
  it('works after sealing', async () => {
    const { ana, roundId } = await createSealedRound()

    const round = await ana.acceptRoom(roundId)

    expect(round).toMatchObject({
      canAcceptRoom: false,
      record: { roomProviderKey: round.members[0]!.publicKey },
    })
  })

  it('is refused to a member who offered no room', async () => {
    const { ben, roundId } = await createAgreedRound()

    await expect(ben.acceptRoom(roundId)).rejects.toHaveProperty('code', 'action_unavailable')
  })

  it('tells the second of two members that the room is taken', async () => {
    const { ana, ben, roundId } = await createAgreedRound([ANA, ANA, ANA])
    ben.setInterceptor(runBeforeRequest('POST records', () => ana.acceptRoom(roundId)))

    const { record, members } = await ben.acceptRoom(roundId)

    expect(record).toMatchObject({
      roomProviderKey: members[0]!.publicKey,
      discardedEntries: [{ cause: 'room_taken' }],
    })
  })

  it('still sends the signature that was queued behind a taken room', async () => {
    const { ana, ben, roundId } = await createAgreedRound([ANA, ANA, ANA])
    ben.setInterceptor(dropAllRequests)
    await ben.acceptRoom(roundId)
    await ben.signRecord(roundId)
    await ana.acceptRoom(roundId)
    const restartedBen = restartPhone(ben)

    await restartedBen.syncRound(roundId)

    expect(restartedBen.listBodies('POST records')).toMatchObject([{ body: { kind: 'signature' } }])
  })
})

describe('addCorrection', () => {
  it('appends one entry although its response is lost', async () => {
    const { ben, roundId } = await createSealedRound()
    ben.setInterceptor(dropResponses('POST records'))
    await ben.addCorrection(roundId, 'From March')

    const { record } = await restartPhone(ben).syncRound(roundId)

    expect(record.entries.slice(4)).toMatchObject([
      { signerName: 'Ben', entry: { body: { text: 'From March' } } },
    ])
    expect(record.queuedBodies).toEqual([])
  })

  it('appends one entry if a second tap comes after the first was sent', async () => {
    const { ben, roundId } = await createAgreedRound()
    await ben.addCorrection(roundId, 'From March')

    await ben.client.addCorrection(roundId, { correctsSeq: 1, text: 'From March', readSeq: 1 })

    expect((await ben.syncRound(roundId)).record.entries).toHaveLength(2)
  })

  async function createDiscardedCorrection() {
    const { ana, ben, roundId } = await createAgreedRound()
    ben.setInterceptor(
      runBeforeRequest('POST records', () => ana.addCorrection(roundId, 'From March')),
    )
    const { record } = await ben.addCorrection(roundId, 'From April')
    return { ben, roundId, record }
  }

  it('keeps its text when it is discarded', async () => {
    const { record } = await createDiscardedCorrection()

    expect(record.discardedEntries).toMatchObject([{ body: { text: 'From April' } }])
  })

  it('drops its discarded text once that is dismissed', async () => {
    const { ben, roundId } = await createDiscardedCorrection()

    await ben.client.dismissDiscardedEntries(roundId)

    expect((await ben.getRound(roundId)).record.discardedEntries).toEqual([])
  })
})
