import type { Snapshot } from '@kinpact/api'
import { calculateCosts, type CareOption } from '@kinpact/decision'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { AmountText, Card, Divider, Heading, Pill, SplitRow, Text } from '@/shared/ui'

export function FrozenOptions({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const { t } = useTranslation(['join', 'common'])
  return (
    <Card>
      <SplitRow>
        <Heading>{t('optionsHeading')}</Heading>
        <Pill label={t('fixed')} tone="muted" icon="lock-closed" />
      </SplitRow>
      {snapshot.options.map((option) => (
        <Fragment key={option.id}>
          <FrozenOption option={option} snapshot={snapshot} />
          <Divider />
        </Fragment>
      ))}
      <Text variant="secondary">{t('common:disclaimer')}</Text>
    </Card>
  )
}

function FrozenOption({ option, snapshot }: { option: CareOption; snapshot: Snapshot }): ReactNode {
  const { t } = useTranslation('join')
  const formatAmount = useFormatAmount(snapshot.currency)
  const costs = calculateCosts(option, snapshot.periodMonths)

  return (
    <View accessible className="gap-0.5">
      <SplitRow>
        <Text weight="semibold">{option.name}</Text>
        <AmountText weight="medium">
          {t('monthlyCost', { amount: formatAmount(costs.laterMonthCost) })}
        </AmountText>
      </SplitRow>
      {option.upfront > 0 && (
        <AmountText variant="secondary">
          {t('firstMonthCost', { amount: formatAmount(costs.firstMonthCost) })}
        </AmountText>
      )}
      <AmountText variant="secondary">
        {t('totalCost', { amount: formatAmount(costs.totalCost), count: snapshot.periodMonths })}
      </AmountText>
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        {option.presenceDays > 0 && (
          <Pill label={t('presenceDays', { count: option.presenceDays })} tone="muted" />
        )}
        {option.roomNeeded && <Pill label={t('roomNeeded')} tone="muted" />}
      </View>
    </View>
  )
}
