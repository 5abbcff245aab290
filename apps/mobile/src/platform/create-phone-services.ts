import { createClient } from '@kinpact/sync'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { getRandomValues } from 'expo-crypto'
import { Platform } from 'react-native'
import type { AppServices } from '@/shared/services'
import appConfig from '../../app.json'
import { getApiUrl } from './api-url'
import { clipboard } from './clipboard'
import { AndroidDatePicker } from './date-picker/android-date-picker'
import { IosDatePicker } from './date-picker/ios-date-picker'
import { haptics } from './haptics'
import { createNetworkStatus } from './network-status'
import { notifications } from './notifications'
import { createScreenProtection } from './screen-protection'
import { secureStorage } from './secure-storage'
import { sharing } from './sharing'
import { usePhonePreferences } from './use-phone-preferences'

export function createPhoneServices(): AppServices {
  return {
    appVersion: appConfig.expo.version,
    client: createClient({
      apiUrl: getApiUrl(),
      storage: AsyncStorage,
      secureStorage,
      clock: Date,
      // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
      generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      fetch: (request) => fetch(request),
      createWebSocket: (url) => new WebSocket(url),
    }),
    storage: AsyncStorage,
    networkStatus: createNetworkStatus(),
    sharing,
    clipboard,
    notifications,
    haptics,
    screenProtection: createScreenProtection(),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    useDevicePreferences: usePhonePreferences,
  }
}
