import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { ActionError, Icon, Screen, Text } from '@/shared/ui'

export const SCREEN_TEST_ID = 'screen-cost-breakdown'

interface CostsFrameProps {
  subtitle?: string
  headerAction?: ReactNode
  /** Shown in the footer, because `headerAction` can be pressed at any scroll offset. */
  actionError?: Error | null
  children: ReactNode
}

/** Keeps the disclaimer on screen in every state. */
export function CostsFrame({ actionError = null, ...screenProps }: CostsFrameProps): ReactNode {
  const { t } = useTranslation(['costs', 'common'])
  const isStacked = useIsStackedLayout()
  return (
    <Screen
      testID={SCREEN_TEST_ID}
      title={t('title')}
      isFooterAlwaysPinned
      footer={
        <>
          <ActionError error={actionError} />
          <View className="flex-row items-center justify-center gap-1.5">
            {!isStacked && <Icon name="information-circle-outline" size={17} tone="muted" />}
            <Text
              variant={isStacked ? 'caption' : 'secondary'}
              weight="regular"
              tone="muted"
              className="shrink text-center"
            >
              {t('common:disclaimer')}
            </Text>
          </View>
        </>
      }
      {...screenProps}
    />
  )
}
