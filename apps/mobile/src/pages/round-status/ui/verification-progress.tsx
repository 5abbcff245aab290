import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSyncStatus } from '@/entities/round'
import { Card, SplitRow, Text } from '@/shared/ui'
import { ProgressBar } from './progress-bar'

/** A smaller batch ends before the card can be read, which would only make the screen jump. */
const MIN_SHOWN_BATCH_SIZE = 6

export function VerificationProgress({ roundId }: { roundId: string }): ReactNode {
  const { t } = useTranslation('roundStatus')
  const { progress } = useSyncStatus()
  if (progress?.roundId !== roundId || progress.totalCount < MIN_SHOWN_BATCH_SIZE) return null

  const counts = { completedCount: progress.completedCount, totalCount: progress.totalCount }
  return (
    <Card>
      <SplitRow>
        <Text weight="semibold">{t('verification.title')}</Text>
        <Text variant="secondary" isTabular>
          {t('verification.progress', counts)}
        </Text>
      </SplitRow>
      <ProgressBar label={t('verification.title')} {...counts} />
    </Card>
  )
}
