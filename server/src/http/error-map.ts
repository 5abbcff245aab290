import { ApiError } from '../domain/api-error.js'
import type { ErrorBody, ErrorCode } from '../domain/documents.js'
import { MAX_BODY_BYTES } from './request-body.js'

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_signature: 401,
  clock_skew: 401,
  forbidden: 403,
  not_found: 404,
  closed: 409,
  recipients_changed: 409,
  commitment_locked: 409,
  duplicate_display_name: 409,
  member_limit_reached: 409,
  invalid_state: 409,
  conflict: 409,
  body_too_large: 413,
  broken_chain: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
}

export interface ErrorResponse {
  status: number
  headers: Record<string, string>
  body: ErrorBody
}

/** The one mapping from errors to responses, for routes and WebSocket upgrades alike. */
export function mapError(error: unknown): ErrorResponse {
  const { code, message, details } = convertToApiError(error)
  return {
    status: STATUS_BY_CODE[code],
    headers: details.retryAfterSeconds ? { 'Retry-After': String(details.retryAfterSeconds) } : {},
    body: { code, message, serverTime: details.serverTime?.toISOString() },
  }
}

export function createRouteNotFoundError(): ApiError {
  return new ApiError('not_found', 'No route has this method and path.')
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (!isClientError(error))
    return new ApiError('internal_error', 'The request failed unexpectedly.')
  if (error.status === 404 || error.status === 405) return createRouteNotFoundError()
  if (error.status === 413) {
    return new ApiError('body_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes.`)
  }
  return new ApiError('invalid_request', error.message)
}

/** Express, its body parser and the OpenAPI validator mark a client's mistake with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  )
}
