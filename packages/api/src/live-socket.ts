import type { ApiDependencies } from './dependencies'
import { REQUEST_TIMEOUT_MS } from './transport'

const INITIAL_BACKOFF_MS = 1000
const MAX_BACKOFF_MS = 30_000
/** A server that accepts connections and drops them at once must not reset the backoff. */
const STABLE_CONNECTION_MS = 10_000

interface LiveSocketOptions extends Pick<ApiDependencies, 'createWebSocket'> {
  /** Called for each attempt, because a signed URL expires. */
  createSignedUrl(): Promise<string>
  onChange(): void
}

/** Keeps a socket connected until the returned function is called. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  const { createSignedUrl, createWebSocket, onChange } = options
  let socket: WebSocket | undefined
  let timer: ReturnType<typeof setTimeout> | undefined
  let backoffMs = INITIAL_BACKOFF_MS
  let hasOpened = false
  let isStopped = false

  /** Each state has one timer: the connection timeout, the backoff reset or the reconnection. */
  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  async function connectSocket(): Promise<void> {
    try {
      const url = await createSignedUrl()
      if (isStopped) return
      hasOpened = false
      socket = createWebSocket(url)
      socket.onopen = handleOpen
      socket.onmessage = () => onChange()
      socket.onerror = handleFailure
      socket.onclose = handleFailure
      replaceTimer(scheduleReconnection, REQUEST_TIMEOUT_MS)
    } catch {
      // Signing fails while the phone is locked.
      scheduleReconnection()
    }
  }

  function handleOpen(): void {
    hasOpened = true
    replaceTimer(() => {
      backoffMs = INITIAL_BACKOFF_MS
    }, STABLE_CONNECTION_MS)
    onChange()
  }

  /** A refusal gives no reason. If it was clock skew, only a fetch corrects the next signature. */
  function handleFailure(): void {
    if (!hasOpened) onChange()
    scheduleReconnection()
  }

  function scheduleReconnection(): void {
    disconnectSocket()
    if (isStopped) return
    // The jitter spreads out the phones that one server restart disconnected together.
    replaceTimer(connectSocket, backoffMs * (0.5 + Math.random() / 2))
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS)
  }

  function disconnectSocket(): void {
    clearTimeout(timer)
    if (!socket) return
    socket.onopen = null
    socket.onmessage = null
    socket.onclose = null
    // Closing a socket that is still connecting emits an error, which must have a handler.
    socket.onerror = () => {}
    socket.close()
    socket = undefined
  }

  void connectSocket()
  return () => {
    isStopped = true
    disconnectSocket()
  }
}
