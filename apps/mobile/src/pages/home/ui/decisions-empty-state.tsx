import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCreateDecision } from '@/features/create-decision'
import { ActionError, Button, MessagePanel } from '@/shared/ui'
import { CirclesIllustration } from './circles-illustration'

export function DecisionsEmptyState(): ReactNode {
  const { t } = useTranslation('home')
  const createDecision = useCreateDecision()

  return (
    <MessagePanel
      illustration={<CirclesIllustration icon="home-outline" />}
      title={t('noDecisions.title')}
      description={t('noDecisions.description')}
    >
      <ActionError error={createDecision.error} />
      <Button
        label={t('start.newDecision')}
        onPress={createDecision.mutate}
        testID="new-decision"
      />
      <Button
        label={t('start.join')}
        variant="secondary"
        onPress={() => router.navigate('/join')}
        testID="join-with-code"
      />
    </MessagePanel>
  )
}
