import type { RoundDetails } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Correction } from '@/entities/record'
import { RunAgainButton, SuccessorButton } from '@/features/replace-round'
import { navigateHome } from '@/shared/lib/navigation'
import { Button, Text } from '@/shared/ui'
import type { SignState } from '../model/sign-state'
import type { StartForm } from '../model/start-form'
import { SignButton } from './sign-button'
import { StartButton } from './start-button'

interface ActionsProps {
  round: RoundDetails
  state: SignState
}

interface MainActionProps extends ActionsProps {
  startForm: StartForm
  newCorrections: Correction[]
}

export function MainAction({
  round,
  state,
  startForm,
  newCorrections,
}: MainActionProps): ReactNode {
  const { t } = useTranslation(['sign', 'common'])

  if (state === 'can_start') return <StartButton roundId={round.id} startForm={startForm} />
  // Staying in place while queued keeps the second tap of a double tap from hitting another action.
  if (state === 'can_sign' || state === 'queued')
    return <SignButton round={round} newCorrections={newCorrections} />
  if (state === 'replaced' && !round.isKeyLost) return <SuccessorButton round={round} />
  if (state !== 'flagged' && round.nextAction === 'run_again')
    return <RunAgainButton roundId={round.id} />
  if (!round.record.agreement)
    return <Button label={t('common:goHome')} variant="secondary" onPress={navigateHome} />
  return (
    <Button
      label={t('viewRecord')}
      onPress={() => router.navigate(`/round/${round.id}/record`)}
      testID="view-record"
    />
  )
}

/** The ways on for a member who disagrees, or who waits for someone who does. */
export function SecondaryActions({ round, state }: ActionsProps): ReactNode {
  const { t } = useTranslation(['sign', 'record'])
  if (state !== 'can_sign' && state !== 'signed') return null

  return (
    <View className="pt-2">
      <Text variant="secondary" className="mb-1 text-center">
        {t('alternatives')}
      </Text>
      <Button
        label={t('record:correction.title')}
        variant="link"
        onPress={() => router.navigate(`/round/${round.id}/correction`)}
      />
      {round.canRunAgain && <RunAgainButton roundId={round.id} variant="link" />}
    </View>
  )
}
