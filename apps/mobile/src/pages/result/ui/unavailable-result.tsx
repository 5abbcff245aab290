import type { RoundDetails } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SyncNotice, VerificationFailureNotice } from '@/entities/round'
import { Button, IconBadge, MessagePanel, Screen } from '@/shared/ui'

/** Says why there are no figures, and leads to Round Status, which has the next step. */
export function UnavailableResult({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('result')
  const cause = round.state === 'stalled' ? 'stalled' : 'pending'

  return (
    <Screen
      testID="screen-result"
      title={t('title')}
      subtitle={round.snapshot.title}
      footer={
        <Button
          label={t('actions.status')}
          onPress={() => router.dismissTo(`/round/${round.id}`)}
        />
      }
    >
      <SyncNotice />
      {round.verificationFailure ? (
        <VerificationFailureNotice failure={round.verificationFailure} />
      ) : (
        <MessagePanel
          illustration={<IconBadge icon="hourglass-outline" tone="accent" />}
          title={t(`${cause}.title`)}
          description={t(`${cause}.description`)}
        />
      )}
    </Screen>
  )
}
