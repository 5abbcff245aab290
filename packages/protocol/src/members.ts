import type { AgreementMember } from '@kinpact/api'
import { hashCanonicalJson } from './canonical-json'
import { comparePublicKeys } from './keys'

const SAFETY_CODE_LENGTH = 12

/** Returns only each member's key and name, ordered by key: the form that is hashed and signed. */
export function listCanonicalMembers(members: readonly AgreementMember[]): AgreementMember[] {
  return members
    .map(({ publicKey, displayName }) => ({ publicKey, displayName }))
    .sort((left, right) => comparePublicKeys(left.publicKey, right.publicKey))
}

/** Two phones show the same code only if the server showed them the same round and members. */
export function calculateSafetyCode(
  roundHash: string,
  members: readonly AgreementMember[],
): string {
  const hash = hashCanonicalJson({ roundHash, members: listCanonicalMembers(members) })
  return hash.slice(0, SAFETY_CODE_LENGTH)
}
