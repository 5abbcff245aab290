import { describe, expect, it } from 'vitest'
import { CURRENCIES, getCurrencyExponent, isSupportedCurrency } from './currencies'

const listCodes = (exponent) =>
  CURRENCIES.filter((currency) => currency.exponent === exponent).map((currency) => currency.code)

describe('currencies', () => {
  it.each(['USD', 'INR', 'XOF', 'XCD'])('supports %s', (code) => {
    expect(isSupportedCurrency(code)).toBe(true)
  })

  it.each(['XAU', 'XXX', 'XTS', 'USN', 'usd', ''])('does not support "%s"', (code) => {
    expect(isSupportedCurrency(code)).toBe(false)
  })

  it('names an unsupported code in its error', () => {
    expect(() => getCurrencyExponent('ZZZ')).toThrow('ZZZ')
  })

  // A table update that drops a currency or changes an exponent would misread stored rounds.
  it('keeps the exponents that stored amounts depend on', () => {
    expect(listCodes(0).join(' ')).toBe(
      'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
    )
    expect(listCodes(3).join(' ')).toBe('BHD IQD JOD KWD LYD OMR TND')
    expect(listCodes(2)).toHaveLength(134)
  })
})
