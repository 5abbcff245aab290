import type { Snapshot } from '@kinpact/api'
import {
  calculateCostComponents,
  calculateCosts,
  calculateUpfrontMonthCount,
  type CareOption,
  type Totals,
} from '@kinpact/decision'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { AmountText } from '@/shared/ui'

interface CostNotesProps {
  option: CareOption
  snapshot: Snapshot
  totals: Totals
}

/** What "fits" does not say: how long the upfront cost takes, and how much is lost earnings. */
export function CostNotes({ option, snapshot, totals }: CostNotesProps): ReactNode {
  const { t } = useTranslation('result')
  const formatAmount = useFormatAmount(snapshot.currency)
  const monthCount = calculateUpfrontMonthCount(option, totals)
  const { totalCost } = calculateCosts(option, snapshot.periodMonths)
  const { lostEarnings } = calculateCostComponents(option, snapshot.periodMonths)

  return (
    <>
      {monthCount !== null && (
        <AmountText variant="secondary" tone="accent">
          {t('upfrontMonths', { amount: formatAmount(option.upfront), monthCount })}
        </AmountText>
      )}
      {lostEarnings > 0 && (
        <AmountText variant="secondary" tone="accent">
          {t('lostEarnings', {
            amount: formatAmount(lostEarnings),
            total: formatAmount(totalCost),
          })}
        </AmountText>
      )}
    </>
  )
}
