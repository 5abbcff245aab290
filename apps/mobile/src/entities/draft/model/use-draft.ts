import type { Draft } from '@kinpact/sync'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { getDecisionQueryKey } from '@/shared/lib/query-client'
import { useClient } from '@/shared/services'

export function useDraft(draftId: string): UseQueryResult<Draft | null> {
  const client = useClient()
  return useQuery({
    queryKey: [...getDecisionQueryKey(draftId), 'draft'],
    queryFn: () => client.getDraft(draftId),
  })
}
