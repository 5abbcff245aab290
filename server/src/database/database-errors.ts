import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'
import { ApiError } from '../domain/api-error.js'

/**
 * SQLSTATE classes that describe the database's condition and not the statement: connection,
 * transaction state, authorization, missing database, rollback, resources, locks, intervention, I/O.
 */
const OUTAGE_CLASSES = new Set(['08', '25', '28', '3D', '40', '53', '55', '57', '58'])

/** Rethrows a driver error, as `unavailable` if a retry can succeed. */
export function rethrowDatabaseError(error: unknown): never {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  if (cause instanceof pg.DatabaseError && !OUTAGE_CLASSES.has(cause.code?.slice(0, 2) ?? '')) {
    throw cause
  }
  throw new ApiError('unavailable', 'The database is unavailable. Retry later.', { cause })
}
