import { hexToBytes } from '@noble/hashes/utils.js'
import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { deriveShareKeys } from '../test/round-fixture'
import { encodeCanonicalJson, hashCanonicalJson } from './canonical-json'
import { recoverOwnCapacity } from './commitment'
import { hashCommitmentSet, sumReceivedShares } from './commitment-set'
import { createGradesDocument, hashGrades } from './grades'
import { deriveKeyPair } from './keys'
import { calculateSafetyCode } from './members'
import { calculateTotals, createPartialSum } from './partial-sum'
import { createRecordEntry } from './record-entry'
import { createRoundDocument } from './round-document'
import { deriveShareKey, encryptShare } from './share-encryption'
import { signRequest, verifyDocumentSignature } from './signatures'

const { members, documents, share } = vectors
const { round, commitments, grades, partialSums, recordEntries } = documents
const [organizer, secondMember, thirdMember] = members

describe('protocol vectors', () => {
  it.each(vectors.canonicalJson)('encodes $name', ({ value, canonicalJson }) => {
    expect(new TextDecoder().decode(encodeCanonicalJson(value))).toBe(canonicalJson)
  })

  it.each(vectors.canonicalJson)('hashes $name', ({ value, hash }) => {
    expect(hashCanonicalJson(value)).toBe(hash)
  })

  it.each(members)('derives the public key of $displayName', ({ secretKey, publicKey }) => {
    expect(deriveKeyPair(secretKey)).toEqual({ secretKey, publicKey })
  })

  it.each(vectors.requests)('signs $method $path', (request) => {
    const { publicKey, signature } = request

    expect(signRequest(request, thirdMember)).toEqual({ publicKey, signature })
  })

  it.each(Object.values(documents).flat())('verifies $type document %#', (document) => {
    expect(verifyDocumentSignature(document)).toBe(true)
  })

  it('creates the round document', () => {
    const { id, decisionId, deadline, snapshot } = round

    expect(createRoundDocument({ id, decisionId, deadline, snapshot }, organizer)).toEqual(round)
  })

  it('derives the same share key on both sides', () => {
    const shareKeys = [
      deriveShareKey({ roundId: round.id, otherMemberKey: secondMember.publicKey }, organizer),
      deriveShareKey({ roundId: round.id, otherMemberKey: organizer.publicKey }, secondMember),
    ]

    expect(shareKeys).toEqual([share.shareKey, share.shareKey])
  })

  it.each(vectors.invalidPublicKeys.filter((vector) => !vector.isRejectedOnlyByServer))(
    'derives no share key with $name',
    ({ publicKey }) => {
      expect(deriveShareKey({ roundId: round.id, otherMemberKey: publicKey }, organizer)).toBeNull()
    },
  )

  it('encrypts the share', () => {
    const plaintext = {
      money: BigInt(share.money),
      days: BigInt(share.days),
      room: BigInt(share.room),
    }
    const generateNonce = () => hexToBytes(share.nonce)

    expect(encryptShare(plaintext, share.address, share.shareKey, generateNonce)).toBe(
      share.ciphertext,
    )
  })

  it('recovers each capacity from its commitment', () => {
    const capacities = members.map((member, index) =>
      recoverOwnCapacity(commitments[index], deriveShareKeys(member, members)),
    )

    expect(capacities).toEqual(members.map((member) => member.capacity))
  })

  it('hashes the commitment set', () => {
    expect(hashCommitmentSet(commitments)).toBe(vectors.commitmentSetHash)
  })

  it('hashes the grades', () => {
    expect(grades.map(hashGrades)).toEqual(commitments.map((commitment) => commitment.gradesHash))
  })

  it('creates a grades document', () => {
    expect(createGradesDocument(grades[0], organizer)).toEqual(grades[0])
  })

  it('creates each partial sum from the commitments', () => {
    const fields = {
      roundId: round.id,
      commitmentSetHash: vectors.commitmentSetHash,
      hasGrades: true,
    }

    const createdPartialSums = members.map((member) => {
      const shareKeys = deriveShareKeys(member, members)
      const shareSum = sumReceivedShares(commitments, member.publicKey, shareKeys)!
      return createPartialSum({ ...fields, shareSum }, member)
    })

    expect(createdPartialSums).toEqual(partialSums)
  })

  it('calculates the totals', () => {
    expect(calculateTotals(partialSums)).toEqual(vectors.totals)
  })

  it('creates the agreement entry', () => {
    expect(createRecordEntry(recordEntries[0], organizer)).toEqual(recordEntries[0])
  })

  it('calculates the safety code', () => {
    expect(calculateSafetyCode(vectors.roundHash, members)).toBe(vectors.safetyCode)
  })
})
