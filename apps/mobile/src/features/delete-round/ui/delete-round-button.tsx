import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { navigateHome } from '@/shared/lib/navigation'
import { useClient } from '@/shared/services'
import { Button, ConfirmSheet, Notice } from '@/shared/ui'

/** Deletes this phone's copy after a warning. Renders nothing unless `round.canDelete`. */
export function DeleteRoundButton({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation(['record', 'common'])
  const client = useClient()
  const [isConfirming, setIsConfirming] = useState(false)
  const deleteRound = useMutation({
    mutationFn: () => client.deleteRound(round.id),
    onSuccess: () => {
      setIsConfirming(false)
      navigateHome()
    },
  })
  if (!round.canDelete) return null

  const warning = findDeletionWarning(round)
  return (
    <>
      <Button
        label={t('deletion.label')}
        variant="link"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
        testID="delete-round"
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('deletion.title')}
        description={t('deletion.description')}
        confirmLabel={t('common:delete')}
        isBusy={deleteRound.isPending}
        error={deleteRound.error}
        onConfirm={deleteRound.mutate}
        onCancel={() => setIsConfirming(false)}
      >
        {warning && (
          <Notice
            variant="warning"
            title={t(`deletion.${warning}Title`)}
            description={t(`deletion.${warning}Description`)}
          />
        )}
      </ConfirmSheet>
    </>
  )
}

function findDeletionWarning(round: RoundDetails): 'sealed' | 'stalled' | undefined {
  if (round.state === 'sealed') return 'sealed'
  return round.pendingConsentReasons.length > 0 ? 'stalled' : undefined
}
