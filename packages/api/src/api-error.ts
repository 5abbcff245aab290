import type { ErrorCode } from './documents'

/**
 * `network_failure` covers a failed connection, a timeout and a response that is not the API's.
 * After it, and after `unavailable` or `internal_error`, a write may or may not be stored.
 */
export type ApiErrorCode = ErrorCode | 'network_failure'

/** Every failure of a request. `message` is for developers; callers branch on `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly code: ApiErrorCode

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.code = code
  }
}
