import type { RoundDetails } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RunAgainButton, SuccessorButton } from '@/features/replace-round'
import { Button } from '@/shared/ui'
import type { MainAction } from '../model/main-action'

interface MainActionButtonProps {
  action: MainAction
  round: RoundDetails
}

export function MainActionButton({ action, round }: MainActionButtonProps): ReactNode {
  const { t } = useTranslation('result')
  switch (action) {
    case 'open_successor':
      return <SuccessorButton round={round} />
    case 'run_again':
      return <RunAgainButton roundId={round.id} />
    case 'sign':
      return (
        <Button
          label={t('actions.sign')}
          onPress={() => router.navigate(`/round/${round.id}/sign`)}
          testID="review-and-sign"
        />
      )
    case 'view_record':
      return (
        <Button
          label={t('actions.record')}
          onPress={() => router.navigate(`/round/${round.id}/record`)}
          testID="view-record"
        />
      )
  }
}
