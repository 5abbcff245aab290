import type { Draft, RoundSummary } from '@kinpact/sync'
import { calculateMemberProgress } from '@/entities/round'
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
  const { summary, totalCount } = calculateMemberProgress(round, 'hasSigned')
  return round.state === 'sealed'
    ? i18n.t('home:progress.signedByAll', { total: totalCount })
    : summary
}

function describeProgress(round: RoundSummary): string {
  if (round.agreementSummary) return describeSignatures(round)

  switch (round.state) {
    case 'open':
      return calculateMemberProgress(round, 'hasCommitted').summary
    case 'revealing':
      return calculateMemberProgress(round, 'hasRevealed').summary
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
