import { randomBytes } from 'node:crypto'
import { createClient } from '@kinpact/sync'
import { createMemorySecureStorage, createMemoryStorage } from '@kinpact/sync/testing'
import { View } from 'react-native'
import type { AppServices, DevicePreferences } from '@/shared/services'

export const NOW = '2027-01-13T14:00:00.000Z'

/** The real client on in-memory storage with no network, and mocks of the phone's services. */
export function createTestServices(preferenceOverrides: Partial<DevicePreferences> = {}) {
  const storage = createMemoryStorage()
  const preferences = {
    locale: 'en-US',
    regionCurrency: 'USD',
    timeZone: 'UTC',
    fontScale: 1,
    ...preferenceOverrides,
  }

  return {
    appVersion: '1.2.3',
    storage,
    client: createClient({
      apiUrl: 'http://api.test',
      storage,
      secureStorage: createMemorySecureStorage(),
      clock: { now: () => Date.parse(NOW) },
      generateRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
      fetch: () => Promise.reject(new Error('Screen tests have no network')),
      createWebSocket: jest.fn(),
    }),
    networkStatus: { subscribeToReconnect: jest.fn(() => () => {}) },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      sharePdfFile: jest.fn(async () => {}),
    },
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => {}) },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSystemSettings: jest.fn(async () => {}),
      listScheduledIds: jest.fn(async () => []),
      scheduleNotification: jest.fn(async () => {}),
      cancelNotification: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    haptics: { playSuccess: jest.fn() },
    screenProtection: { protectScreen: jest.fn(() => () => {}) },
    // A test picks a date with fireEvent(screen.getByTestId('date-picker'), 'confirm', date).
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    useDevicePreferences: () => preferences,
  } satisfies AppServices
}
