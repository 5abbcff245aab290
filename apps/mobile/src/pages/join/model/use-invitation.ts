import type { Invitation } from '@kinpact/sync'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useClient } from '@/shared/services'

/** Looks the round up as soon as `joinCode` is not null. */
export function useInvitation(joinCode: string | null): UseQueryResult<Invitation> {
  const client = useClient()
  return useQuery({
    queryKey: ['invitation', joinCode],
    queryFn: joinCode === null ? skipToken : () => client.findInvitation(joinCode),
  })
}
