import type { RoundDetails } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { getRecordStatus, isRoomUnassigned, RecordStatusNotice } from '@/entities/record'
import { KeyLostNotice, SyncNotice, VerificationFailureNotice } from '@/entities/round'
import { RunAgainButton, SuccessorButton } from '@/features/replace-round'
import { DiscardedEntriesNotice } from '@/features/review-discarded-entries'
import { Button, Notice } from '@/shared/ui'

export function RecordNotices({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('record')
  const status = getRecordStatus(round)
  const acceptsEntries = status === 'signing' || status === 'sealed'
  const canSign = round.signingStatus === 'can_sign'

  function handleOpenSign(): void {
    router.dismissTo(`/round/${round.id}/sign`)
  }

  return (
    <>
      <RecordStatusNotice round={round}>
        {canSign && <Button label={t('openSign')} onPress={handleOpenSign} />}
        {round.nextAction === 'run_again' && <RunAgainButton roundId={round.id} />}
        {!round.isKeyLost && <SuccessorButton round={round} />}
      </RecordStatusNotice>
      {round.verificationFailure && (
        <VerificationFailureNotice failure={round.verificationFailure} />
      )}
      {round.isKeyLost && <KeyLostNotice />}
      <SyncNotice />
      <DiscardedEntriesNotice round={round} />
      {acceptsEntries && isRoomUnassigned(round) && (
        <Notice icon="home-outline" title={t('summary.roomOpen')} description={t('roomHint')}>
          {round.canAcceptRoom && !canSign && (
            <Button label={t('openRoomQuestion')} variant="secondary" onPress={handleOpenSign} />
          )}
        </Notice>
      )}
    </>
  )
}
