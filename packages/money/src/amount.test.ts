import { describe, expect, it } from 'vitest'
import { MAX_AMOUNT_MINOR_UNITS, rescaleAmount } from './amount'

describe('rescaleAmount', () => {
  it.each([
    [12_50, 'USD', 'EUR', 12_50],
    [12_50, 'USD', 'KWD', 12_500],
    [12_500, 'KWD', 'USD', 12_50],
    [500_00, 'USD', 'JPY', 500],
    [500, 'JPY', 'USD', 500_00],
    [0, 'USD', 'JPY', 0],
  ])(
    'keeps the face value of %i from %s to %s',
    (minorUnits, fromCurrency, toCurrency, expected) => {
      expect(rescaleAmount(minorUnits, fromCurrency, toCurrency)).toEqual({
        ok: true,
        minorUnits: expected,
      })
    },
  )

  it('does not round a fraction that the new currency lacks', () => {
    expect(rescaleAmount(12_50, 'USD', 'JPY')).toEqual({ ok: false, error: 'too_many_decimals' })
  })

  it('rejects an amount that exceeds the limit in the new currency', () => {
    expect(rescaleAmount(MAX_AMOUNT_MINOR_UNITS, 'JPY', 'USD')).toEqual({
      ok: false,
      error: 'amount_too_large',
    })
  })
})
