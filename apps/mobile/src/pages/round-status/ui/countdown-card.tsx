import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useTimeRemaining } from '@/entities/round'
import { useFormatDate } from '@/shared/lib/format-date'
import { Card, Text } from '@/shared/ui'

export function CountdownCard({ label, endTime }: { label: string; endTime: string }): ReactNode {
  const { t } = useTranslation('roundStatus')
  const formatDate = useFormatDate()
  const timeRemaining = useTimeRemaining(endTime)

  return (
    <Card accessible role="timer" variant="accent" className="gap-0.5">
      <Text variant="secondary" tone="accent">
        {label}
      </Text>
      <Text variant="title" tone="accent" testID="countdown">
        {timeRemaining}
      </Text>
      <Text variant="secondary" tone="accent">
        {t('countdown.localTime', { time: formatDate(endTime, 'deadline') })}
      </Text>
    </Card>
  )
}
