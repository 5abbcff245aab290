import type { RoundSummary } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSettings } from '@/entities/settings'
import { useClient } from '@/shared/services'
import { Card, InfoRow } from '@/shared/ui'
import { planReminders } from '../model/plan-reminders'
import { useNotificationPermission } from '../model/use-notification-permission'
import { AllowRemindersButton } from './allow-reminders-button'

/** Offers reminders while the permission is undetermined and `round` has one ahead. */
export function ReminderPrompt({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation('reminders')
  const client = useClient()
  const permission = useNotificationPermission().data
  const areRemindersEnabled = useSettings().data?.areRemindersEnabled

  if (permission !== 'undetermined' || !areRemindersEnabled) return null
  const [nextReminder] = planReminders([round], client.getServerTime())
  if (!nextReminder) return null
  const promptKey = nextReminder.kind === 'review' ? 'reviewPrompt' : 'prompt'

  return (
    <Card testID="reminder-prompt">
      <InfoRow
        icon="notifications-outline"
        title={t(`${promptKey}.title`)}
        description={t(`${promptKey}.description`)}
      />
      <AllowRemindersButton />
    </Card>
  )
}
