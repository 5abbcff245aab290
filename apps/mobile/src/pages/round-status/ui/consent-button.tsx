import type { ConsentReason, RoundSummary } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useClient } from '@/shared/services'
import { ActionError, Button } from '@/shared/ui'
import { hasDisclosureRisk } from '../model/round-actions'

/** One tap consents to every reason that `ConsentNotices` shows. */
export function ConsentButton({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation('roundStatus')
  const client = useClient()
  const reasons = round.pendingConsentReasons
  const consentToReveal = useMutation({
    mutationFn: (shownReasons: ConsentReason[]) => client.consentToReveal(round.id, shownReasons),
  })

  return (
    <>
      <ActionError error={consentToReveal.error} />
      <Button
        label={hasDisclosureRisk(reasons) ? t('consent.shareTotal') : t('consent.finishRound')}
        isBusy={consentToReveal.isPending}
        onPress={() => consentToReveal.mutate(reasons)}
        testID="consent"
      />
    </>
  )
}
