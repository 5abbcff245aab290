import type { RoundSummary } from '@kinpact/sync'
import { Mutex } from 'async-mutex'
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants'
import { readSettings } from '@/entities/settings'
import { i18n } from '@/shared/i18n'
import type { AppServices, LocalNotification } from '@/shared/services'
import { planReminders, type Reminder } from './plan-reminders'

/** Android may deliver a notification this late, so an overdue one stays scheduled for as long. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour

type ReminderServices = Pick<AppServices, 'client' | 'storage' | 'notifications'>

const mutex = new Mutex()

/**
 * Makes the scheduled notifications equal to the reminders that the stored rounds need.
 * Calls run in sequence, so an older plan never overwrites a newer one.
 */
export function reconcileReminders(services: ReminderServices): Promise<void> {
  return mutex.runExclusive(() => updateSchedule(services))
}

async function updateSchedule(services: ReminderServices): Promise<void> {
  const { client, notifications } = services
  const rounds = await listRoundsToRemind(services)
  const scheduledIds = await notifications.listScheduledIds()
  const serverTime = client.getServerTime()
  const plannedNotifications = planReminders(rounds, serverTime - MAX_DELIVERY_DELAY_MS).map(
    (reminder) => createNotification(reminder, serverTime),
  )

  const plannedIds = plannedNotifications.map(({ id }) => id)
  const obsoleteIds = scheduledIds.filter((id) => !plannedIds.includes(id))
  await Promise.all(obsoleteIds.map((id) => notifications.cancelNotification(id)))

  const missingNotifications = plannedNotifications.filter(
    ({ id, delaySeconds }) => delaySeconds > 0 && !scheduledIds.includes(id),
  )
  await Promise.all(
    missingNotifications.map((notification) => notifications.scheduleNotification(notification)),
  )
}

async function listRoundsToRemind(services: ReminderServices): Promise<RoundSummary[]> {
  const { areRemindersEnabled } = await readSettings(services.storage)
  const permission = await services.notifications.getPermission()
  if (!areRemindersEnabled || permission !== 'granted') return []
  return (await services.client.listDecisions()).rounds
}

function createNotification(
  { roundId, kind, time }: Reminder,
  serverTime: number,
): LocalNotification {
  return {
    id: `${roundId}:${kind}:${time}`,
    title: i18n.t(`reminders:notifications.${kind}.title`),
    body: i18n.t(`reminders:notifications.${kind}.body`),
    delaySeconds: Math.ceil((time - serverTime) / millisecondsInSecond),
    roundId,
  }
}
