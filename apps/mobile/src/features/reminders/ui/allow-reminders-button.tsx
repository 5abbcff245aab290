import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionError, Button } from '@/shared/ui'
import { useRequestNotificationPermission } from '../model/use-notification-permission'

/** Opens the system's notification permission dialog. */
export function AllowRemindersButton(): ReactNode {
  const { t } = useTranslation('reminders')
  const requestPermission = useRequestNotificationPermission()

  return (
    <>
      <ActionError error={requestPermission.error} />
      <Button
        label={t('allow')}
        variant="secondary"
        isBusy={requestPermission.isPending}
        onPress={requestPermission.mutate}
        testID="allow-reminders"
      />
    </>
  )
}
