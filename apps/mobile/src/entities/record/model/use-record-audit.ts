import { useEffect } from 'react'
import { useClient } from '@/shared/services'

/** Compares the server's record with this phone's copy when the caller mounts. */
export function useRecordAudit(roundId: string): void {
  const client = useClient()
  useEffect(() => {
    void client.auditRecord(roundId)
  }, [client, roundId])
}
