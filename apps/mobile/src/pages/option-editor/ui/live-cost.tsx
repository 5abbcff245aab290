import { calculateCosts } from '@kinpact/decision'
import { useMemo, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { useDevicePreferences } from '@/shared/services'
import { AmountText } from '@/shared/ui'
import { createCostSchema, type OptionFormControl } from '../model/option-form'

interface LiveCostProps {
  control: OptionFormControl
  currency: string
}

export function LiveCost({ control, currency }: LiveCostProps): ReactNode {
  const { t } = useTranslation('optionEditor')
  const { locale } = useDevicePreferences()
  const formatAmount = useFormatAmount(currency)
  const costSchema = useMemo(() => createCostSchema({ locale, currency }), [locale, currency])

  const { data: costInputs } = costSchema.safeParse(useWatch({ control }))
  const costs = costInputs && calculateCosts(costInputs, 1)

  return (
    <View className="grow justify-center">
      {costs && (
        <AmountText weight="semibold">
          {t('laterMonthCost', { amount: formatAmount(costs.laterMonthCost) })}
        </AmountText>
      )}
      <AmountText variant="secondary">
        {costs
          ? t('firstMonthCost', { amount: formatAmount(costs.firstMonthCost) })
          : t('costUnavailable')}
      </AmountText>
    </View>
  )
}
