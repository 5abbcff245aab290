import { deriveShareKey, type ShareKeys } from '@kinpact/protocol'
import type { RoundSession } from './round-session'
import { VerificationError } from './verification-error'

/** Returns the round's cached share keys, plus the missing ones for `memberKeys`. */
export async function completeShareKeys(
  session: RoundSession,
  memberKeys: readonly string[],
): Promise<ShareKeys> {
  const round = session.getRound()
  const shareKeys = { ...session.decryptSecrets(round).shareKeys }
  const missingKeys = [...new Set(memberKeys)].filter((memberKey) => !shareKeys[memberKey])

  await session.runBatch(missingKeys, (otherMemberKey) => {
    const shareKey = deriveShareKey({ roundId: round.id, otherMemberKey }, session.keyPair)
    if (!shareKey) throw new VerificationError('members_changed')
    shareKeys[otherMemberKey] = shareKey
  })
  return shareKeys
}
