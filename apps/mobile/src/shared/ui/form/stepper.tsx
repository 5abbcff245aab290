import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { IconButton } from '../icon-button'
import { Text } from '../text'

interface StepperProps {
  label: string
  /** An integer from 0 to `maximum`. */
  value: number
  maximum: number
  onChange(value: number): void
  /** The buttons get the suffixes `-decrease` and `-increase`. */
  testID: string
}

export function Stepper({ label, value, maximum, onChange, testID }: StepperProps): ReactNode {
  const { t } = useTranslation()
  const isStacked = useIsStackedLayout()

  function handleChange(nextValue: number): void {
    onChange(nextValue)
    AccessibilityInfo.announceForAccessibility(String(nextValue))
  }

  return (
    <View className={cn('gap-2', !isStacked && 'flex-row items-center')}>
      <Text className={cn(!isStacked && 'flex-1')}>{label}</Text>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="remove"
          label={t('decrease', { label })}
          isDisabled={value <= 0}
          onPress={() => handleChange(value - 1)}
          testID={`${testID}-decrease`}
        />
        <Text
          variant="heading"
          isTabular
          className={cn('text-center', isStacked ? 'min-w-16' : 'min-w-9')}
          testID={testID}
        >
          {value}
        </Text>
        <IconButton
          icon="add"
          label={t('increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => handleChange(value + 1)}
          testID={`${testID}-increase`}
        />
      </View>
    </View>
  )
}
