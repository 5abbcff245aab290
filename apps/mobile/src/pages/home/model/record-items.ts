import type { DecisionList, RoundSummary } from '@kinpact/sync'

export type RecordItem = RoundSummary & Required<Pick<RoundSummary, 'agreementSummary'>>

/** Returns the rounds that have a record, latest agreement first. */
export function listRecordItems({ rounds }: DecisionList): RecordItem[] {
  return rounds
    .filter((round): round is RecordItem => round.agreementSummary !== undefined)
    .sort((left, right) => getAgreementTime(right) - getAgreementTime(left))
}

function getAgreementTime({ agreementSummary }: RecordItem): number {
  return Date.parse(agreementSummary.createdAt)
}
