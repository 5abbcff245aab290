import { createClient, type KinpactClient } from '@kinpact/sync'
import { readPreviewConfig } from '../preview-config'
import { browserSecureStorage, faultableStorage } from './browser-storage'

export function createPreviewClient(): KinpactClient {
  return createClient({
    apiUrl: readPreviewConfig().apiUrl,
    storage: faultableStorage,
    secureStorage: browserSecureStorage,
    clock: Date,
    generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
  })
}
