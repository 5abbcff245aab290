import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { MAX_AMOUNT_MINOR_UNITS } from './amount'
import { CURRENCIES } from './currencies'
import { formatAmount, formatAmountInput, getCurrencySymbol } from './format-amount'
import { parseAmount } from './parse-amount'

const locales =
  'ar-EG ar-MA bn-BD de-CH de-DE en-IN en-US es-ES fa-IR ff-Adlm fr-FR he-IL id-ID ja-JP mr-IN my-MM pt-BR ru-RU sv-SE'.split(
    ' ',
  )

/** Amounts that can be typed, so the third decimal is zero. */
const typedAmountArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: MAX_AMOUNT_MINOR_UNITS }),
    fc.constantFrom(...locales),
    fc.constantFrom(...CURRENCIES),
  )
  .map(([minorUnits, locale, { code, exponent }]) => ({
    minorUnits: exponent === 3 ? minorUnits - (minorUnits % 10) : minorUnits,
    context: { locale, currency: code },
  }))

describe('formatAmount', () => {
  it.each([
    [12760_00, 'en-US', 'USD', '$12,760.00'],
    [0, 'en-US', 'USD', '$0.00'],
    [5, 'en-US', 'USD', '$0.05'],
    [1000_01, 'de-DE', 'EUR', '1.000,01\u00a0€'],
    [22_00_000_50, 'en-IN', 'INR', '₹22,00,000.50'],
    [1250_75, 'mr-IN', 'INR', '₹१,२५०.७५'],
    [5000, 'en-US', 'JPY', '¥5,000'],
    [12_345, 'en-US', 'KWD', 'KWD\u00a012.345'],
  ])('formats %i minor units in %s and %s', (minorUnits, locale, currency, expectedText) => {
    expect(formatAmount(minorUnits, { locale, currency })).toBe(expectedText)
  })

  it('takes the exponent from ISO 4217 where Intl has another', () => {
    expect(formatAmount(1_500, { locale: 'en-US', currency: 'IQD' })).toBe('IQD\u00a01.500')
  })

  it('keeps every digit of the largest amounts', () => {
    const minorUnitsArbitrary = fc.integer({ min: 1e15, max: Number.MAX_SAFE_INTEGER })

    fc.assert(
      fc.property(
        minorUnitsArbitrary,
        fc.constantFrom('JPY', 'USD', 'KWD'),
        (minorUnits, currency) => {
          const text = formatAmount(minorUnits, { locale: 'en-US', currency })

          expect(text.replace(/\D/g, '')).toBe(String(minorUnits))
        },
      ),
      { seed: 1, numRuns: 2000 },
    )
  })

  it.each([-1, 0.5, Number.NaN])('throws for %d minor units', (minorUnits) => {
    expect(() => formatAmount(minorUnits, { locale: 'en-US', currency: 'USD' })).toThrow(RangeError)
  })
})

describe('formatAmountInput', () => {
  it.each([
    [1200_00, 'en-US', 'USD', '1200'],
    [86_40, 'de-DE', 'EUR', '86,40'],
    [5, 'en-US', 'USD', '0.05'],
    [12_500, 'en-KW', 'KWD', '12.50'],
    [12_345, 'en-KW', 'KWD', '12.345'],
  ])('formats %i minor units in %s and %s', (minorUnits, locale, currency, expectedText) => {
    expect(formatAmountInput(minorUnits, { locale, currency })).toBe(expectedText)
  })
})

describe.each([
  ['formatAmount', formatAmount],
  ['formatAmountInput', formatAmountInput],
])('the output of %s', (_, formatText) => {
  it('parses to the same amount in any locale and currency', () => {
    fc.assert(
      fc.property(typedAmountArbitrary, ({ minorUnits, context }) => {
        expect(parseAmount(formatText(minorUnits, context), context)).toEqual({
          ok: true,
          minorUnits,
        })
      }),
      { seed: 1, numRuns: 5000 },
    )
  })
})

describe('getCurrencySymbol', () => {
  it.each([
    ['en-US', 'USD', '$'],
    ['en-US', 'CAD', 'CA$'],
    ['en-US', 'CHF', 'CHF'],
    ['de-DE', 'EUR', '€'],
    ['ar-EG', 'EGP', 'ج.م.'],
  ])('returns the sign that %s uses for %s', (locale, currency, expectedSymbol) => {
    expect(getCurrencySymbol({ locale, currency })).toBe(expectedSymbol)
  })
})
