import { formatAmount } from '@kinpact/money'
import { useDevicePreferences } from '@/shared/services'

export type AmountFormatter = (minorUnits: number) => string

export function useFormatAmount(currency: string): AmountFormatter {
  const { locale } = useDevicePreferences()
  return (minorUnits) => formatAmount(minorUnits, { locale, currency })
}
