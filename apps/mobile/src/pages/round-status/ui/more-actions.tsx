import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DeleteRoundButton } from '@/features/delete-round'
import { RunAgainCard } from '@/features/replace-round'
import { findMainAction } from '../model/round-actions'
import { RoundLink } from './round-link'

/** The available actions that `MainActions` does not show. */
export function MoreActions({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('roundStatus')
  const mainAction = findMainAction(round)
  const hasAnswers = !round.isKeyLost && ['queued', 'committed'].includes(round.answerStatus)

  return (
    <>
      {round.canRunAgain && mainAction !== 'run_again' && (
        <RunAgainCard
          roundId={round.id}
          title={t('runAgain.title')}
          description={t('runAgain.description')}
        />
      )}
      <View>
        {hasAnswers && <RoundLink roundId={round.id} name="seeAnswers" variant="link" />}
        {round.outcome && mainAction !== 'result' && (
          <RoundLink roundId={round.id} name="seeResult" variant="link" />
        )}
        {round.agreementSummary && mainAction !== 'record' && (
          <RoundLink roundId={round.id} name="seeRecord" variant="link" />
        )}
        <DeleteRoundButton round={round} />
      </View>
    </>
  )
}
