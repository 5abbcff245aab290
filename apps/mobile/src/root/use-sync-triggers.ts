import { useEffect } from 'react'
import { useDecisionList } from '@/entities/decision'
import { useIsAppActive } from '@/shared/lib/use-is-app-active'
import { useServices } from '@/shared/services'

/** Decides when the client syncs: while the app is in the foreground, and on each reconnect. */
export function useSyncTriggers(): void {
  const { client, networkStatus } = useServices()
  const isAppActive = useIsAppActive()
  // The first curve operation blocks the JavaScript thread, so it waits until Home has its data.
  const isHomeLoaded = useDecisionList().isFetched

  useEffect(() => {
    if (!isAppActive || !isHomeLoaded) return undefined

    // Restarting on each resume replaces sockets that died in the background without closing.
    const stopAutomaticSync = client.startAutomaticSync()
    const unsubscribe = networkStatus.subscribeToReconnect(() => void client.syncAllRounds())
    return () => {
      unsubscribe()
      stopAutomaticSync()
    }
  }, [client, networkStatus, isAppActive, isHomeLoaded])
}
