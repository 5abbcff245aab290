import { createJoinLink, formatJoinCode } from '@kinpact/protocol'
import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatTimeRemaining } from '@/entities/round'
import { useServices } from '@/shared/services'
import { ActionError, Button } from '@/shared/ui'
import type { ReminderKind } from '../model/round-actions'

interface RemindFamilyButtonProps {
  round: RoundDetails
  kind: ReminderKind
}

export function RemindFamilyButton({ round, kind }: RemindFamilyButtonProps): ReactNode {
  const { t } = useTranslation('roundStatus')
  const { client, sharing } = useServices()
  const shareReminder = useMutation({ mutationFn: () => sharing.shareText(createMessage()) })

  /** States the time left, which unlike the deadline is the same in every time zone. */
  function createMessage(): string {
    return t(`reminders.${kind}`, {
      timeRemaining: formatTimeRemaining(Date.parse(round.deadline) - client.getServerTime()),
      link: createJoinLink(round.joinCode),
      code: formatJoinCode(round.joinCode),
    })
  }

  return (
    <View className="gap-2.5">
      <Button
        label={t('remindFamily')}
        variant="secondary"
        isDisabled={shareReminder.isPending}
        onPress={shareReminder.mutate}
        testID="remind-family"
      />
      <ActionError error={shareReminder.error} />
    </View>
  )
}
