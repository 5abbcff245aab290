import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { navigateHome } from '@/shared/lib/navigation'
import { Button, IconBadge, MessagePanel } from '@/shared/ui'

/** Replaces the root layout after a render error, so it cannot use that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  async function handleGoHome(): Promise<void> {
    await retry()
    navigateHome()
  }

  return (
    <View
      testID="screen-crash"
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow px-gutter">
        <MessagePanel
          illustration={<IconBadge icon="alert-circle-outline" tone="warning" />}
          title={t('crash.title')}
          description={t('crash.description')}
        >
          <Button label={t('goHome')} onPress={handleGoHome} />
        </MessagePanel>
      </ScrollView>
    </View>
  )
}
