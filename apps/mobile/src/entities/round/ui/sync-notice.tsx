import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/shared/ui'
import { useSyncStatus } from '../model/use-sync-status'

/** Says why the stored data may be out of date. Renders nothing while syncing works. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation(['round', 'errors'])
  const { isOffline, failure } = useSyncStatus()

  if (failure) {
    return (
      <Notice
        variant="warning"
        title={t('sync.failureTitle')}
        description={t(`errors:${failure}`)}
        testID="sync-notice"
      />
    )
  }
  if (isOffline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('sync.offlineTitle')}
        description={t('sync.offlineDescription')}
        testID="sync-notice"
      />
    )
  }
  return null
}
