import { ClientError } from '../contract/errors'

/** Converts any failure of `operation` to `storage_failed`. */
export async function runStorageOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation()
  } catch (cause) {
    throw new ClientError('storage_failed', 'A key-value storage operation failed.', { cause })
  }
}
