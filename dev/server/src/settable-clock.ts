import type { Clock } from '../../../server/src/domain/clock'

export interface SettableClock extends Clock {
  /** The clock runs on from `now`. */
  set(now: Date): void
}

export function createSettableClock(onSet: () => void): SettableClock {
  let offsetMs = 0
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(now) {
      offsetMs = now.getTime() - Date.now()
      onSet()
    },
  }
}
