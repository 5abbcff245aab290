import { isSameJson } from '@kinpact/protocol'
import type { SyncStatus } from '../contract/client'

export interface SyncStatusStore {
  getStatus(): SyncStatus
  updateStatus(changes: Partial<SyncStatus>): void
}

export function createSyncStatusStore(onChange: () => void): SyncStatusStore {
  let status: SyncStatus = { isOffline: false }
  return {
    getStatus: () => status,
    updateStatus(changes) {
      const nextStatus = { ...status, ...changes }
      if (isSameJson(nextStatus, status)) return
      status = nextStatus
      onChange()
    },
  }
}
