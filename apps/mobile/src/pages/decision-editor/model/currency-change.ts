import type { CareOption } from '@kinpact/decision'
import { rescaleAmount, type AmountError } from '@kinpact/money'

const AMOUNT_FIELDS = [
  'upfront',
  'monthly',
  'travelMonthly',
  'foodStayMonthly',
  'lostEarningsPerDay',
] as const

type RescaledOptions =
  | { ok: true; options: CareOption[] }
  | { ok: false; error: AmountError; optionName: string }

/** Keeps each amount's face value, or names the first option that `toCurrency` cannot express. */
export function rescaleOptions(
  options: CareOption[],
  fromCurrency: string,
  toCurrency: string,
): RescaledOptions {
  const rescaledOptions = options.map((option) => ({ ...option }))
  for (const option of rescaledOptions) {
    for (const field of AMOUNT_FIELDS) {
      const amount = rescaleAmount(option[field], fromCurrency, toCurrency)
      if (!amount.ok) return { ok: false, error: amount.error, optionName: option.name }
      option[field] = amount.minorUnits
    }
  }
  return { ok: true, options: rescaledOptions }
}
