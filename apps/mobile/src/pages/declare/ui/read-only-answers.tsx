import type { RoundSummary } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  KeyLostNotice,
  QueuedAnswersNotice,
  ReinstallNotice,
  RoundClosedNotice,
  useOwnAnswers,
  VerificationFailureNotice,
} from '@/entities/round'
import { Button, FailureState, Notice, Screen } from '@/shared/ui'
import { getDeclareState } from '../model/declare-state'
import { AnswerSummary } from './answer-summary'

/** Says why the member cannot answer now, and repeats the answers that this phone holds. */
export function ReadOnlyAnswers({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation('declare')
  const { data: answers, error, refetch } = useOwnAnswers(round.id)
  const state = getDeclareState(round)

  return (
    <Screen
      testID="screen-declare"
      title={t('title')}
      subtitle={round.snapshot.title}
      footer={
        <Button label={t('goToRound')} onPress={() => router.dismissTo(`/round/${round.id}`)} />
      }
    >
      {state === 'key_lost' && <KeyLostNotice />}
      {round.verificationFailure && (
        <VerificationFailureNotice failure={round.verificationFailure} />
      )}
      {state === 'closed' && <RoundClosedNotice round={round} />}
      {state === 'queued' && <QueuedAnswersNotice round={round} />}
      {state === 'committed' && (
        <Notice variant="success" title={t('lockedTitle')} description={t('lockedDescription')} />
      )}
      <ReinstallNotice round={round} />
      {answers && <AnswerSummary answers={answers} snapshot={round.snapshot} />}
      {error && <FailureState error={error} onRetry={() => void refetch()} />}
    </Screen>
  )
}
