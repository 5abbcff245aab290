import type { RoundMember } from '@kinpact/sync'

export type MemberFlag = 'hasCommitted' | 'hasRevealed' | 'hasSigned'

export interface MemberCounts {
  completedCount: number
  totalCount: number
}

/** Every member may commit, and only the committed ones reveal and sign. */
export function countMembers(members: RoundMember[], flag: MemberFlag): MemberCounts {
  const participants = members.filter((member) => flag === 'hasCommitted' || member.hasCommitted)
  return {
    completedCount: participants.filter((member) => member[flag]).length,
    totalCount: participants.length,
  }
}
