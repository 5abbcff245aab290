import type { AnswerDraft } from '@kinpact/sync'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useId } from 'react'
import { useClient } from '@/shared/services'
import { EMPTY_ANSWER_DRAFT } from './answer-form'

/** Reads the initial values once per mount, since a link can stack a second form on the first. */
export function useAnswerDraft(roundId: string): UseQueryResult<AnswerDraft> {
  const client = useClient()
  return useQuery({
    queryKey: ['answer-draft', roundId, useId()],
    queryFn: async () => (await client.getAnswerDraft(roundId)) ?? EMPTY_ANSWER_DRAFT,
  })
}
