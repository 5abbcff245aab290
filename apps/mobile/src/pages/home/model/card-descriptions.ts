import type { Draft, RoundSummary } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'
import { getRoundStatus } from './round-status'

export function describeDraft({ options, periodMonths }: Draft): string {
  const facts: string[] = [i18n.t('home:draft.optionCount', { count: options.length })]
  if (periodMonths) facts.push(i18n.t('home:draft.monthCount', { count: periodMonths }))
  return facts.join(' · ')
}

/** Says what blocks the round on this phone, or else how far it has come. */
export function describeRound(round: RoundSummary): string {
  if (getRoundStatus(round) === 'replaced') return i18n.t('home:progress.replaced')
  if (hasFailedCheck(round)) return i18n.t('home:progress.failedCheck')
  if (round.isKeyLost && round.state !== 'sealed') return i18n.t('home:progress.keyLost')
  if (round.nextAction === 'consent') return i18n.t('home:progress.consent')
  return describeProgress(round)
}

/** A flagged record shows no count, since it may lack entries that this phone rejected. */
export function describeRecord(round: RoundSummary): string {
  return round.isRecordFlagged ? i18n.t('home:progress.failedCheck') : describeSignatures(round)
}

function describeSignatures(round: RoundSummary): string {
  const total = countMembers(round, 'hasCommitted')
  return round.state === 'sealed'
    ? i18n.t('home:progress.signedByAll', { total })
    : i18n.t('home:progress.signed', { count: countMembers(round, 'hasSigned'), total })
}

function describeProgress(round: RoundSummary): string {
  if (round.agreementSummary) return describeSignatures(round)

  const committedCount = countMembers(round, 'hasCommitted')
  switch (round.state) {
    case 'open':
      return i18n.t('home:progress.answered', {
        count: committedCount,
        total: round.members.length,
      })
    case 'revealing':
      return i18n.t('home:progress.revealed', {
        count: countMembers(round, 'hasRevealed'),
        total: committedCount,
      })
    case 'stalled':
      return round.stalledReason === 'too_few_members'
        ? i18n.t('home:progress.tooFewMembers')
        : i18n.t('home:progress.revealTimeout')
    case 'decided':
    case 'sealed':
      return round.nextAction === 'run_again'
        ? i18n.t('home:progress.nothingFits')
        : i18n.t('home:progress.resultReady')
  }
}

function hasFailedCheck(round: RoundSummary): boolean {
  const { verificationFailure, isRecordFlagged, signingStatus } = round
  return verificationFailure !== undefined || isRecordFlagged || signingStatus === 'mismatch'
}

function countMembers(
  { members }: RoundSummary,
  flag: 'hasCommitted' | 'hasRevealed' | 'hasSigned',
): number {
  return members.filter((member) => member[flag]).length
}
