import type { RoundInvitation, RoundView } from '@kinpact/api'
import { createRoundDocument } from '@kinpact/protocol'
import { describe, expect, it } from 'vitest'
import {
  alterResponses,
  dropAllRequests,
  dropResponses,
  refuseRequests,
} from './support/interceptors'
import { createPhone, restartPhone } from './support/phone'
import { createClosedRound, createOpenRound, readKeyPair } from './support/rounds'

async function prepareJoin() {
  const ana = createPhone('Ana')
  const round = await ana.openRound()
  return { ana, ben: createPhone('Ben'), round, joinCode: round.joinCode }
}

describe('findInvitation', () => {
  it('shows the frozen options for a code as it is typed', async () => {
    const { ben, round, joinCode } = await prepareJoin()

    const invitation = await ben.client.findInvitation(` ${joinCode.toLowerCase()} `)

    expect(invitation).toMatchObject({
      joinCode,
      snapshot: round.snapshot,
      organizerName: 'Ana',
      isMember: false,
    })
  })

  it.each(['7KQ4M2XD', 'short'])('finds no round for the code %s', async (joinCode) => {
    await expect(createPhone().client.findInvitation(joinCode)).rejects.toHaveProperty(
      'code',
      'code_not_found',
    )
  })

  it('refuses a closed round', async () => {
    const { round } = await createClosedRound([])

    await expect(createPhone('Dev').client.findInvitation(round.joinCode)).rejects.toHaveProperty(
      'code',
      'round_closed',
    )
  })

  it('refuses options that the server altered', async () => {
    const { ben, joinCode } = await prepareJoin()
    ben.setInterceptor(
      alterResponses<RoundInvitation>(
        'GET by-code',
        ({ round }) => round.snapshot.options[0]!.monthly++,
      ),
    )

    await expect(ben.client.findInvitation(joinCode)).rejects.toHaveProperty(
      'code',
      'invalid_round',
    )
  })

  it('refuses a correctly signed round in an unknown currency', async () => {
    const { ana, ben, joinCode } = await prepareJoin()
    ben.setInterceptor(
      alterResponses<RoundInvitation>('GET by-code', (body) => {
        const { id, decisionId, deadline } = body.round
        const snapshot = { ...body.round.snapshot, currency: 'ZZZ' }
        body.round = createRoundDocument({ id, decisionId, deadline, snapshot }, readKeyPair(ana))
      }),
    )

    await expect(ben.client.findInvitation(joinCode)).rejects.toHaveProperty(
      'code',
      'invalid_round',
    )
  })

  it('stores a round that was joined with a lost response', async () => {
    const { ben, round, joinCode } = await prepareJoin()
    ben.setInterceptor(dropResponses('POST members'))
    await expect(ben.joinRound(joinCode)).rejects.toHaveProperty('code', 'offline')
    const { client } = restartPhone(ben)

    expect(await client.findInvitation(joinCode)).toHaveProperty('isMember', true)
    expect(await client.getRound(round.id)).toHaveProperty('nextAction', 'answer')
  })
})

describe('joinRound', () => {
  it('gives every phone the same safety code', async () => {
    const { ana, carla, roundId } = await createOpenRound()

    const { safetyCode } = await ana.syncRound(roundId)

    expect(await carla.getRound(roundId)).toHaveProperty('safetyCode', safetyCode)
  })

  it.each(['ANA', 'Ana '])('asks for another name than "%s"', async (displayName) => {
    const { joinCode } = await prepareJoin()

    await expect(createPhone(displayName).joinRound(joinCode)).rejects.toHaveProperty(
      'code',
      'duplicate_display_name',
    )
  })

  it('adds one member for a double tap', async () => {
    const { ana, ben, round, joinCode } = await prepareJoin()

    await Promise.all([ben.joinRound(joinCode), ben.joinRound(joinCode)])

    expect((await ana.syncRound(round.id)).members).toHaveLength(2)
  })

  it('refuses a view with another document than the invitation', async () => {
    const { ben, joinCode } = await prepareJoin()
    ben.setInterceptor(
      alterResponses<RoundView>('POST members', ({ round }) => round.snapshot.periodMonths++),
    )

    await expect(ben.joinRound(joinCode)).rejects.toHaveProperty('code', 'invalid_round')
  })

  it('reports a missing connection', async () => {
    const phone = createPhone()
    phone.setInterceptor(dropAllRequests)

    await expect(phone.joinRound('7KQ4M2XD')).rejects.toHaveProperty('code', 'offline')
  })

  it.each([
    [429, 'rate_limited', 'rate_limited'],
    [409, 'member_limit_reached', 'member_limit_reached'],
    [503, 'unavailable', 'server_unavailable'],
  ])('reports %i %s as %s', async (status, code, expectedCode) => {
    const { ben, joinCode } = await prepareJoin()
    ben.setInterceptor(refuseRequests('POST members', status, code))

    await expect(ben.joinRound(joinCode)).rejects.toHaveProperty('code', expectedCode)
  })
})
