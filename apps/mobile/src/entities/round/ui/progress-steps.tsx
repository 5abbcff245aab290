import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Text } from '@/shared/ui'

const STEPS = ['answer', 'combine', 'result', 'sign'] as const
export type RoundStep = (typeof STEPS)[number]

export function ProgressSteps({ currentStep }: { currentStep: RoundStep }): ReactNode {
  const { t } = useTranslation('round')
  const isStacked = useIsStackedLayout()
  const currentIndex = STEPS.indexOf(currentStep)
  const summary = t('currentStep', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`steps.${currentStep}`),
  })

  return (
    <View accessible role="img" aria-label={summary} className="gap-1.5">
      <View className="flex-row gap-1.5">
        {STEPS.map((step, index) => {
          const isReached = index <= currentIndex
          return (
            <View key={step} className="flex-1 gap-1.5">
              <View className={cn('h-1 rounded-full', isReached ? 'bg-primary' : 'bg-border')} />
              {!isStacked && (
                <Text
                  variant="caption"
                  weight={isReached ? 'semibold' : 'regular'}
                  tone={isReached ? 'default' : 'muted'}
                >
                  {t(`steps.${step}`)}
                </Text>
              )}
            </View>
          )
        })}
      </View>
      {isStacked && <Text variant="caption">{summary}</Text>}
    </View>
  )
}
