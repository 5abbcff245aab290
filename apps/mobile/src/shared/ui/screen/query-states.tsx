import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getErrorMessage } from '@/shared/lib/error-message'
import { navigateHome } from '@/shared/lib/navigation'
import { useAnnouncement } from '@/shared/lib/use-announcement'
import { Button } from '../button'
import { IconBadge, MessagePanel } from '../message-panel'

export function LoadingState(): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      testID="loading-state"
      className="gap-3.5"
    >
      <View className="h-9 w-3/5 rounded-control bg-border" />
      <View className="h-36 rounded-card bg-muted" />
      <View className="h-24 rounded-card bg-muted" />
      <View className="h-24 rounded-card bg-muted" />
    </View>
  )
}

interface FailureStateProps {
  error: Error
  onRetry(): void
}

export function FailureState({ error, onRetry }: FailureStateProps): ReactNode {
  const { t } = useTranslation()
  useAnnouncement(t('failure.title'))
  return (
    <MessagePanel
      illustration={<IconBadge icon="alert-circle-outline" tone="warning" />}
      title={t('failure.title')}
      description={getErrorMessage(error)}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </MessagePanel>
  )
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation()
  return (
    <MessagePanel
      illustration={<IconBadge icon="search-outline" tone="accent" />}
      title={t('notFound.title')}
      description={t('notFound.description')}
    >
      <Button label={t('goHome')} onPress={navigateHome} />
    </MessagePanel>
  )
}
