import type { RoundDetails } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SyncNotice } from '@/entities/round'
import { DeleteRoundButton } from '@/features/delete-round'
import { Button, IconBadge, MessagePanel, Screen } from '@/shared/ui'

export function EmptyRecord({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('record')
  return (
    <Screen testID="screen-record" title={t('title')} subtitle={round.snapshot.title}>
      <SyncNotice />
      <MessagePanel
        illustration={<IconBadge icon="document-text-outline" tone="accent" />}
        title={round.successor ? t('status.replaced') : t('empty.title')}
        description={round.successor ? t('empty.replacedDescription') : t('empty.description')}
      >
        <Button label={t('openRound')} onPress={() => router.dismissTo(`/round/${round.id}`)} />
        <DeleteRoundButton round={round} />
      </MessagePanel>
    </Screen>
  )
}
