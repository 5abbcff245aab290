import type { AnswerDraft } from '@kinpact/sync'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useClient } from '@/shared/services'
import { EMPTY_ANSWER_DRAFT } from './answer-form'

/** Reads the form's initial values. The key is not the round's, so a save causes no second read. */
export function useAnswerDraft(roundId: string): UseQueryResult<AnswerDraft> {
  const client = useClient()
  return useQuery({
    queryKey: ['answer-draft', roundId],
    queryFn: async () => (await client.getAnswerDraft(roundId)) ?? EMPTY_ANSWER_DRAFT,
  })
}
