export {
  MAX_AMOUNT_MINOR_UNITS,
  rescaleAmount,
  type AmountContext,
  type AmountError,
  type ParsedAmount,
} from './amount'
export { CURRENCIES, getCurrencyExponent, isSupportedCurrency, type Currency } from './currencies'
export { formatAmount, formatAmountInput, getCurrencySymbol } from './format-amount'
export { parseAmount } from './parse-amount'
export { normalizeTypedCharacters, parseWholeNumber } from './typed-characters'
