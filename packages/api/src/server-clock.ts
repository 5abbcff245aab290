import type { ApiDependencies } from './dependencies'

export interface ServerClock {
  /** The server's time in epoch milliseconds. It lags by the latency of the latest response. */
  now(): number
  /** Server time minus device time, as of the latest response that carried `serverTime`. */
  getOffsetMs(): number
  /** Restores a stored offset. */
  setOffsetMs(offsetMs: number): void
}

export function createServerClock(deviceClock: ApiDependencies['clock']): ServerClock {
  let currentOffsetMs = 0
  return {
    now: () => deviceClock.now() + currentOffsetMs,
    getOffsetMs: () => currentOffsetMs,
    setOffsetMs: (offsetMs) => {
      currentOffsetMs = offsetMs
    },
  }
}
