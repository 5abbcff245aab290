import {
  convertToMinorUnits,
  type AmountContext,
  type DecimalDigits,
  type ParsedAmount,
} from './amount'
import { isCurrencyLabel } from './currency-label'
import { getDecimalMark } from './format-amount'
import { normalizeTypedCharacters } from './typed-characters'

/** The Arabic thousands separator is among them: like an apostrophe, it only ever groups. */
const APOSTROPHE_VARIANTS = /[\u2018\u2019\u02bc\u2032\u00b4`\u066c]/g
const COMMA_VARIANTS = /[\u060c\u2e41\u3001]/g
const POINT_VARIANTS = /[\u3002\uff61]/g

/** First digit to last digit. A leading mark counts in "$.50", but not in "Rs.50" or "S/.50". */
const NUMBER = /(?:(?<![\p{L}\p{M}/])[.,\u066b])?\d(?:.*\d)?/u
/** Endings that mean "and no minor units": "12.", "12,-", "12:-", "12/-" and "12/=". */
const WHOLE_AMOUNT_ENDING = /^(?: ?[.,:/] ?[-=]{1,2}|[.,\u066b])/
/** "5K" and "5 k" mean five thousand, also where "5 K" is five of the currency. */
const MAGNITUDE_SUFFIX = /^(?:[KM]| ?[km])$/
/** Groups of three digits, or of two before the last as in 22,00,000, with one separator. */
const GROUPED_INTEGER = /^[1-9]\d*([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/

/** Parses an amount as people type or paste it. */
export function parseAmount(input: string, context: AmountContext): ParsedAmount {
  const text = normalizeTypedCharacters(input)
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(COMMA_VARIANTS, ',')
    .replace(POINT_VARIANTS, '.')
  if (text === '') return { ok: false, error: 'empty_amount' }

  const match = NUMBER.exec(text)
  if (!match) return { ok: false, error: 'invalid_format' }

  const [numberText] = match
  const prefix = text.slice(0, match.index)
  const suffix = text.slice(match.index + numberText.length).replace(WHOLE_AMOUNT_ENDING, '')
  const hasValidLabels =
    !MAGNITUDE_SUFFIX.test(suffix) &&
    [prefix, suffix].every((label) => isCurrencyLabel(label.replace('-', ''), context))
  const digits = parseDecimalDigits(numberText, context.locale)

  if (!digits || !hasValidLabels) return { ok: false, error: 'invalid_format' }
  if ((prefix + suffix).includes('-')) return { ok: false, error: 'negative_amount' }
  return convertToMinorUnits(digits, context.currency)
}

function parseDecimalDigits(numberText: string, locale: string): DecimalDigits | null {
  const markIndex = findDecimalMarkIndex(numberText, locale) ?? numberText.length
  const integerText = numberText.slice(0, markIndex)
  if (/\D/.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null
  return {
    integerDigits: integerText.replace(/\D/g, ''),
    fractionDigits: numberText.slice(markIndex + 1),
  }
}

/** The last mark is the decimal mark unless it can be read as a thousands separator. */
function findDecimalMarkIndex(numberText: string, locale: string): number | null {
  const markIndex = numberText.search(/[.,\u066b]\d+$/)
  if (markIndex === -1) return null

  const mark = numberText.charAt(markIndex)
  if (!GROUPED_INTEGER.test(numberText)) return markIndex

  const isOnlyMark = numberText.indexOf(mark) === markIndex
  return isOnlyMark && mark === getDecimalMark(locale) ? markIndex : null
}
