export interface UnsignedRequest {
  /** In uppercase. */
  method: string
  /** Starts at `/rounds` and includes the query. */
  path: string
  timestamp: string
  /** Empty for a request without a body. */
  body: string
}

export interface RequestCredentials {
  publicKey: string
  signature: string
}

export interface ApiDependencies {
  /** The server's address, such as `https://api.example.org`. */
  apiUrl: string
  /** The device clock, in epoch milliseconds. */
  clock: { now(): number }
  /** Called for each attempt. If it throws, the request rejects with that same error. */
  signRequest(request: UnsignedRequest): RequestCredentials | Promise<RequestCredentials>
  fetch(request: Request): Promise<Response>
  createWebSocket(url: string): WebSocket
}
