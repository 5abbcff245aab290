import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, InfoRow, PressableCard } from '@/shared/ui'

export function PrivacyLink(): ReactNode {
  const { t } = useTranslation('settings')
  return (
    <PressableCard
      onPress={() => router.navigate('/privacy')}
      testID="open-privacy"
      className="flex-row items-center"
    >
      <View className="flex-1">
        <InfoRow
          icon="lock-closed-outline"
          title={t('privacy.title')}
          description={t('privacy.description')}
        />
      </View>
      <Icon name="chevron-forward" tone="muted" />
    </PressableCard>
  )
}
