import type { KeyValueStorage, SecureStorage } from '../contract/platform'

export interface MemoryStorage extends KeyValueStorage {
  readonly items: Map<string, string>
}

export interface MemorySecureStorage extends SecureStorage {
  readonly items: Map<string, string>
  /** While true, every call rejects, as on a locked phone. */
  isLocked: boolean
}

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initialItems))
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  }
}

export function createMemorySecureStorage(
  initialItems: Record<string, string> = {},
): MemorySecureStorage {
  const { items, getItem, setItem } = createMemoryStorage(initialItems)
  const secureStorage: MemorySecureStorage = {
    items,
    isLocked: false,
    async getItem(key) {
      assertUnlocked()
      return getItem(key)
    },
    async setItem(key, value) {
      assertUnlocked()
      return setItem(key, value)
    },
  }

  function assertUnlocked(): void {
    if (secureStorage.isLocked) throw new Error('The secure storage is locked.')
  }

  return secureStorage
}
