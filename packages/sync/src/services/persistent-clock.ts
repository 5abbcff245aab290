import type { ServerClock } from '@kinpact/api'
import { z } from 'zod'
import type { KeyValueStorage } from '../contract/platform'
import { runStorageOperation } from '../storage/storage-operation'
import { createVersionedFormat } from '../storage/versioned-format'

const STORAGE_KEY = 'kinpact.clock-offset'
/** A smaller difference is network latency, and is not worth a storage write. */
const OFFSET_TOLERANCE_MS = 5000

const offsetFormat = createVersionedFormat(z.object({ offsetMs: z.number() }), [])

/** Server time, with an offset from the device clock that survives a restart. */
export interface PersistentClock {
  getTime(): number
  getTimestamp(): string
  loadOffset(): Promise<void>
  saveOffset(): Promise<void>
}

export function createPersistentClock(
  serverClock: ServerClock,
  storage: KeyValueStorage,
): PersistentClock {
  let storedOffsetMs = 0

  return {
    getTime: () => serverClock.now(),
    getTimestamp: () => new Date(serverClock.now()).toISOString(),
    async loadOffset() {
      const text = await runStorageOperation(() => storage.getItem(STORAGE_KEY))
      storedOffsetMs = offsetFormat.parse(text ?? '')?.offsetMs ?? 0
      serverClock.setOffsetMs(storedOffsetMs)
    },
    async saveOffset() {
      const offsetMs = serverClock.getOffsetMs()
      if (Math.abs(offsetMs - storedOffsetMs) < OFFSET_TOLERANCE_MS) return
      const text = offsetFormat.serialize({ offsetMs })
      await runStorageOperation(() => storage.setItem(STORAGE_KEY, text))
      storedOffsetMs = offsetMs
    },
  }
}
