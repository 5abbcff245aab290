import { convertToDigits, convertToInputDigits, type AmountContext } from './amount'

/** Constructing a formatter on Hermes crosses into native code and takes milliseconds. */
const formatterCache = new Map<string, Intl.NumberFormat>()

/** Formats with the locale's currency sign, digits and grouping. Exact for every safe integer. */
export function formatAmount(minorUnits: number, context: AmountContext): string {
  const { integerDigits, fractionDigits } = convertToDigits(minorUnits, context.currency)

  // A large total has more digits than a float can carry into Intl, and Hermes's Intl takes no
  // BigInt. So Intl formats the integer part, and the fraction replaces the zeros that it appends.
  const text = getCurrencyFormatter(context, fractionDigits.length).format(Number(integerDigits))
  const zeros = localizeDigits('0'.repeat(fractionDigits.length), context.locale)
  const fractionIndex = text.lastIndexOf(zeros)
  return (
    text.slice(0, fractionIndex) +
    localizeDigits(fractionDigits, context.locale) +
    text.slice(fractionIndex + zeros.length)
  )
}

/** Formats the initial text of an amount field, without a currency sign or grouping. */
export function formatAmountInput(minorUnits: number, { locale, currency }: AmountContext): string {
  const { integerDigits, fractionDigits } = convertToInputDigits(minorUnits, currency)
  return fractionDigits ? integerDigits + getDecimalMark(locale) + fractionDigits : integerDigits
}

/** Returns the sign that `formatAmount` shows, such as "$", "CA$" or "CHF". */
export function getCurrencySymbol(context: AmountContext): string {
  const text = getCurrencyFormatter(context, 0).format(0)
  return text.replace(/[\p{Nd}\p{Cf}]/gu, '').trim() || context.currency
}

/** Returns a point for locales with the Arabic decimal separator, whose users also type a point. */
export function getDecimalMark(locale: string): '.' | ',' {
  return getFormatter(locale).format(1.5).includes(',') ? ',' : '.'
}

function localizeDigits(digits: string, locale: string): string {
  const formatter = getFormatter(locale)
  return Array.from(digits, (digit) => formatter.format(Number(digit))).join('')
}

function getCurrencyFormatter(
  { locale, currency }: AmountContext,
  fractionDigitCount: number,
): Intl.NumberFormat {
  return getFormatter(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  })
}

function getFormatter(locale: string, options?: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = JSON.stringify([locale, options])
  const formatter = formatterCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options)
  formatterCache.set(cacheKey, formatter)
  return formatter
}
