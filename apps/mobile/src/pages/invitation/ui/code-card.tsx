import { createJoinLink, formatJoinCode } from '@kinpact/protocol'
import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatDate } from '@/shared/lib/format-date'
import { useAnnouncement } from '@/shared/lib/use-announcement'
import { useServices } from '@/shared/services'
import { ActionError, Button, Card, Columns, Text } from '@/shared/ui'
import { createInvitationMessage } from '../model/invitation-message'
import { QrCode } from './qr-code'

export function CodeCard({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('invitation')
  const { clipboard, sharing } = useServices()
  const formatDate = useFormatDate()
  const copyCode = useMutation({ mutationFn: () => clipboard.writeText(round.joinCode) })
  const shareInvitation = useMutation({
    mutationFn: () => sharing.shareText(createInvitationMessage(round, formatDate)),
  })
  useAnnouncement(copyCode.isSuccess ? t('copied') : undefined)

  return (
    <Card>
      <Text
        selectable
        variant="title"
        aria-label={t('spokenCode', { characters: round.joinCode.split('').join(', ') })}
        testID="join-code"
        className="pt-2 text-center tracking-[3px]"
      >
        {formatJoinCode(round.joinCode)}
      </Text>
      <QrCode text={createJoinLink(round.joinCode)} label={t('qrLabel')} />
      <Columns>
        <Button
          label={copyCode.isSuccess ? t('copied') : t('copy')}
          icon={copyCode.isSuccess ? 'checkmark' : 'copy-outline'}
          variant="secondary"
          onPress={copyCode.mutate}
          testID="copy-code"
        />
        <Button
          label={t('share')}
          icon="share-outline"
          variant="secondary"
          isBusy={shareInvitation.isPending}
          onPress={shareInvitation.mutate}
          testID="share-invitation"
        />
      </Columns>
      <ActionError error={copyCode.error ?? shareInvitation.error} />
    </Card>
  )
}
