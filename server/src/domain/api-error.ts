import type { ErrorCode } from './documents.js'

interface ApiErrorDetails extends ErrorOptions {
  serverTime?: Date
  retryAfterSeconds?: number
}

/** An expected refusal. `message` is sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError'

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message, details)
  }
}
