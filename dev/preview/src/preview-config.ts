export const PREVIEW_CONFIG_KEY = 'preview:config'

/** Read from localStorage on each use, so that the panel and browser tests can change it. */
export interface PreviewConfig {
  apiUrl: string
  fontScale: number
  notificationPermission: 'undetermined' | 'granted' | 'denied'
  storageFault?: 'reads_hang' | 'reads_fail' | 'writes_fail'
  isSecureStorageLocked?: boolean
}

export function readPreviewConfig(): PreviewConfig {
  return {
    apiUrl: `http://${location.hostname}:3000`,
    fontScale: 1,
    notificationPermission: 'undetermined',
    ...JSON.parse(localStorage.getItem(PREVIEW_CONFIG_KEY) ?? '{}'),
  }
}

export function updatePreviewConfig(changes: Partial<PreviewConfig>): void {
  localStorage.setItem(PREVIEW_CONFIG_KEY, JSON.stringify({ ...readPreviewConfig(), ...changes }))
}
