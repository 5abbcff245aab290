import { createClient } from '@kinpact/sync'
import type { AppServices } from '@/shared/services'
import appConfig from '../../../../apps/mobile/app.json'
import { readPreviewConfig } from '../preview-config'
import { BrowserDatePicker } from './browser-date-picker'
import { createBrowserNotifications } from './browser-notifications'
import { browserSharing } from './browser-sharing'
import { browserSecureStorage, browserStorage, faultableStorage } from './browser-storage'
import { useBrowserPreferences } from './use-browser-preferences'

export function createPreviewServices(): AppServices {
  return {
    appVersion: appConfig.expo.version,
    client: createClient({
      apiUrl: readPreviewConfig().apiUrl,
      storage: faultableStorage,
      secureStorage: browserSecureStorage,
      clock: Date,
      generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      fetch: (request) => fetch(request),
      createWebSocket: (url) => new WebSocket(url),
    }),
    storage: browserStorage,
    networkStatus: {
      subscribeToReconnect(listener) {
        window.addEventListener('online', listener)
        return () => window.removeEventListener('online', listener)
      },
    },
    sharing: browserSharing,
    clipboard: navigator.clipboard,
    notifications: createBrowserNotifications(),
    haptics: { playSuccess: () => {} },
    screenProtection: { protectScreen: () => () => {} },
    DatePicker: BrowserDatePicker,
    useDevicePreferences: useBrowserPreferences,
  }
}
