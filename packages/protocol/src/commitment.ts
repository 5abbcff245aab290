import type { Commitment, EncryptedShare } from '@kinpact/api'
import type { Capacity } from '@kinpact/decision'
import { hasDuplicates } from './has-duplicates'
import { comparePublicKeys, type KeyPair } from './keys'
import type { GenerateRandomBytes } from './random'
import { decryptShare, encryptShare, getShareKey, type ShareKeys } from './share-encryption'
import { calculateBalancingShare, convertToTotals, generateRandomShare, sumShares } from './shares'
import { signDocument, verifyDocumentSignature } from './signatures'

interface CommitmentInputs extends Pick<Commitment, 'roundId' | 'roundHash' | 'gradesHash'> {
  capacity: Capacity
  /** The members who have committed so far. The author is a recipient whether listed or not. */
  recipientKeys: readonly string[]
  /** Must cover every recipient, the author included. */
  shareKeys: ShareKeys
  generateRandomBytes: GenerateRandomBytes
}

/** Splits `capacity` into fresh shares, encrypts them and signs. One curve operation. */
export function createCommitment(inputs: CommitmentInputs, keyPair: KeyPair): Commitment {
  const { roundId, roundHash, gradesHash } = inputs
  const memberKey = keyPair.publicKey
  const shares = createEncryptedShares(inputs, memberKey)
  return signDocument(
    { type: 'commitment', roundId, memberKey, roundHash, gradesHash, shares },
    keyPair,
  )
}

/** Verifies the signature, the round and the recipient list. One curve operation. */
export function verifyCommitment(
  commitment: Commitment,
  expected: Pick<Commitment, 'roundId' | 'roundHash'>,
): boolean {
  const recipientKeys = listRecipientKeys(commitment)
  return (
    commitment.roundId === expected.roundId &&
    commitment.roundHash === expected.roundHash &&
    recipientKeys.includes(commitment.memberKey) &&
    !hasDuplicates(recipientKeys) &&
    verifyDocumentSignature(commitment)
  )
}

export function listRecipientKeys(commitment: Commitment): string[] {
  return commitment.shares.map((share) => share.toMemberKey)
}

/**
 * Decrypts every share of the member's own commitment, so `shareKeys` must cover its recipients.
 * Returns null if a share does not decrypt or the sum is not a valid capacity.
 */
export function recoverOwnCapacity(
  ownCommitment: Commitment,
  shareKeys: ShareKeys,
): Capacity | null {
  const { roundId, memberKey: fromMemberKey } = ownCommitment
  const shares = ownCommitment.shares.map(({ toMemberKey, ciphertext }) =>
    decryptShare(
      ciphertext,
      { roundId, fromMemberKey, toMemberKey },
      getShareKey(shareKeys, toMemberKey),
    ),
  )
  if (!shares.every((share) => share !== null)) return null

  const totals = convertToTotals(sumShares(shares), 1)
  return totals && { money: totals.money, days: totals.days, room: totals.rooms === 1 }
}

function createEncryptedShares(inputs: CommitmentInputs, fromMemberKey: string): EncryptedShare[] {
  const { roundId, capacity, recipientKeys, shareKeys, generateRandomBytes } = inputs
  const shareByRecipientKey = new Map(
    recipientKeys
      .filter((recipientKey) => recipientKey !== fromMemberKey)
      .map((recipientKey) => [recipientKey, generateRandomShare(generateRandomBytes)]),
  )
  const ownShare = calculateBalancingShare(capacity, [...shareByRecipientKey.values()])
  shareByRecipientKey.set(fromMemberKey, ownShare)

  return [...shareByRecipientKey]
    .sort(([leftKey], [rightKey]) => comparePublicKeys(leftKey, rightKey))
    .map(([toMemberKey, share]) => {
      const address = { roundId, fromMemberKey, toMemberKey }
      const shareKey = getShareKey(shareKeys, toMemberKey)
      return {
        toMemberKey,
        ciphertext: encryptShare(share, address, shareKey, generateRandomBytes),
      }
    })
}
