import type { Answers, RoundSummary } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/shared/services'
import { ConfirmSheet } from '@/shared/ui'
import { AnswerSummary } from './answer-summary'

interface CommitSheetProps {
  round: RoundSummary
  answers: Answers
  onCommitted(): void
  onCancel(): void
}

/** Open for as long as it is mounted. */
export function CommitSheet({
  round,
  answers,
  onCommitted,
  onCancel,
}: CommitSheetProps): ReactNode {
  const { t } = useTranslation('declare')
  const { client, haptics } = useServices()
  const commitAnswers = useMutation({
    mutationFn: () => client.commitAnswers(round.id, answers),
    onSuccess: () => {
      haptics.playSuccess()
      onCommitted()
      router.dismissTo(`/round/${round.id}`)
    },
  })

  return (
    <ConfirmSheet
      isOpen
      title={t('confirmation.title')}
      description={t('confirmation.description')}
      confirmLabel={t('confirmation.confirm')}
      cancelLabel={t('confirmation.cancel')}
      isBusy={commitAnswers.isPending}
      error={commitAnswers.error}
      onConfirm={commitAnswers.mutate}
      onCancel={onCancel}
    >
      <AnswerSummary answers={answers} snapshot={round.snapshot} />
    </ConfirmSheet>
  )
}
