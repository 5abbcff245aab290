import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CorrectionsCard, type Correction } from '@/entities/record'
import { useServices } from '@/shared/services'
import { ActionError, Button, ConfirmSheet } from '@/shared/ui'

interface SignButtonProps {
  round: RoundDetails
  newCorrections: Correction[]
}

/** Signs with one tap, unless a correction arrived while the member was reading. */
export function SignButton({ round, newCorrections }: SignButtonProps): ReactNode {
  const { t } = useTranslation('sign')
  const { client, haptics } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const signRecord = useMutation({
    mutationFn: (readSeq: number) => client.signRecord(round.id, readSeq),
    onSuccess: () => haptics.playSuccess(),
  })

  function handleSign(): void {
    setIsConfirming(false)
    signRecord.mutate(round.record.entries.length)
  }

  return (
    <>
      <ActionError error={signRecord.error} />
      <Button
        label={t('sign')}
        icon="create-outline"
        isBusy={signRecord.isPending}
        isDisabled={round.signingStatus === 'queued'}
        onPress={newCorrections.length > 0 ? () => setIsConfirming(true) : handleSign}
        testID="sign-record"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('newCorrections.title')}
        description={t('newCorrections.description')}
        confirmLabel={t('newCorrections.confirm')}
        onConfirm={handleSign}
        onCancel={() => setIsConfirming(false)}
      >
        <CorrectionsCard
          heading={t('newCorrections.heading')}
          round={round}
          corrections={newCorrections}
        />
      </ConfirmSheet>
    </>
  )
}
