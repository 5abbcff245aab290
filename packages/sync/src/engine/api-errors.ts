import { ApiError, type ApiErrorCode } from '@kinpact/api'

/** These say nothing about the request's content, so the same request may succeed later. */
const TRANSIENT_CODES: readonly ApiErrorCode[] = [
  'network_failure',
  'unavailable',
  'internal_error',
  'rate_limited',
  'clock_skew',
  'invalid_signature',
]

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !TRANSIENT_CODES.includes(error.code)
}

/** True if the round can never take this key as a new member. */
export function isClosedToJoining(error: unknown): boolean {
  return isRefusal(error) && ['closed', 'member_limit_reached', 'not_found'].includes(error.code)
}

/** Resolves to the code with which the server refused `write`, or to null if it is stored. */
export async function catchRefusal(write: Promise<unknown>): Promise<ApiErrorCode | null> {
  try {
    await write
    return null
  } catch (error) {
    if (isRefusal(error)) return error.code
    throw error
  }
}

/** Resolves to null if the round does not exist, or if this key is not one of its members. */
export async function catchNoAccess<Body>(read: Promise<Body>): Promise<Body | null> {
  try {
    return await read
  } catch (error) {
    if (isRefusal(error) && ['not_found', 'forbidden'].includes(error.code)) return null
    throw error
  }
}
