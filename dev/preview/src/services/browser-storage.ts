import type { KeyValueStorage, SecureStorage } from '@kinpact/sync'
import { readPreviewConfig } from '../preview-config'
import { SECURE_STORAGE_PREFIX, STORAGE_PREFIX } from '../storage-prefixes'

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(STORAGE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(STORAGE_PREFIX + key),
  multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(STORAGE_PREFIX + key)]),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(STORAGE_PREFIX))
      .map((key) => key.slice(STORAGE_PREFIX.length)),
}

/** `browserStorage`, subject to the configured `storageFault`. */
export const faultableStorage: KeyValueStorage = {
  getItem: (key) => applyReadFault().then(() => browserStorage.getItem(key)),
  multiGet: (keys) => applyReadFault().then(() => browserStorage.multiGet(keys)),
  getAllKeys: () => applyReadFault().then(() => browserStorage.getAllKeys()),
  setItem: (key, value) => applyWriteFault().then(() => browserStorage.setItem(key, value)),
  removeItem: (key) => applyWriteFault().then(() => browserStorage.removeItem(key)),
}

export const browserSecureStorage: SecureStorage = {
  async getItem(key) {
    assertUnlocked()
    return localStorage.getItem(SECURE_STORAGE_PREFIX + key)
  },
  async setItem(key, value) {
    assertUnlocked()
    localStorage.setItem(SECURE_STORAGE_PREFIX + key, value)
  },
}

async function applyReadFault(): Promise<void> {
  const { storageFault } = readPreviewConfig()
  if (storageFault === 'reads_hang') await new Promise(() => {})
  if (storageFault === 'reads_fail') throw new Error('storageFault is "reads_fail"')
}

async function applyWriteFault(): Promise<void> {
  if (readPreviewConfig().storageFault === 'writes_fail')
    throw new Error('storageFault is "writes_fail"')
}

function assertUnlocked(): void {
  if (readPreviewConfig().isSecureStorageLocked) throw new Error('isSecureStorageLocked is true')
}
