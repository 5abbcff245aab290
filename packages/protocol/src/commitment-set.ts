import type { Commitment } from '@kinpact/api'
import { hashCanonicalJson } from './canonical-json'
import { listRecipientKeys } from './commitment'
import { comparePublicKeys } from './keys'
import { decryptShare, getShareKey, type ShareKeys } from './share-encryption'
import { sumShares, type Share } from './shares'

/** With fewer commitments, a partial sum would be one member's capacity in plaintext. */
export const MIN_COMMITMENT_COUNT = 2

export type CommitmentSetFailure = 'invalid_commitment' | 'missing_commitment'

/**
 * Applies the rules under which the member `ownKey` may publish a partial sum over `commitments`,
 * each of which must also pass `verifyCommitment`. Returns null if they hold. No curve operation.
 */
export function findCommitmentSetFailure(
  commitments: readonly Commitment[],
  ownKey: string,
): CommitmentSetFailure | null {
  const authorKeys = new Set(commitments.map((commitment) => commitment.memberKey))
  if (authorKeys.size < commitments.length) return 'invalid_commitment'

  const ownCommitment = commitments.find((commitment) => commitment.memberKey === ownKey)
  if (!ownCommitment || commitments.length < MIN_COMMITMENT_COUNT) return 'missing_commitment'

  const recipientKeys = commitments.flatMap(listRecipientKeys)
  if (!recipientKeys.every((recipientKey) => authorKeys.has(recipientKey)))
    return 'missing_commitment'

  const isMaskedByEveryMember = commitments.every(
    (commitment) =>
      isAddressedTo(commitment, ownKey) || isAddressedTo(ownCommitment, commitment.memberKey),
  )
  return isMaskedByEveryMember ? null : 'invalid_commitment'
}

export function hashCommitmentSet(
  commitments: readonly Pick<Commitment, 'memberKey' | 'signature'>[],
): string {
  const signatures = [...commitments]
    .sort((left, right) => comparePublicKeys(left.memberKey, right.memberKey))
    .map((commitment) => commitment.signature)
  return hashCanonicalJson(signatures)
}

/**
 * Decrypts and adds the shares addressed to `ownKey`. `shareKeys` must cover their senders.
 * Returns null if a share does not decrypt. No curve operation.
 */
export function sumReceivedShares(
  commitments: readonly Commitment[],
  ownKey: string,
  shareKeys: ShareKeys,
): Share | null {
  const receivedShares: Share[] = []
  for (const { roundId, memberKey, shares } of commitments) {
    const encryptedShare = shares.find((share) => share.toMemberKey === ownKey)
    if (!encryptedShare) continue

    const address = { roundId, fromMemberKey: memberKey, toMemberKey: ownKey }
    const share = decryptShare(
      encryptedShare.ciphertext,
      address,
      getShareKey(shareKeys, memberKey),
    )
    if (!share) return null
    receivedShares.push(share)
  }
  return sumShares(receivedShares)
}

function isAddressedTo(commitment: Commitment, memberKey: string): boolean {
  return commitment.shares.some((share) => share.toMemberKey === memberKey)
}
