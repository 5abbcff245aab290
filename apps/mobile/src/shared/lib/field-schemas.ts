import {
  formatAmount,
  formatAmountInput,
  getCurrencyExponent,
  MAX_AMOUNT_MINOR_UNITS,
  parseAmount,
  type AmountContext,
  type AmountError,
} from '@kinpact/money'
import {
  countCodePoints,
  MAX_TEXT_LENGTHS,
  normalizeText,
  parseText,
  type TextKind,
} from '@kinpact/protocol'
import { z } from 'zod'
import { i18n } from '@/shared/i18n'

const EXAMPLE_MINOR_UNITS = 125_050

/** Outputs minor units. Blank text is 0 if `isOptional`, and an error otherwise. */
export function createAmountSchema(
  context: AmountContext,
  { isOptional }: { isOptional: boolean },
): z.ZodType<number, string> {
  return z.string().transform((text, refinement) => {
    const parsed = parseAmount(text, context)
    if (parsed.ok) return parsed.minorUnits
    if (parsed.error === 'empty_amount' && isOptional) return 0

    refinement.addIssue(getAmountErrorMessage(parsed.error, context))
    return z.NEVER
  })
}

/** Outputs normalized text. Blank text is an error with `requiredMessage`, and '' without. */
export function createTextSchema(
  kind: TextKind,
  requiredMessage?: string,
): z.ZodType<string, string> {
  return z.string().transform((input, refinement) => {
    const parsed = parseText(input, kind)
    if (parsed.ok) return parsed.text

    if (parsed.error === 'text_too_long') {
      const length = countCodePoints(normalizeText(input, kind))
      refinement.addIssue(
        i18n.t('errors:text.tooLong', { maximum: MAX_TEXT_LENGTHS[kind], length }),
      )
    } else if (requiredMessage) {
      refinement.addIssue(requiredMessage)
    }
    return ''
  })
}

function getAmountErrorMessage(error: AmountError, context: AmountContext): string {
  if (error === 'too_many_decimals' && getCurrencyExponent(context.currency) === 0) {
    return i18n.t('errors:amount.no_decimals', { currency: context.currency })
  }
  return i18n.t(`errors:amount.${error}`, {
    example: formatAmountInput(EXAMPLE_MINOR_UNITS, context),
    limit: formatAmount(MAX_AMOUNT_MINOR_UNITS + 1, context),
  })
}
