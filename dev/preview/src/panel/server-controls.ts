import { readPreviewConfig } from '../preview-config'

export const FAULT_PRESETS = {
  Working: {},
  Slow: { delayMs: 3000 },
  Refusing: { rejectRequests: true },
  Offline: { dropConnections: true },
}

/** Sets the server's clock to one second after `timestamp`. */
export function advanceServerClock(timestamp: string): Promise<void> {
  return postControl('/dev/clock', { now: new Date(Date.parse(timestamp) + 1000) })
}

export function resetServerClock(): Promise<void> {
  return postControl('/dev/clock', { now: new Date() })
}

export function setServerFaults(faults: object): Promise<void> {
  return postControl('/dev/faults', faults)
}

async function postControl(path: string, body: object): Promise<void> {
  const url = readPreviewConfig().apiUrl + path
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(body) })
  if (!response.ok) throw new Error(`POST ${url} answered ${response.status}`)
}
