import type { Totals } from '@kinpact/decision'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { AmountText, Card, Heading, Text } from '@/shared/ui'

interface GroupTotalsProps {
  totals: Totals
  currency: string
}

export function GroupTotals({ totals, currency }: GroupTotalsProps): ReactNode {
  const { t } = useTranslation('result')
  const formatAmount = useFormatAmount(currency)
  const isStacked = useIsStackedLayout()

  return (
    <>
      <Heading className="mt-1">{t('totals.title')}</Heading>
      <Card className={cn(!isStacked && 'flex-row flex-wrap')} testID="group-totals">
        <Total value={formatAmount(totals.money)} unit={t('totals.money')} />
        <View className={cn('grow gap-3', !isStacked && 'flex-row')}>
          <Total value={String(totals.days)} unit={t('totals.days', { count: totals.days })} />
          <Total value={String(totals.rooms)} unit={t('totals.rooms', { count: totals.rooms })} />
        </View>
      </Card>
    </>
  )
}

function Total({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <View accessible className="grow items-center">
      <AmountText variant="heading" weight="bold">
        {value}
      </AmountText>
      <Text variant="secondary">{unit}</Text>
    </View>
  )
}
