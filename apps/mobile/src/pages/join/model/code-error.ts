import { i18n } from '@/shared/i18n'
import { getErrorMessage, hasErrorCode } from '@/shared/lib/error-message'

const ERROR_CODES_WITH_ADVICE = ['code_not_found', 'round_closed', 'offline', 'key_lost'] as const

/** What shows below the code field. */
export interface CodeError {
  message: string
  advice?: string
}

export function describeCodeError(error: Error): CodeError {
  const errorCode = ERROR_CODES_WITH_ADVICE.find((code) => hasErrorCode(error, code))
  return {
    message: getErrorMessage(error),
    advice: errorCode && i18n.t(`join:advice.${errorCode}`),
  }
}
