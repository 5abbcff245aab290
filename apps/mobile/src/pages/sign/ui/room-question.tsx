import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CorrectionsCard, useNewCorrections } from '@/entities/record'
import { useOwnAnswers } from '@/entities/round'
import { getErrorMessage } from '@/shared/lib/error-message'
import { useAnnouncement } from '@/shared/lib/use-announcement'
import { useServices } from '@/shared/services'
import {
  Button,
  Card,
  Columns,
  ConfirmSheet,
  Heading,
  Notice,
  Pill,
  SplitRow,
  Text,
} from '@/shared/ui'

/** Both answers look alike, so that neither is suggested. */
const ANSWER_BUTTON_PROPS = {
  variant: 'secondary',
  className: 'grow border border-input bg-card px-1',
} as const

/** Renders nothing for a member who offered no room, or once the room is taken. */
export function RoomQuestion({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation(['sign', 'common'])
  const ownAnswers = useOwnAnswers(round.id)

  if (round.record.queuedBodies.some(({ kind }) => kind === 'room_acceptance')) {
    return (
      <Notice
        icon="cloud-upload-outline"
        title={t('common:notYetSent')}
        description={t('room.queued')}
      />
    )
  }
  if (!round.canAcceptRoom) return null
  if (ownAnswers.isError) {
    return (
      <Notice
        variant="warning"
        title={t('room.heading')}
        description={getErrorMessage(ownAnswers.error)}
      >
        <Button label={t('common:retry')} onPress={() => void ownAnswers.refetch()} />
      </Notice>
    )
  }
  return ownAnswers.data?.capacity.room === true && <RoomCard round={round} />
}

function RoomCard({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation(['sign', 'round'])
  const [step, setStep] = useState<'asking' | 'confirming' | 'declined'>('asking')
  const isDeclined = step === 'declined'
  useAnnouncement(isDeclined ? t('room.declined') : undefined)

  return (
    <Card testID="room-question">
      <SplitRow>
        <Heading>{t('room.heading')}</Heading>
        <Pill icon="lock-closed" label={t('round:onlyYouSeeThis')} />
      </SplitRow>
      <Text variant="secondary">{isDeclined ? t('room.declined') : t('room.question')}</Text>
      {isDeclined ? (
        <Button label={t('room.reconsider')} variant="link" onPress={() => setStep('asking')} />
      ) : (
        <Columns>
          <Button
            {...ANSWER_BUTTON_PROPS}
            label={t('room.accept')}
            onPress={() => setStep('confirming')}
            testID="accept-room"
          />
          <Button
            {...ANSWER_BUTTON_PROPS}
            label={t('room.decline')}
            onPress={() => setStep('declined')}
            testID="decline-room"
          />
        </Columns>
      )}
      <AcceptRoomSheet
        round={round}
        isOpen={step === 'confirming'}
        onClose={() => setStep('asking')}
      />
    </Card>
  )
}

interface AcceptRoomSheetProps {
  round: RoundDetails
  isOpen: boolean
  onClose(): void
}

function AcceptRoomSheet({ round, isOpen, onClose }: AcceptRoomSheetProps): ReactNode {
  const { t } = useTranslation('sign')
  const { client, haptics } = useServices()
  const newCorrections = useNewCorrections(round)
  const acceptRoom = useMutation({
    mutationFn: (readSeq: number) => client.acceptRoom(round.id, readSeq),
    onSuccess: () => {
      haptics.playSuccess()
      onClose()
    },
  })

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('room.confirmTitle')}
      description={t('room.confirmDescription')}
      confirmLabel={t('room.confirm')}
      isBusy={acceptRoom.isPending}
      error={acceptRoom.error}
      onConfirm={() => acceptRoom.mutate(round.record.entries.length)}
      onCancel={onClose}
    >
      <CorrectionsCard
        heading={t('newCorrections.heading')}
        round={round}
        corrections={newCorrections}
      />
    </ConfirmSheet>
  )
}
