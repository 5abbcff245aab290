import { ClientError, type ClientErrorCode } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'

/** Maps any thrown value to text for the user. `error.message` is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ClientError ? error.code : 'unexpected'
  return i18n.t(`errors:${code}`)
}

export function hasErrorCode(error: unknown, code: ClientErrorCode): boolean {
  return error instanceof ClientError && error.code === code
}
