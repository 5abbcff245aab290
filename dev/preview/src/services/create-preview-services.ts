import type { AppServices } from '@/shared/services'
import appConfig from '../../../../apps/mobile/app.json'
import { BrowserDatePicker } from './browser-date-picker'
import { createBrowserNotifications } from './browser-notifications'
import { browserSharing } from './browser-sharing'
import { browserStorage } from './browser-storage'
import { createPreviewClient } from './create-preview-client'
import { useBrowserPreferences } from './use-browser-preferences'

export function createPreviewServices(): AppServices {
  return {
    appVersion: appConfig.expo.version,
    client: createPreviewClient(),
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
