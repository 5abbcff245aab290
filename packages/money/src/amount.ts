import { getCurrencyExponent } from './currencies'

export const MAX_AMOUNT_MINOR_UNITS = 999_999_999_999
const MAX_INPUT_DECIMAL_COUNT = 2

export interface AmountContext {
  /** A BCP 47 language tag. */
  locale: string
  /** A code in `CURRENCIES`. */
  currency: string
}

export type AmountError =
  | 'empty_amount'
  | 'invalid_format'
  | 'negative_amount'
  | 'too_many_decimals'
  | 'amount_too_large'

export type ParsedAmount = { ok: true; minorUnits: number } | { ok: false; error: AmountError }

/** The ASCII digits on each side of the decimal mark. */
export interface DecimalDigits {
  integerDigits: string
  fractionDigits: string
}

/** Keeps the face value: 12.50 USD becomes 12.50 KWD. No exchange rate is applied. */
export function rescaleAmount(
  minorUnits: number,
  fromCurrency: string,
  toCurrency: string,
): ParsedAmount {
  return convertToMinorUnits(convertToInputDigits(minorUnits, fromCurrency), toCurrency)
}

export function convertToMinorUnits(digits: DecimalDigits, currency: string): ParsedAmount {
  const { integerDigits, fractionDigits } = digits
  const exponent = getCurrencyExponent(currency)
  if (
    fractionDigits.length > exponent ||
    trimFraction(fractionDigits).length > MAX_INPUT_DECIMAL_COUNT
  ) {
    return { ok: false, error: 'too_many_decimals' }
  }

  // An integer up to the limit converts exactly, and a larger one cannot round down to the limit.
  const minorUnits = Number(integerDigits + fractionDigits.padEnd(exponent, '0'))
  if (minorUnits > MAX_AMOUNT_MINOR_UNITS) return { ok: false, error: 'amount_too_large' }
  return { ok: true, minorUnits }
}

/** `fractionDigits` has as many digits as the currency's exponent. */
export function convertToDigits(minorUnits: number, currency: string): DecimalDigits {
  if (!Number.isSafeInteger(minorUnits) || minorUnits < 0) {
    throw new RangeError(`minorUnits must be a non-negative safe integer, got ${minorUnits}`)
  }
  const exponent = getCurrencyExponent(currency)
  const digits = String(minorUnits).padStart(exponent + 1, '0')
  const markIndex = digits.length - exponent
  return { integerDigits: digits.slice(0, markIndex), fractionDigits: digits.slice(markIndex) }
}

/** Returns the digits as they are typed: 12 for 12.00, and 12.50 for 12.500. */
export function convertToInputDigits(minorUnits: number, currency: string): DecimalDigits {
  const { integerDigits, fractionDigits } = convertToDigits(minorUnits, currency)
  return { integerDigits, fractionDigits: trimFraction(fractionDigits) }
}

function trimFraction(fractionDigits: string): string {
  const significantDigits = fractionDigits.replace(/0+$/, '')
  return significantDigits && significantDigits.padEnd(MAX_INPUT_DECIMAL_COUNT, '0')
}
