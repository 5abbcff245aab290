import type { AnswerDraft } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import type { UseFormSubscribe } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useClient } from '@/shared/services'
import { ErrorText, UnsavedChangesGuard } from '@/shared/ui'

interface DraftAutosaveProps {
  roundId: string
  subscribe: UseFormSubscribe<AnswerDraft>
  isCommitted: boolean
}

/** Saves the form on each change. While the latest save has failed, says so and guards the exit. */
export function DraftAutosave({ roundId, subscribe, isCommitted }: DraftAutosaveProps): ReactNode {
  const { t } = useTranslation('declare')
  const client = useClient()
  const { mutate: saveDraft, isError } = useMutation({
    // Mutations with one scope run in sequence, so the last change is the one that stays stored.
    scope: { id: 'answer-draft' },
    mutationFn: (answerDraft: AnswerDraft) => client.saveAnswerDraft(roundId, answerDraft),
  })

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  )

  return (
    <>
      {isError && <ErrorText message={t('draftNotSaved')} />}
      <UnsavedChangesGuard hasUnsavedChanges={isError && !isCommitted} />
    </>
  )
}
