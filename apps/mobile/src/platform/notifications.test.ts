import AsyncStorage from '@react-native-async-storage/async-storage'
import * as ExpoNotifications from 'expo-notifications'
import { Platform } from 'react-native'
import { notifications } from './notifications'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}))

const NOTIFICATION = { id: 'id', title: 'Title', body: 'Body', delaySeconds: 90, roundId: 'round' }
/** Android 13 reports this before the first request, and after one refusal. */
const ANDROID_NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true }

function buildResponse(data) {
  return { notification: { request: { content: { data } } } }
}

describe('notifications', () => {
  beforeEach(async () => {
    await AsyncStorage.clear()
    jest.clearAllMocks()
  })

  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', ANDROID_NOT_GRANTED],
  ])('reports the permission as %s for %j', async (expectedPermission, response) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response)

    expect(await notifications.getPermission()).toBe(expectedPermission)
  })

  it('reports the permission as denied after one refusal', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED)

    await notifications.requestPermission()

    expect(await notifications.getPermission()).toBe('denied')
  })

  it('schedules a notification under its ID, with a relative trigger', async () => {
    await notifications.scheduleNotification(NOTIFICATION)

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id',
      content: { title: 'Title', body: 'Body', sound: true, data: { roundId: 'round' } },
      trigger: { type: 'timeInterval', seconds: 90, channelId: 'reminders' },
    })
  })

  it('creates the channel only on Android', async () => {
    await notifications.scheduleNotification(NOTIFICATION)

    expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toMatchObject(
      Platform.select({ ios: [], android: [['reminders', { name: 'Reminders' }]] }),
    )
  })

  it('lists the IDs of the scheduled notifications', async () => {
    ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'id' }])

    expect(await notifications.listScheduledIds()).toEqual(['id'])
  })

  it('reports each tap that names a round', () => {
    const listener = jest.fn()
    notifications.subscribeToTaps(listener)
    const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall

    emitResponse(buildResponse(undefined))
    emitResponse(buildResponse({ roundId: 'round' }))

    expect(listener.mock.calls).toEqual([['round']])
  })

  it('reports the tap that launched the app to the first subscriber only', () => {
    const { getLastNotificationResponse, clearLastNotificationResponse } = ExpoNotifications
    getLastNotificationResponse.mockReturnValue(buildResponse({ roundId: 'round' }))
    clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset())
    const listener = jest.fn()

    notifications.subscribeToTaps(listener)
    notifications.subscribeToTaps(listener)

    expect(listener.mock.calls).toEqual([['round']])
  })
})
