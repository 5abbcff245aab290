import type { Snapshot } from '@kinpact/api'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatDate } from '@/shared/lib/format-date'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { useServices } from '@/shared/services'
import { DeferredContent, IconButton, Notice, Text } from '@/shared/ui'
import { createCostDocument } from '../model/cost-document'
import { listOptionFigures } from '../model/cost-figures'
import { CostChart } from './cost-chart'
import { CostTable } from './cost-table'
import { CostsFrame } from './costs-frame'

interface CostBreakdownProps {
  /** Has at least one option and a valid period. */
  snapshot: Snapshot
  isFrozen?: boolean
}

export function CostBreakdown({ snapshot, isFrozen = false }: CostBreakdownProps): ReactNode {
  const { t } = useTranslation('costs')
  const { client, sharing } = useServices()
  const formatDate = useFormatDate()
  const optionFigures = listOptionFigures(snapshot, useFormatAmount(snapshot.currency))
  const sharePdf = useMutation({
    mutationFn: () => {
      const date = formatDate(client.getServerTime(), 'date')
      return sharing.sharePdfFile(createCostDocument(snapshot, optionFigures, date))
    },
  })

  return (
    <CostsFrame
      subtitle={t('period', { count: snapshot.periodMonths })}
      headerAction={
        <IconButton
          icon="share-outline"
          label={t('sharePdf')}
          isDisabled={sharePdf.isPending}
          onPress={sharePdf.mutate}
          testID="share-costs"
        />
      }
      actionError={sharePdf.error}
    >
      {optionFigures.every(({ lines }) => lines.length === 0) && (
        <Notice title={t('allZero.title')} description={t('allZero.description')} />
      )}
      <CostChart optionFigures={optionFigures} periodMonths={snapshot.periodMonths} />
      <DeferredContent>
        <CostTable optionFigures={optionFigures} />
        {isFrozen && <Text variant="secondary">{t('frozen')}</Text>}
      </DeferredContent>
    </CostsFrame>
  )
}
