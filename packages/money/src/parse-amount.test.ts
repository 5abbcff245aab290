import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { parseAmount } from './parse-amount'

const usd = { locale: 'en-US', currency: 'USD' }

function expectAmount(text, locale, currency, minorUnits) {
  expect(parseAmount(text, { locale, currency })).toEqual({ ok: true, minorUnits })
}

describe('parseAmount', () => {
  it.each([
    ['1000', 'en-US', 'USD', 1000_00],
    ['0', 'en-US', 'USD', 0],
    ['007', 'en-US', 'USD', 7_00],
    ['19.99', 'en-US', 'USD', 19_99],
    ['9999999999.99', 'en-US', 'USD', 999_999_999_999],
    ['5000', 'ja-JP', 'JPY', 5000],
    ['12.5', 'en-KW', 'KWD', 12_500],
    ['12.500', 'en-KW', 'KWD', 12_500],
  ])('scales %j in %s by the exponent of %s', (text, locale, currency, minorUnits) => {
    expectAmount(text, locale, currency, minorUnits)
  })

  it.each([
    ['86,40', 'en-US', 'EUR', 86_40],
    ['86.4', 'de-DE', 'EUR', 86_40],
    ['1,000.50', 'en-US', 'USD', 1000_50],
    ['1,000.50', 'de-DE', 'USD', 1000_50],
    ['1.250,75', 'de-DE', 'EUR', 1250_75],
    ['.5', 'en-US', 'USD', 50],
    ['12.', 'en-US', 'USD', 12_00],
    ['١٢٫٥', 'ar-EG', 'EGP', 12_50],
    ['１２。５', 'zh-CN', 'CNY', 12_50],
  ])('finds the decimal mark of %j in %s', (text, locale, currency, minorUnits) => {
    expectAmount(text, locale, currency, minorUnits)
  })

  it.each([
    ['1.250', 'de-DE', 'EUR', 1250_00],
    ['1,250', 'en-US', 'USD', 1250_00],
    ['1,250,000', 'de-DE', 'EUR', 1_250_000_00],
    ['25.000.000', 'id-ID', 'IDR', 25_000_000_00],
    ['22,00,000', 'en-IN', 'INR', 22_00_000_00],
    ['1 250,75', 'fr-FR', 'EUR', 1250_75],
    ['1\u202f250,75', 'fr-FR', 'EUR', 1250_75],
    ['1\u00a0250\u2009000', 'sv-SE', 'SEK', 1_250_000_00],
    ["1'250.75", 'de-CH', 'CHF', 1250_75],
    ['1’250’000', 'de-CH', 'CHF', 1_250_000_00],
    ['١٬٢٥٠٫٧٥', 'ar-EG', 'EGP', 1250_75],
    ['١،٢٥٠', 'ar-EG', 'EGP', 1250_00],
  ])('removes the group separators of %j in %s', (text, locale, currency, minorUnits) => {
    expectAmount(text, locale, currency, minorUnits)
  })

  it.each(['١٢٥٠', '۱۲۵۰', '१२५०', '১২৫০', '๑๒๕๐', '１，２５０', '\u200f\u20661250\u2069\u061c'])(
    'reads the digits of %j',
    (text) => {
      expectAmount(text, 'ar-AE', 'AED', 1250_00)
    },
  )

  it.each([
    [' $1,200 ', 'en-US', 'USD', 1200_00],
    ['$.50', 'en-US', 'USD', 50],
    ['US$ 12', 'en-US', 'USD', 12_00],
    ['$12 usd', 'en-US', 'USD', 12_00],
    ['12 dollars', 'en-US', 'USD', 12_00],
    ['12,50 €', 'de-DE', 'EUR', 12_50],
    ['EUR12', 'de-DE', 'EUR', 12_00],
    ['Rs.500', 'en-IN', 'INR', 500_00],
    ['रु.५००', 'hi-IN', 'INR', 500_00],
    ['S/.50', 'es-PE', 'PEN', 50_00],
    ['R$ 1.200', 'pt-BR', 'BRL', 1200_00],
    ['120 zł', 'en-GB', 'PLN', 120_00],
    ['５０００円', 'ja-JP', 'JPY', 5000],
    ['١٢٥٠ د.إ', 'ar-AE', 'AED', 1250_00],
  ])('ignores the currency label of %j', (text, locale, currency, minorUnits) => {
    expectAmount(text, locale, currency, minorUnits)
  })

  it.each(['12,-', '12,– €', '12.—', '12,--', '12:-', '12/-', '12/='])(
    'reads %j as a whole amount',
    (text) => {
      expectAmount(text, 'de-DE', 'EUR', 12_00)
    },
  )

  it.each(['', '  ', '\u200e\n'])('reports %j as empty', (text) => {
    expect(parseAmount(text, usd)).toEqual({ ok: false, error: 'empty_amount' })
  })

  it.each(['-5', '−5', '– 5', '-$5', '$-5', '5-', '-.5'])('reports %j as negative', (text) => {
    expect(parseAmount(text, usd)).toEqual({ ok: false, error: 'negative_amount' })
  })

  it.each([
    ['12.345', 'en-US', 'USD'],
    ['1.000', 'en-US', 'USD'],
    ['0,500', 'en-US', 'USD'],
    ['1,250', 'de-DE', 'EUR'],
    ['1 250.750', 'de-DE', 'EUR'],
    ['١٫٢٥٠', 'de-DE', 'EUR'],
    ['5000.50', 'ja-JP', 'JPY'],
    ['12.345', 'en-KW', 'KWD'],
  ])('reports too many decimals for %j in %s and %s', (text, locale, currency) => {
    expect(parseAmount(text, { locale, currency })).toEqual({
      ok: false,
      error: 'too_many_decimals',
    })
  })

  it.each([
    '1e3',
    '5k',
    '5k$',
    '2 lakh',
    '1,2,3',
    '1..5',
    '. 5',
    '12 50',
    '200-300',
    '10²',
    '1½',
    '0x10',
    '5%',
    '50 EUR',
    '$',
    '.',
    'NaN',
  ])('reports an invalid format for %j', (text) => {
    expect(parseAmount(text, usd)).toEqual({ ok: false, error: 'invalid_format' })
  })

  it('does not take a trailing K for the sign of the kwacha', () => {
    expect(parseAmount('5K', { locale: 'en-ZM', currency: 'ZMW' })).toEqual({
      ok: false,
      error: 'invalid_format',
    })
  })

  it.each([
    ['one minor unit above the limit', '10000000000'],
    ['beyond the range of a float', '9'.repeat(400)],
  ])('reports an amount %s as too large', (_, text) => {
    expect(parseAmount(text, usd)).toEqual({ ok: false, error: 'amount_too_large' })
  })

  it('returns an error or an integer within the limit for any text', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...Array.from("0159٥.,٫' -$e")),
      maxLength: 16,
    })

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseAmount(text, usd)
        return !result.ok || /^\d{1,12}$/.test(String(result.minorUnits))
      }),
      { seed: 1, numRuns: 5000 },
    )
  })
})
