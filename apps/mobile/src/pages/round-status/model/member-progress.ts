import type { RoundDetails } from '@kinpact/sync'
import type { RoundStep } from '@/entities/round'
import { getCurrentStep } from './round-status'

type MemberFlag = 'hasCommitted' | 'hasRevealed' | 'hasSigned'

const FLAG_BY_STEP: Record<RoundStep, MemberFlag> = {
  answer: 'hasCommitted',
  combine: 'hasRevealed',
  result: 'hasCommitted',
  sign: 'hasSigned',
}

interface MemberProgress {
  /** The field of `RoundMember` that earns a tick in the current step. */
  flag: MemberFlag
  completedCount: number
  totalCount: number
}

export function calculateMemberProgress(round: RoundDetails): MemberProgress {
  const flag = FLAG_BY_STEP[getCurrentStep(round)]
  const participants = round.members.filter(
    (member) => flag === 'hasCommitted' || member.hasCommitted,
  )
  const completedCount = participants.filter((member) => member[flag]).length
  return { flag, completedCount, totalCount: participants.length }
}
