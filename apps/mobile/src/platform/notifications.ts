import AsyncStorage from '@react-native-async-storage/async-storage'
import * as ExpoNotifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { i18n } from '@/shared/i18n'
import type { LocalNotification, NotificationPermission, Notifications } from '@/shared/services'

const CHANNEL_ID = 'reminders'
const PERMISSION_REQUESTED_KEY = 'kinpact.notification-permission-requested'

export const notifications: Notifications = {
  getPermission,
  requestPermission,
  openSystemSettings: () => Linking.openSettings(),
  listScheduledIds,
  scheduleNotification,
  cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
  subscribeToTaps,
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync()
  if (granted) return 'granted'
  // Android 13 and later report the same values before the first request as after one refusal.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied'
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel()
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true')
  return getPermission()
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync()
  return requests.map((request) => request.identifier)
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, delaySeconds, roundId } = notification
  await createChannel()
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { roundId } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delaySeconds,
      channelId: CHANNEL_ID,
    },
  })
}

function subscribeToTaps(listener: (roundId: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // Without this, the next subscriber would get the same tap again.
    ExpoNotifications.clearLastNotificationResponse()
    const roundId = response.notification.request.content.data?.roundId
    if (typeof roundId === 'string') listener(roundId)
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = ExpoNotifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

/** Creating an existing channel changes nothing. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:channelName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  })
}
