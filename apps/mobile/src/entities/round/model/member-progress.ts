import type { RoundSummary } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'
import { countMembers, type MemberCounts, type MemberFlag } from '@/shared/lib/count-members'

export type { MemberFlag }

interface MemberProgress extends MemberCounts {
  /** Such as "2 of 4 have answered". */
  summary: string
}

export function calculateMemberProgress(
  { members }: RoundSummary,
  flag: MemberFlag,
): MemberProgress {
  const { completedCount, totalCount } = countMembers(members, flag)
  const summary = i18n.t(`round:progress.${flag}`, { count: completedCount, total: totalCount })
  return { completedCount, totalCount, summary }
}
