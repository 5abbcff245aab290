import { useMemo, useSyncExternalStore } from 'react'
import type { DevicePreferences } from '@/shared/services'
import { readPreviewConfig } from '../preview-config'

export function useBrowserPreferences(): DevicePreferences {
  const fontScale = useSyncExternalStore(subscribeToStorage, () => readPreviewConfig().fontScale)
  return useMemo(
    () => ({ locale: navigator.language, regionCurrency: null, timeZone: undefined, fontScale }),
    [fontScale],
  )
}

function subscribeToStorage(onChange: () => void): () => void {
  window.addEventListener('storage', onChange)
  return () => window.removeEventListener('storage', onChange)
}
