import type { RoundSummary } from '@kinpact/sync'

type DeclareState =
  | 'editable'
  | 'queued'
  | 'committed'
  | 'closed'
  | 'key_lost'
  | 'verification_failed'

export function getDeclareState(round: RoundSummary): DeclareState {
  const { answerStatus } = round
  if (round.isKeyLost) return 'key_lost'
  if (round.verificationFailure) return 'verification_failed'
  if (answerStatus === 'queued' || answerStatus === 'committed') return answerStatus
  return round.state === 'open' ? 'editable' : 'closed'
}
