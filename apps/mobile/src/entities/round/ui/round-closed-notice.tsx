import type { RoundSummary } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/shared/ui'

/** For a member without a commitment in a round that takes no more. */
export function RoundClosedNotice({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation(['round', 'errors'])
  const isTooLate = round.answerStatus === 'too_late'
  return (
    <Notice
      variant={isTooLate ? 'warning' : 'info'}
      icon="time-outline"
      title={t('errors:round_closed')}
      description={isTooLate ? t('closed.too_late') : t('closed.not_answered')}
    />
  )
}
