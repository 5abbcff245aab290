import { rngChacha8 } from '@noble/ciphers/chacha.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'
import fc from 'fast-check'
import vectors from '../../../server/test/protocol-vectors.json'
import { createCommitment, deriveShareKey, generateKeyPair } from '../src'

export const roundId = vectors.documents.round.id
export const roundHash = vectors.roundHash

export const capacityArbitrary = fc.record({
  money: fc.integer({ min: 0, max: 999_999_999_999 }),
  days: fc.integer({ min: 0, max: 31 }),
  room: fc.boolean(),
})

export function createSeededRandomBytes(seed) {
  const generator = rngChacha8(sha256(utf8ToBytes(String(seed))))
  return (byteCount) => generator.randomBytes(byteCount)
}

export function deriveShareKeys(keyPair, members) {
  return Object.fromEntries(
    members.map(({ publicKey }) => [
      publicKey,
      deriveShareKey({ roundId, otherMemberKey: publicKey }, keyPair),
    ]),
  )
}

/** Each member is a key pair with its `shareKeys`. */
export function createMembers(memberCount) {
  const generateRandomBytes = createSeededRandomBytes('members')
  const keyPairs = Array.from({ length: memberCount }, () => generateKeyPair(generateRandomBytes))
  return keyPairs.map((keyPair) => ({ ...keyPair, shareKeys: deriveShareKeys(keyPair, keyPairs) }))
}

export function createTestCommitment(author, recipients, overrides = {}) {
  const inputs = {
    roundId,
    roundHash,
    gradesHash: '0'.repeat(64),
    capacity: { money: 300_00, days: 4, room: true },
    recipientKeys: recipients.map((recipient) => recipient.publicKey),
    shareKeys: author.shareKeys,
    generateRandomBytes: createSeededRandomBytes(author.publicKey),
  }
  return createCommitment({ ...inputs, ...overrides }, author)
}
