import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateSettings } from '@/entities/settings'
import { AllowRemindersButton, useNotificationPermission } from '@/features/reminders'
import { useServices } from '@/shared/services'
import { ActionError, Button, Card, Divider, Heading, InfoRow, SwitchRow, Text } from '@/shared/ui'

export function RemindersCard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation('settings')
  const permission = useNotificationPermission().data
  const updateSettings = useUpdateSettings()

  return (
    <Card>
      <Heading>{t('reminders.title')}</Heading>
      <Text variant="secondary" className="-mt-2.5">
        {t('reminders.description')}
      </Text>
      <SwitchRow
        label={t('reminders.switch')}
        value={isEnabled}
        onChange={(areRemindersEnabled) => updateSettings.mutate({ areRemindersEnabled })}
        testID="reminders-switch"
      />
      <ActionError error={updateSettings.error} />
      {isEnabled && permission === 'undetermined' && <AllowRemindersButton />}
      {isEnabled && permission === 'denied' && <PermissionDeniedSection />}
    </Card>
  )
}

function PermissionDeniedSection(): ReactNode {
  const { t } = useTranslation('settings')
  const { notifications } = useServices()
  const openSystemSettings = useMutation({ mutationFn: () => notifications.openSystemSettings() })

  return (
    <>
      <Divider />
      <InfoRow
        icon="notifications-off-outline"
        iconTone="warning"
        textTone="warning"
        title={t('reminders.deniedTitle')}
        description={t('reminders.deniedDescription')}
      />
      <ActionError error={openSystemSettings.error} />
      <Button
        label={t('reminders.openSystemSettings')}
        variant="secondary"
        isBusy={openSystemSettings.isPending}
        onPress={openSystemSettings.mutate}
        testID="open-system-settings"
      />
    </>
  )
}
