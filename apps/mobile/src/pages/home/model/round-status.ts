import type { RoundSummary } from '@kinpact/sync'

export type RoundStatus = RoundSummary['state'] | 'replaced'

export function getRoundStatus({ state, stalledReason, successor }: RoundSummary): RoundStatus {
  return successor || stalledReason === 'replaced' ? 'replaced' : state
}
