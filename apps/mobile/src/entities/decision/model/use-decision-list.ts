import type { DecisionList } from '@kinpact/sync'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { DECISION_LIST_QUERY_KEY } from '@/shared/lib/query-client'
import { useClient } from '@/shared/services'

/** While `isSubscribed` is false, a change does not render the caller. */
export function useDecisionList({ isSubscribed = true } = {}): UseQueryResult<DecisionList> {
  const client = useClient()
  return useQuery({
    queryKey: DECISION_LIST_QUERY_KEY,
    queryFn: () => client.listDecisions(),
    subscribed: isSubscribed,
  })
}
