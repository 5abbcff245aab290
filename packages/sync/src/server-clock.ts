import { z } from 'zod'
import type { Clock, KeyValueStorage } from './contract/platform'
import { runStorageOperation } from './storage/storage-operation'
import { createVersionedFormat } from './storage/versioned-format'

const STORAGE_KEY = 'kinpact.clock-offset'
/** A smaller difference is network latency, and is not worth a storage write. */
const OFFSET_TOLERANCE_MS = 2000

const offsetFormat = createVersionedFormat(z.object({ offsetMs: z.number() }), [])

export interface ServerClock {
  load(): Promise<void>
  getTime(): number
  getTimestamp(): string
  setTime(serverTime: number): void
  saveOffset(): Promise<void>
}

export function createServerClock(clock: Clock, storage: KeyValueStorage): ServerClock {
  let offsetMs = 0
  let storedOffsetMs = 0

  function getTime(): number {
    return clock.now() + offsetMs
  }

  return {
    async load() {
      const text = await runStorageOperation(() => storage.getItem(STORAGE_KEY))
      storedOffsetMs = offsetFormat.parse(text ?? '')?.offsetMs ?? 0
      offsetMs = storedOffsetMs
    },
    getTime,
    getTimestamp: () => new Date(getTime()).toISOString(),
    setTime(serverTime) {
      offsetMs = serverTime - clock.now()
    },
    async saveOffset() {
      if (Math.abs(offsetMs - storedOffsetMs) < OFFSET_TOLERANCE_MS) return
      const data = { offsetMs }
      await runStorageOperation(() => storage.setItem(STORAGE_KEY, offsetFormat.serialize(data)))
      storedOffsetMs = data.offsetMs
    },
  }
}
