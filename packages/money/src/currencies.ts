import { data as iso4217Records } from 'currency-codes'

export interface Currency {
  code: string
  name: string
  /** One major unit is 10^exponent minor units. */
  exponent: number
}

/** ISO 4217 also lists funds, units of account, precious metals and test codes. */
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
)

/** Ordered by code. Exponents never come from `Intl`, whose data differs between phones. */
export const CURRENCIES: readonly Currency[] = iso4217Records
  .filter(({ code }) => !NON_CURRENCY_CODES.has(code))
  .map(({ code, currency, digits }) => ({ code, name: currency.trim(), exponent: digits }))

const currencyByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]))

export function isSupportedCurrency(code: string): boolean {
  return currencyByCode.has(code)
}

export function getCurrency(code: string): Currency {
  const currency = currencyByCode.get(code)
  if (!currency) throw new RangeError(`Unsupported currency code "${code}"`)
  return currency
}

export function getCurrencyExponent(code: string): number {
  return getCurrency(code).exponent
}
