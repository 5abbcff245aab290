import type { Commitment, PartialSumList, RoundView } from '@kinpact/api'
import { describe, expect, it } from 'vitest'
import type { VerificationFailure } from '../src'
import { alterResponses, dropRequests } from './support/interceptors'
import { advanceClockPast, restartPhone, type Phone } from './support/phone'
import {
  ANA,
  BEN,
  createClosedRound,
  EXPECTED_TOTALS,
  expectNoReveal,
  forgeDocument,
  readKeyPair,
} from './support/rounds'

interface CommitmentList {
  commitments: Commitment[]
}

/** `alter` also gets Ben's phone, for documents that he signs in collusion with the server. */
type Alteration<Body> = [
  title: string,
  expected: VerificationFailure,
  alter: (body: Body, ben: Phone) => unknown,
]

const OTHER_HASH = '0'.repeat(64)

function findCommitment({ commitments }: CommitmentList, author: Phone) {
  return commitments.find(({ memberKey }) => memberKey === readKeyPair(author).publicKey)!
}

describe('a server that tampers with the round view', () => {
  it.each<Alteration<RoundView>>([
    ['alters an option', 'round_changed', ({ round }) => round.snapshot.options[0]!.monthly++],
    ['moves the deadline', 'round_changed', (view) => (view.round.deadline = view.revealWindowEnd)],
    ['hides a member', 'members_changed', ({ members }) => members.shift()],
    ['renames a member', 'members_changed', ({ members }) => (members[1]!.displayName = 'Other')],
    ['repeats a member', 'members_changed', ({ members }) => members.push(members[0]!)],
    ['takes back a commit', 'members_changed', ({ members }) => delete members[1]!.committedAt],
  ])('is refused when it %s, with %s', async (_, expected, alter) => {
    const { ben, carla, roundId } = await createClosedRound()
    const { snapshot, deadline, members } = await carla.getRound(roundId)
    carla.setInterceptor(alterResponses<RoundView>('GET view', (body) => alter(body, ben)))

    expect(await carla.syncRound(roundId)).toMatchObject({
      verificationFailure: expected,
      snapshot,
      deadline,
      members,
      canDelete: true,
    })
    expectNoReveal(carla)
  })

  it.each<Alteration<RoundView>>([
    ['reopens the round', 'round_changed', (view) => (view.state = 'open')],
    [
      'adds a commit',
      'members_changed',
      (view) => (view.members[2]!.committedAt = view.serverTime),
    ],
  ])('is refused when it %s after the deadline, with %s', async (_, expected, alter) => {
    const { ana, ben, roundId } = await createClosedRound([ANA, BEN])
    await ana.syncRound(roundId)
    ana.setInterceptor(alterResponses<RoundView>('GET view', (body) => alter(body, ben)))

    expect(await ana.syncRound(roundId)).toHaveProperty('verificationFailure', expected)
  })
})

describe('a server that tampers with the commitments', () => {
  it.each<Alteration<CommitmentList>>([
    [
      'alters a grades hash',
      'invalid_commitment',
      (body, ben) => (findCommitment(body, ben).gradesHash = OTHER_HASH),
    ],
    [
      "alters the phone's own one",
      'invalid_commitment',
      ({ commitments }) =>
        (commitments.find(({ shares }) => shares.length === 1)!.gradesHash = OTHER_HASH),
    ],
    ['repeats one', 'invalid_commitment', ({ commitments }) => commitments.push(commitments[0]!)],
    [
      'serves one for another round document',
      'invalid_commitment',
      (body, ben) => forgeDocument(findCommitment(body, ben), { roundHash: OTHER_HASH }, ben),
    ],
    [
      'serves one that exchanges no share with the phone',
      'invalid_commitment',
      (body, ben) => {
        const commitment = findCommitment(body, ben)
        const shares = commitment.shares.filter(
          ({ toMemberKey }) => toMemberKey === commitment.memberKey,
        )
        forgeDocument(commitment, { shares }, ben)
      },
    ],
    [
      'serves a share that does not decrypt',
      'invalid_commitment',
      (body, ben) => {
        const commitment = findCommitment(body, ben)
        const shares = commitment.shares.map((share) => ({
          ...share,
          ciphertext: commitment.signature,
        }))
        forgeDocument(commitment, { shares }, ben)
      },
    ],
    ['withholds one', 'missing_commitment', ({ commitments }) => commitments.pop()],
    ['withholds all', 'missing_commitment', (body) => (body.commitments = [])],
  ])('gets no reveal when it %s, with %s', async (_, expected, alter) => {
    const { ana, ben, roundId } = await createClosedRound()
    ana.setInterceptor(
      alterResponses<CommitmentList>('GET commitments', (body) => alter(body, ben)),
    )

    expect(await ana.syncRound(roundId)).toHaveProperty('verificationFailure', expected)
    expectNoReveal(ana)
  })

  it('gets no second partial sum from a phone that deleted the round and joined again', async () => {
    const { ana, ben, round } = await createClosedRound()
    advanceClockPast(round.revealWindowEnd)
    ana.setInterceptor(dropRequests('POST partials'))
    await ana.revealAnswers(round.id)
    await ana.client.deleteRound(round.id)
    const phone = restartPhone(ana)
    phone.setInterceptor(
      alterResponses<CommitmentList>('GET commitments', (body) =>
        forgeDocument(findCommitment(body, ben), { gradesHash: OTHER_HASH }, ben),
      ),
    )

    await phone.joinRound(round.joinCode)

    expect(await phone.revealAnswers(round.id)).toHaveProperty(
      'verificationFailure',
      'commitment_set_mismatch',
    )
    expectNoReveal(phone)
  })
})

