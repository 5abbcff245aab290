import type { RoundDetails } from '@kinpact/sync'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { i18n } from '@/shared/i18n'
import { useFormatDate } from '@/shared/lib/format-date'
import { createFileName } from '@/shared/lib/printable-document'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { useServices } from '@/shared/services'
import { renderRecordDocument } from './record-document'

export function useExportRecord(
  round: RoundDetails,
): UseMutationResult<void, Error, 'pdf' | 'json'> {
  const { client, sharing } = useServices()
  const { title, currency } = round.snapshot
  const formatters = { formatAmount: useFormatAmount(currency), formatDate: useFormatDate() }

  return useMutation({
    mutationFn: async (extension) => {
      const fileName = createFileName({
        prefix: i18n.t('record:export.filePrefix'),
        title,
        extension,
      })
      if (extension === 'pdf') {
        const html = renderRecordDocument(round, client.getServerTime(), formatters)
        return sharing.sharePdfFile({ fileName, html })
      }
      const json = JSON.stringify(await client.exportRecord(round.id), null, 2)
      return sharing.shareJsonFile({ fileName, json })
    },
  })
}
