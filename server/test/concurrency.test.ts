import { describe, expect, it } from 'vitest'
import { hashCanonicalJson } from '../src/domain/crypto.js'
import type { Commitment, ErrorCode, RecordEntry } from '../src/domain/documents.js'
import { expectRefusal, type TestResponse } from './support/api-client.js'
import { buildCommitment, buildRecordEntry } from './support/document-builders.js'
import { commitMembers, createOpenRound, revealAll } from './support/round-fixtures.js'
import { holdRoundLock } from './support/round-lock.js'
import { createSigner, type Signer } from './support/signer.js'
import type { TestRound } from './support/test-round.js'
import { useTestServer } from './support/test-server.js'

const server = useTestServer()
const secondServer = useTestServer()

/** Sends until the write is stored. `retryCode` is the only refusal that may occur. */
async function sendUntilStored(retryCode: ErrorCode, sendWrite: () => Promise<TestResponse>) {
  for (let response = await sendWrite(); response.status !== 201; response = await sendWrite()) {
    expect(response.body).toMatchObject({ code: retryCode })
  }
}

async function commitFromLatestView(round: TestRound, member: Signer) {
  const { members } = await round.getView(member)
  const recipientKeys = members
    .filter(({ publicKey, committedAt }) => committedAt || publicKey === member.publicKey)
    .map(({ publicKey }) => publicKey)
  return round.sendPost(
    member,
    '/commitments',
    buildCommitment(member, round.document, recipientKeys),
  )
}

async function listEntries(round: TestRound) {
  return (await round.sendGet<{ entries: RecordEntry[] }>(round.organizer, '/records')).body.entries
}

async function signLatestEntry(round: TestRound, member: Signer) {
  const entry = buildRecordEntry(member, round.document, await listEntries(round), {
    body: { kind: 'signature' },
  })
  return round.sendPost(member, '/records', entry)
}

async function listFinalKeys(round: TestRound, member = round.organizer) {
  const { body } = await round.sendGet<{ commitments: Commitment[] }>(member, '/commitments')
  return body.commitments.map(({ memberKey }) => memberKey)
}

describe('simultaneous writes', () => {
  it('store the commitments of 30 members', async () => {
    const round = await createOpenRound(server, 30)

    await Promise.all(
      round.members.map((member) =>
        sendUntilStored('recipients_changed', () => commitFromLatestView(round, member)),
      ),
    )
    await round.reachDeadline()

    expect(await listFinalKeys(round)).toEqual(
      round.members.map(({ publicKey }) => publicKey).sort(),
    )
  })

  it('make one unbroken chain of 30 signatures', async () => {
    const round = await createOpenRound(server, 30)
    await commitMembers(round)
    await round.reachDeadline()
    await revealAll(round)
    await round.postEntry(round.organizer, round.buildAgreement())

    await Promise.all(
      round.members.map((member) =>
        sendUntilStored('broken_chain', () => signLatestEntry(round, member)),
      ),
    )

    const entries = await listEntries(round)
    expect(await round.getView()).toMatchObject({ state: 'sealed', recordCount: 31 })
    expect(entries.map(({ prevHash }) => prevHash)).toEqual(
      [round.document, ...entries.slice(0, 30)].map(hashCanonicalJson),
    )
  })

  it('admit no member beyond the limit', async () => {
    const round = await createOpenRound(server, 1)

    await Promise.all(
      Array.from({ length: 35 }, (_, index) => round.postMember(createSigner(`Cousin ${index}`))),
    )

    expect(round.members).toHaveLength(30)
  })
})

describe('a commitment that races the deadline', () => {
  it('is refused if the deadline passes while it waits for the lock', async () => {
    const round = await createOpenRound(server, 1)
    await round.reachDeadline(-1)
    const lock = await holdRoundLock(round)
    const response = round.postCommitment(round.organizer)
    await lock.waitForWaiter()

    await round.reachDeadline()
    await lock.release()

    expectRefusal(await response, 409, 'closed')
  })

  it("is in everyone's final set if its instance's clock is behind and it has the lock first", async () => {
    const { round, lateMember } = await createRoundAtDeadline()
    const lock = await holdRoundLock(round)
    const response = round.postCommitment(lateMember)
    await lock.waitForWaiter()
    const finalKeys = listFinalKeys(round)

    await lock.release()

    expect((await response).status).toBe(201)
    expect(await finalKeys).toContain(lateMember.publicKey)
  })

  it(
    "is in everyone's final set if it was accepted, and otherwise in nobody's",
    { repeats: 9 },
    async () => {
      const { round, lateMember } = await createRoundAtDeadline()

      const [firstKeys, , secondKeys] = await Promise.all([
        listFinalKeys(round),
        round.postCommitment(lateMember),
        listFinalKeys(round, round.getMember(1)),
      ])

      const acceptedKeys = [...round.commitmentsByKey.keys()].sort()
      expect([firstKeys, secondKeys, await listFinalKeys(round, lateMember)]).toEqual(
        Array(3).fill(acceptedKeys),
      )
    },
  )
})

/** The deadline has come for two committed members, and is 1 ms away on the third one's instance. */
async function createRoundAtDeadline() {
  const round = await createOpenRound(server)
  const lateMember = round.getMember(2)
  await commitMembers(round, round.members.slice(0, 2))
  await round.reachDeadline()
  await secondServer.setTime(server.getTime().getTime() - 1)
  round.serversByMember.set(lateMember, secondServer)
  return { round, lateMember }
}
