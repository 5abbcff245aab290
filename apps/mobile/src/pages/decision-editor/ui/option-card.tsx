import { calculateCosts, type CareOption } from '@kinpact/decision'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { AmountText, PressableCard, Text } from '@/shared/ui'

interface OptionCardProps {
  option: CareOption
  currency: string
  onPress(): void
}

/** A longer amount would leave too little of the row for the option's name. */
const MAX_INLINE_AMOUNT_LENGTH = 14

export function OptionCard({ option, currency, onPress }: OptionCardProps): ReactNode {
  const { t } = useTranslation('decisionEditor')
  const formatAmount = useFormatAmount(currency)
  const monthlyCost = formatAmount(calculateCosts(option, 1).laterMonthCost)
  const isStacked = useIsStackedLayout() || monthlyCost.length > MAX_INLINE_AMOUNT_LENGTH

  const requirements: string[] = []
  if (option.presenceDays > 0)
    requirements.push(t('options.presenceDays', { count: option.presenceDays }))
  if (option.roomNeeded) requirements.push(t('options.roomNeeded'))

  return (
    <PressableCard
      onPress={onPress}
      testID="option-card"
      className={cn('py-3', isStacked ? 'gap-2' : 'flex-row items-center')}
    >
      <View className={cn(!isStacked && 'flex-1')}>
        <Text weight="semibold">{option.name}</Text>
        {requirements.length > 0 && <Text variant="secondary">{requirements.join(' · ')}</Text>}
      </View>
      <View className={cn(!isStacked && 'items-end')}>
        <AmountText weight="semibold">{monthlyCost}</AmountText>
        <Text variant="secondary">{t('options.perMonth')}</Text>
      </View>
    </PressableCard>
  )
}
