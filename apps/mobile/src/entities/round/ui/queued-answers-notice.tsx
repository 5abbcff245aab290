import type { RoundSummary } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/shared/ui'
import { useSyncStatus } from '../model/use-sync-status'

/** Every commit is queued for a moment, so this becomes a warning only after a failed sync. */
export function QueuedAnswersNotice({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation(['round', 'common'])
  const { isOffline, failure } = useSyncStatus()
  const phase = round.state === 'open' ? 'beforeDeadline' : 'afterDeadline'
  return (
    <Notice
      variant={isOffline || failure ? 'warning' : 'info'}
      icon="cloud-upload-outline"
      title={t('common:notYetSent')}
      description={t(`queuedAnswers.${phase}`)}
    />
  )
}
