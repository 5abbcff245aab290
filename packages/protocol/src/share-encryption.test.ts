import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { roundId } from '../test/round-fixture'
import { decryptShare, deriveShareKey } from './share-encryption'

const { address, ciphertext, shareKey } = vectors.share
const [recipient, sender, thirdMember] = vectors.members
const otherRoundId = '00000000-0000-4000-8000-000000000000'

describe('deriveShareKey', () => {
  it('derives a different key in another round', () => {
    expect(
      deriveShareKey({ roundId: otherRoundId, otherMemberKey: sender.publicKey }, recipient),
    ).not.toBe(shareKey)
  })
})

describe('decryptShare', () => {
  it('decrypts a share for its recipient', () => {
    expect(decryptShare(ciphertext, address, shareKey)?.money).toBe(BigInt(vectors.share.money))
  })

  it('returns null for a third member', () => {
    const thirdMemberShareKey = deriveShareKey(
      { roundId, otherMemberKey: sender.publicKey },
      thirdMember,
    )!

    expect(decryptShare(ciphertext, address, thirdMemberShareKey)).toBeNull()
  })

  it('returns null for a share that is replayed in the opposite direction', () => {
    const reversedAddress = {
      roundId,
      fromMemberKey: recipient.publicKey,
      toMemberKey: sender.publicKey,
    }

    expect(decryptShare(ciphertext, reversedAddress, shareKey)).toBeNull()
  })

  it.each(['', 'not base64', ciphertext.slice(4)])(
    'returns null for the ciphertext "%s"',
    (text) => {
      expect(decryptShare(text, address, shareKey)).toBeNull()
    },
  )
})
