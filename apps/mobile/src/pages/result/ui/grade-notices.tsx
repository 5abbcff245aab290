import type { Grade } from '@kinpact/decision'
import type { RoundOutcome } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/shared/ui'
import { formatGrade } from './grade-labels'

export function PoorMedianNotice({ median }: { median: Grade | undefined }): ReactNode {
  const { t } = useTranslation('result')
  if (median !== 'Poor' && median !== 'Reject') return null

  return (
    <Notice
      variant="warning"
      icon="chatbubbles-outline"
      title={t('poorMedian.title', { grade: formatGrade(median) })}
      description={t('poorMedian.description')}
    />
  )
}

export function InvalidGradesNotice({ outcome }: { outcome: RoundOutcome }): ReactNode {
  const { t } = useTranslation('result')
  const { invalidGradesCount: count, gradesByOptionId } = outcome
  if (count === 0) return null

  const hasValidGrades = Object.values(gradesByOptionId).some((grades) => grades.length > 0)
  return (
    <Notice
      title={hasValidGrades ? t('invalidGrades.title', { count }) : t('invalidGrades.allTitle')}
      description={t('invalidGrades.description')}
    />
  )
}
