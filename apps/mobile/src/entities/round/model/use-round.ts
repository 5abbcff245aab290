import type { Answers, RoundDetails } from '@kinpact/sync'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { getDecisionQueryKey } from '@/shared/lib/query-client'
import { useClient } from '@/shared/services'

/** Reads the stored round, and keeps it in sync for as long as the caller is mounted. */
export function useRound(roundId: string): UseQueryResult<RoundDetails | null> {
  const client = useClient()
  useEffect(() => client.watchRound(roundId), [client, roundId])
  return useQuery({
    queryKey: [...getDecisionQueryKey(roundId), 'round'],
    queryFn: () => client.getRound(roundId),
  })
}

/** The data is null if the member has not answered, or if the key is lost. */
export function useOwnAnswers(roundId: string): UseQueryResult<Answers | null> {
  const client = useClient()
  return useQuery({
    queryKey: [...getDecisionQueryKey(roundId), 'own-answers'],
    queryFn: () => client.getOwnAnswers(roundId),
  })
}
