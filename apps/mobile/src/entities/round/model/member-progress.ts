import type { RoundSummary } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'

export type MemberFlag = 'hasCommitted' | 'hasRevealed' | 'hasSigned'

interface MemberProgress {
  completedCount: number
  totalCount: number
  /** Such as "2 of 4 have answered". */
  summary: string
}

/** Every member may commit, and only the committed ones reveal and sign. */
export function calculateMemberProgress(
  { members }: RoundSummary,
  flag: MemberFlag,
): MemberProgress {
  const participants = members.filter((member) => flag === 'hasCommitted' || member.hasCommitted)
  const completedCount = participants.filter((member) => member[flag]).length
  const totalCount = participants.length
  const summary = i18n.t(`round:progress.${flag}`, { count: completedCount, total: totalCount })
  return { completedCount, totalCount, summary }
}
