// The behaviour that every RoundRepository shares. It uses node:assert, so that any installation
// of a test runner can run it.
import assert from 'node:assert/strict'
import { generateJoinCode } from '../../src/domain/join-code.js'
import { createMember, type Round } from '../../src/domain/round.js'
import type { PositionedDocument, RoundRepository } from '../../src/repository/round-repository.js'
import { buildCommitment, buildGrades, buildRoundDocument, DAY_MS } from './document-builders.js'
import { createSigner } from './signer.js'

/** Earlier than any other test's deadline, since a database can be shared. */
const DUE_TIME = new Date('2001-01-02T00:00:00.000Z')

const author = createSigner('Asha')

function buildRound(overrides: Partial<Round> = {}): Round {
  return {
    document: buildRoundDocument(author, new Date()),
    joinCode: generateJoinCode(),
    members: [createMember(author.publicKey, author.displayName)],
    recordCount: 0,
    nextJoinCode: null,
    documentHash: 'a'.repeat(64),
    storedState: 'open',
    ...overrides,
  }
}

function insertRound(repository: RoundRepository, round: Round) {
  return repository.runTransaction((transaction) => transaction.insertRound(round))
}

async function storeRound(repository: RoundRepository, overrides?: Partial<Round>) {
  const round = buildRound(overrides)
  assert.equal(await insertRound(repository, round), true)
  return { round, roundId: round.document.id }
}

function storeDocument(repository: RoundRepository, round: Round, addition: PositionedDocument) {
  return repository.runTransaction((transaction) =>
    transaction.updateRoundWithDocument(round, addition),
  )
}

async function storeCommitment(repository: RoundRepository, round: Round, position: number) {
  const document = buildCommitment(author, round.document, [author.publicKey])
  await storeDocument(repository, round, { document, position })
  return document
}

export const REPOSITORY_CONTRACT: Record<string, (repository: RoundRepository) => Promise<void>> = {
  async 'finds a round by its ID and by its join code'(repository) {
    const { round, roundId } = await storeRound(repository)

    assert.deepEqual(await repository.findRound(roundId), round)
    assert.deepEqual(await repository.findRoundByJoinCode(round.joinCode), round)
  },

  async 'finds no round that was not stored'(repository) {
    const { document, joinCode } = buildRound()

    assert.equal(await repository.findRound(document.id), undefined)
    assert.equal(await repository.findRoundByJoinCode(joinCode), undefined)
    assert.equal(
      await repository.findRoundWithDocuments(document.id, { types: ['grades'], offset: 0 }),
      undefined,
    )
  },

  async 'inserts no round whose ID or join code is taken'(repository) {
    const { round } = await storeRound(repository)

    assert.equal(await insertRound(repository, buildRound({ document: round.document })), false)
    assert.equal(await insertRound(repository, buildRound({ joinCode: round.joinCode })), false)
  },

  async 'updates a round together with its document'(repository) {
    const { round, roundId } = await storeRound(repository)
    const updatedRound: Round = {
      ...round,
      members: [],
      recordCount: 2,
      nextJoinCode: generateJoinCode(),
      storedState: 'stalled',
    }

    const commitment = await storeCommitment(repository, updatedRound, 0)

    assert.deepEqual(
      await repository.findRoundWithDocuments(roundId, { types: ['commitment'], offset: 0 }),
      { ...updatedRound, documents: [commitment] },
    )
  },

  async 'filters documents by type and offset, and orders them by position'(repository) {
    const { round, roundId } = await storeRound(repository)
    const third = await storeCommitment(repository, round, 2)
    await storeCommitment(repository, round, 0)
    const second = await storeCommitment(repository, round, 1)
    await storeDocument(repository, round, {
      document: buildGrades(author, round.document),
      position: 1,
    })

    const found = await repository.findRoundWithDocuments(roundId, {
      types: ['commitment'],
      offset: 1,
    })

    assert.deepEqual(found?.documents, [second, third])
  },

  async 'replaces the document at a position'(repository) {
    const { round, roundId } = await storeRound(repository)
    await storeCommitment(repository, round, 0)
    const replacement = await storeCommitment(repository, round, 0)

    const documents = await repository.runTransaction((transaction) =>
      transaction.listDocuments(roundId, 'commitment'),
    )

    assert.deepEqual(documents, [replacement])
  },

  async 'recognizes a stored document by its signature'(repository) {
    const { round } = await storeRound(repository)
    const stored = await storeCommitment(repository, round, 0)
    const other = buildCommitment(author, round.document, [author.publicKey])

    await repository.runTransaction(async (transaction) => {
      assert.equal(await transaction.hasDocument(stored), true)
      assert.equal(await transaction.hasDocument(other), false)
    })
  },

  async 'rolls a rejected transaction back'(repository) {
    const { round, roundId } = await storeRound(repository)

    const rejected = repository.runTransaction(async (transaction) => {
      await transaction.updateRound({ ...round, recordCount: 1 })
      throw new Error('refused')
    })

    await assert.rejects(rejected, /refused/)
    assert.deepEqual(await repository.findRound(roundId), round)
  },

  async 'hides an uncommitted write from readers'(repository) {
    const { round, roundId } = await storeRound(repository)

    await repository.runTransaction(async (transaction) => {
      await transaction.updateRound({ ...round, recordCount: 1 })

      assert.deepEqual(await repository.findRound(roundId), round)
    })
  },

  async 'loses no update between transactions that lock the round'(repository) {
    const { roundId } = await storeRound(repository)
    const incrementRecordCount = () =>
      repository.runTransaction(async (transaction) => {
        const round = (await transaction.lockRound(roundId))!
        await transaction.updateRound({ ...round, recordCount: round.recordCount + 1 })
      })

    await Promise.all(Array.from({ length: 20 }, incrementRecordCount))

    assert.equal((await repository.findRound(roundId))?.recordCount, 20)
  },

  async 'lists the rounds whose transition is due, earliest first'(repository) {
    async function storeWithDeadline(storedState: Round['storedState'], offsetMs: number) {
      const deadline = new Date(DUE_TIME.getTime() + offsetMs).toISOString()
      const document = buildRoundDocument(author, DUE_TIME, { deadline })
      return (await storeRound(repository, { document, storedState })).roundId
    }
    const atDeadline = await storeWithDeadline('open', 0)
    const pastRevealWindow = await storeWithDeadline('revealing', -DAY_MS - 1)
    await storeWithDeadline('open', 1)
    await storeWithDeadline('revealing', -1)
    await storeWithDeadline('decided', -2 * DAY_MS)

    assert.deepEqual(await repository.listDueRoundIds(DUE_TIME, 10), [pastRevealWindow, atDeadline])
    assert.deepEqual(await repository.listDueRoundIds(DUE_TIME, 1), [pastRevealWindow])
  },
}
