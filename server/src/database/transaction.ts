import type pg from 'pg'
import { rethrowDatabaseError } from './database-errors.js'

/** Replaces Drizzle's `transaction`, which never releases the client when BEGIN fails. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError)
  let isClientBroken = false
  try {
    await client.query('begin').catch(rethrowDatabaseError)
    const result = await work(client)
    await client.query('commit').catch(rethrowDatabaseError)
    return result
  } catch (error) {
    await client.query('rollback').catch(() => {
      isClientBroken = true
    })
    throw error
  } finally {
    client.release(isClientBroken)
  }
}