describe('a server that tampers with the partial sums or grades', () => {
  /** Ana has yet to fetch the partial sums: her own, Ben's and Carla's, in that order. */
  async function createRevealedRound() {
    const family = await createClosedRound()
    for (const phone of family.phones) await phone.syncRound(family.roundId)
    return family
  }

  it.each<Alteration<PartialSumList>>([
    ['alters a sum', 'invalid_partial_sum', ({ partialSums }) => (partialSums[1]!.moneySum = '1')],
    [
      'repeats a sum',
      'invalid_partial_sum',
      ({ partialSums }) => partialSums.push(partialSums[1]!),
    ],
    [
      'serves the sum of a stranger',
      'invalid_partial_sum',
      ({ partialSums }) => partialSums.push({ ...partialSums[1]!, memberKey: OTHER_HASH }),
    ],
    ['withholds a sum', 'missing_partial_sum', ({ partialSums }) => partialSums.shift()],
    [
      'serves a sum over other commitments',
      'commitment_set_mismatch',
      ({ partialSums }, ben) =>
        forgeDocument(partialSums[1]!, { commitmentSetHash: OTHER_HASH }, ben),
    ],
    [
      'serves a sum that adds up to noise',
      'totals_out_of_range',
      ({ partialSums }, ben) => forgeDocument(partialSums[1]!, { roomSum: '1' }, ben),
    ],
    [
      "alters the phone's own sum",
      'invalid_partial_sum',
      ({ partialSums }) => (partialSums[0]!.moneySum = '1'),
    ],
    [
      "alters the phone's own grades",
      'missing_grades',
      ({ grades }) => (grades[0]!.grades[0]!.value = 'Excellent'),
    ],
    ['withholds grades', 'missing_grades', ({ grades }) => grades.pop()],
    [
      'alters grades',
      'missing_grades',
      ({ grades }) => (grades[1]!.grades[0]!.value = 'Excellent'),
    ],
  ])('causes no result when it %s, with %s', async (_, expected, alter) => {
    const { ana, ben, roundId } = await createRevealedRound()
    ana.setInterceptor(alterResponses<PartialSumList>('GET partials', (body) => alter(body, ben)))

    expect(await ana.syncRound(roundId)).toMatchObject({
      verificationFailure: expected,
      outcome: undefined,
      signingStatus: 'unavailable',
    })
  })

  it('causes no result when it calls the round decided too early', async () => {
    const { ana, roundId } = await createClosedRound()
    await ana.syncRound(roundId)
    ana.setInterceptor(alterResponses<RoundView>('GET view', (view) => (view.state = 'decided')))

    expect(await ana.syncRound(roundId)).toMatchObject({
      verificationFailure: 'missing_partial_sum',
      outcome: undefined,
    })
  })

  it('leads to the right result once it serves the originals', async () => {
    const { ana, roundId } = await createRevealedRound()
    ana.setInterceptor(
      alterResponses<PartialSumList>('GET partials', ({ partialSums }) => partialSums.shift()),
    )
    await ana.syncRound(roundId)

    ana.setInterceptor(undefined)

    expect(await ana.syncRound(roundId)).toMatchObject({
      verificationFailure: undefined,
      outcome: { result: { totals: EXPECTED_TOTALS } },
    })
  })
})
