import type { SyncStatus } from '@kinpact/sync'
import { useSyncExternalStore } from 'react'
import { useClient } from '@/shared/services'

export function useSyncStatus(): SyncStatus {
  const client = useClient()
  return useSyncExternalStore(client.subscribe, client.getSyncStatus)
}
