import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useClient } from '@/shared/services'
import { ActionError, Button, type ButtonProps } from '@/shared/ui'

interface RunAgainButtonProps {
  roundId: string
  variant?: ButtonProps['variant']
}

/** Copies the round's options into a draft, and opens its editor. */
export function RunAgainButton({ roundId, variant }: RunAgainButtonProps): ReactNode {
  const { t } = useTranslation('round')
  const client = useClient()
  const createRerunDraft = useMutation({
    mutationFn: () => client.createRerunDraft(roundId),
    onSuccess: (draft) => router.navigate(`/decision/${draft.id}`),
  })

  return (
    <>
      <ActionError error={createRerunDraft.error} />
      <Button
        label={t('runAgain')}
        variant={variant}
        isBusy={createRerunDraft.isPending}
        onPress={createRerunDraft.mutate}
        testID="run-again"
      />
    </>
  )
}
