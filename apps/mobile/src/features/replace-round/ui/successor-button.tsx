import type { RoundSummary } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '@/shared/lib/error-message'
import { useClient } from '@/shared/services'
import { ActionError, Button, Text } from '@/shared/ui'

/** Joins or opens the round that replaced `round`, or says that it is closed. Renders nothing if there is none. */
export function SuccessorButton({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation('round')
  const client = useClient()
  const { successor } = round
  const joinSuccessor = useMutation({
    mutationFn: () => client.joinSuccessor(round.id),
    onSuccess: (roundId) => router.navigate(`/round/${roundId}`),
    onError: (error) => {
      // Join has the field in which the member can choose another name.
      if (hasErrorCode(error, 'duplicate_display_name'))
        router.navigate(`/join/${successor?.joinCode}`)
    },
  })

  if (!successor) return null
  if (successor.roundId) {
    return (
      <Button
        label={t('openSuccessor')}
        onPress={() => router.navigate(`/round/${successor.roundId}`)}
        testID="open-successor"
      />
    )
  }
  if (successor.isClosed) return <Text testID="successor-closed">{t('successorClosed')}</Text>
  return (
    <>
      <ActionError error={joinSuccessor.error} />
      <Button
        label={t('joinSuccessor')}
        isBusy={joinSuccessor.isPending}
        onPress={joinSuccessor.mutate}
        testID="join-successor"
      />
    </>
  )
}
