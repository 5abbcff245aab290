import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useClient } from '@/shared/services'
import { ActionError, Button, Card, InfoRow, Notice } from '@/shared/ui'
import { getRoundStatus } from '../model/round-status'

/** The earlier commitment still counts, so the request is neither a warning nor announced. */
export function RecommitNotice({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation(['roundStatus', 'common'])
  const client = useClient()
  const recommitAnswers = useMutation({ mutationFn: () => client.recommitAnswers(round.id) })

  if (getRoundStatus(round) === 'answered' && round.hasQueuedWrites) {
    return (
      <Notice
        icon="cloud-upload-outline"
        title={t('common:notYetSent')}
        description={t('recommit.queued')}
      />
    )
  }
  if (!round.canRecommit) return null

  return (
    <Card>
      <InfoRow
        icon="extension-puzzle-outline"
        title={t('recommit.title')}
        description={t('recommit.description')}
      />
      <ActionError error={recommitAnswers.error} />
      <Button
        label={t('recommit.action')}
        variant="secondary"
        isBusy={recommitAnswers.isPending}
        onPress={recommitAnswers.mutate}
        testID="recommit"
      />
    </Card>
  )
}
