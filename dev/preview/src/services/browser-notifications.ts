import type { LocalNotification, Notifications } from '@/shared/services'
import { readPreviewConfig, updatePreviewConfig } from '../preview-config'

/** Keeps the schedule in memory and delivers nothing. */
export function createBrowserNotifications(): Notifications {
  const notificationsById = new Map<string, LocalNotification>()

  return {
    getPermission: async () => readPreviewConfig().notificationPermission,
    async requestPermission() {
      if (readPreviewConfig().notificationPermission === 'undetermined') {
        updatePreviewConfig({ notificationPermission: 'granted' })
      }
      return readPreviewConfig().notificationPermission
    },
    openSystemSettings: async () => updatePreviewConfig({ notificationPermission: 'granted' }),
    listScheduledIds: async () => [...notificationsById.keys()],
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification)
    },
    async cancelNotification(id) {
      notificationsById.delete(id)
    },
    subscribeToTaps: () => () => {},
  }
}
