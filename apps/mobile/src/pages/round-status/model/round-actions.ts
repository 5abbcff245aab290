import type { ConsentReason, RoundDetails } from '@kinpact/sync'
import { getRoundStatus, isRoundWritable, type RoundStatus } from './round-status'

type MainAction = 'answer' | 'consent' | 'successor' | 'run_again' | 'result' | 'record'
export type ReminderKind = 'answer' | 'return' | 'reveal' | 'finish' | 'result' | 'sign'

const MAIN_ACTION_BY_STATUS: Partial<Record<RoundStatus, MainAction>> = {
  not_answered: 'answer',
  consent: 'consent',
  replaced: 'successor',
  decided: 'result',
  signing: 'result',
  sealed: 'record',
  record_flagged: 'record',
}

export function findMainAction(round: RoundDetails): MainAction | undefined {
  const fallback = round.nextAction === 'run_again' ? 'run_again' : undefined
  return MAIN_ACTION_BY_STATUS[getRoundStatus(round)] ?? fallback
}

/** Returns undefined if the round waits for nobody. */
export function findReminderKind(round: RoundDetails): ReminderKind | undefined {
  if (!isRoundWritable(round)) return undefined
  switch (round.state) {
    case 'open':
      return hasEveryoneCommitted(round) ? 'return' : 'answer'
    case 'revealing':
      return 'reveal'
    case 'stalled':
      return round.stalledReason === 'reveal_timeout' ? 'finish' : undefined
    case 'decided':
      if (round.isRecordFlagged || round.signingStatus === 'mismatch') return undefined
      return round.agreementSummary ? 'sign' : 'result'
    case 'sealed':
      return undefined
  }
}

/** True if the total could disclose one member's capacity. */
export function hasDisclosureRisk(reasons: ConsentReason[]): boolean {
  return reasons.some((reason) => reason !== 'reveal_timeout')
}

/** An organizer who is still alone is waiting for the others to join. */
function hasEveryoneCommitted({ members }: RoundDetails): boolean {
  return members.length > 1 && members.every((member) => member.hasCommitted)
}
