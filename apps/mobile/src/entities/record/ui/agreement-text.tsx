import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatDate } from '@/shared/lib/format-date'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { AmountText, InfoRow, Text } from '@/shared/ui'
import { summarizeAgreement, type AgreementTerms } from '../model/agreement-summary'

interface AgreementTextProps {
  round: RoundDetails
  terms: AgreementTerms
}

export function AgreementText({ round, terms }: AgreementTextProps): ReactNode {
  const { t } = useTranslation('record')
  const formatAmount = useFormatAmount(round.snapshot.currency)
  const formatDate = useFormatDate()
  const summary = summarizeAgreement(round, terms, { formatAmount, formatDate })
  if (!summary) return null

  const { choice, requirements, note, room, review } = summary
  return (
    <View testID="agreement-summary" className="gap-3">
      <Text>
        {choice.prefix}
        <Text weight="semibold">{choice.optionName}</Text>
        {choice.suffix}
      </Text>
      <AmountText>{requirements}</AmountText>
      {note !== undefined && (
        <View className="gap-0.5 rounded-control bg-muted p-3">
          <Text variant="caption">{t('summary.note')}</Text>
          <Text>{note}</Text>
        </View>
      )}
      {room !== undefined && <InfoRow icon="home-outline" title={room} />}
      {review !== undefined && <InfoRow icon="calendar-outline" title={review} />}
    </View>
  )
}
