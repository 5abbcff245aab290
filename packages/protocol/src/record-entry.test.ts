import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { createMembers } from '../test/round-fixture'
import { hashCanonicalJson } from './canonical-json'
import { createRecordEntry, findRecordEntryFailure, isRecordSealed } from './record-entry'

// The entries are the agreement, three signatures, a room acceptance and a correction.
const { round, recordEntries } = vectors.documents
const [organizer, secondMember] = vectors.members
const [nonMember] = createMembers(1)
const agreement = recordEntries[0].body

function createContext(previousEntries) {
  return {
    round,
    committedMemberKeys: vectors.members.map((member) => member.publicKey),
    previousEntries,
    prevHash: hashCanonicalJson(previousEntries.at(-1) ?? round),
  }
}

function createNextEntry(previousEntries, fields, signer = organizer) {
  const { prevHash } = createContext(previousEntries)
  const seq = previousEntries.length + 1
  return createRecordEntry(
    { roundId: round.id, seq, prevHash, createdAt: round.deadline, ...fields },
    signer,
  )
}

function findNextEntryFailure(previousEntries, fields, signer = organizer) {
  return findRecordEntryFailure(
    createNextEntry(previousEntries, fields, signer),
    createContext(previousEntries),
  )
}

describe('findRecordEntryFailure', () => {
  it.each(recordEntries)('accepts entry $seq of a valid record', (entry) => {
    expect(
      findRecordEntryFailure(entry, createContext(recordEntries.slice(0, entry.seq - 1))),
    ).toBeNull()
  })

  it('accepts an agreement by a committed member other than the organizer', () => {
    expect(findNextEntryFailure([], { body: agreement }, secondMember)).toBeNull()
  })

  it('reports an invalid signature for a changed body', () => {
    const changedEntry = { ...recordEntries[0], body: { ...agreement, note: 'Changed' } }

    expect(findRecordEntryFailure(changedEntry, createContext([]))).toBe('invalid_signature')
  })

  it.each([{ seq: 3 }, { prevHash: vectors.roundHash }, { roundId: round.decisionId }])(
    'reports a broken chain for a second entry with %o',
    (overrides) => {
      const fields = { body: { kind: 'signature' }, ...overrides }

      expect(findNextEntryFailure(recordEntries.slice(0, 1), fields)).toBe('broken_chain')
    },
  )

  it.each([
    ['a signature before the agreement', 0, { kind: 'signature' }],
    ['an agreement on an unknown option', 0, { ...agreement, chosenOptionId: round.id }],
    ['an agreement that omits its author', 0, { ...agreement, members: [secondMember] }],
    ['a second agreement', 1, agreement],
    ["a member's second signature", 2, { kind: 'signature' }],
    ['a second room acceptance', 5, { kind: 'room_acceptance' }],
    ['a correction of itself', 1, { kind: 'correction', correctsSeq: 2, text: 'April' }],
  ])('does not allow %s', (_, previousEntryCount, body) => {
    expect(findNextEntryFailure(recordEntries.slice(0, previousEntryCount), { body })).toBe(
      'signer_not_allowed',
    )
  })

  it('does not allow a signer who did not commit', () => {
    const fields = { body: { kind: 'signature' } }

    expect(findNextEntryFailure(recordEntries, fields, nonMember)).toBe('signer_not_allowed')
  })

  it('does not allow an agreement whose author only claims to have committed', () => {
    const members = [...agreement.members, { publicKey: nonMember.publicKey, displayName: 'Sam' }]

    expect(findNextEntryFailure([], { body: { ...agreement, members } }, nonMember)).toBe(
      'signer_not_allowed',
    )
  })

  it('does not allow a room acceptance if the chosen option needs no room', () => {
    const body = { ...agreement, chosenOptionId: round.snapshot.options[0].id }
    const previousEntries = [createNextEntry([], { body })]

    expect(findNextEntryFailure(previousEntries, { body: { kind: 'room_acceptance' } })).toBe(
      'signer_not_allowed',
    )
  })
})

describe('isRecordSealed', () => {
  it.each([
    [0, false],
    [3, false],
    [4, true],
    [6, true],
  ])('for the first %i entries is %s', (entryCount, expected) => {
    expect(isRecordSealed(recordEntries.slice(0, entryCount))).toBe(expected)
  })

  it("does not count the agreement as its author's signature", () => {
    expect(isRecordSealed(recordEntries.filter((entry) => entry.seq !== 2))).toBe(false)
  })
})
