import type { KinpactClient } from '@kinpact/sync'
import { QueryClient } from '@tanstack/react-query'

export const DECISION_LIST_QUERY_KEY = ['decision-list']

/** Every query of one draft or round starts with this key, so that a change refreshes them all. */
export function getDecisionQueryKey(id: string): string[] {
  return ['decision', id]
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read local storage. With gcTime 0, a form never starts from a stale cache entry,
      // and decrypted answers leave the cache with their screen.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}

/** Returns the function that unsubscribes. */
export function invalidateQueriesOnChange(
  client: KinpactClient,
  queryClient: QueryClient,
): () => void {
  return client.subscribe((event) => {
    if (event.type !== 'decision_changed') return
    void restartQueries(queryClient, getDecisionQueryKey(event.id))
    void restartQueries(queryClient, DECISION_LIST_QUERY_KEY)
  })
}

async function restartQueries(queryClient: QueryClient, queryKey: string[]): Promise<void> {
  // invalidateQueries alone keeps a first read that is in flight, which predates the change.
  await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey })
}
