import { useCalendars, useLocales, type Locale } from 'expo-localization'
import { useMemo } from 'react'
import { Platform, useWindowDimensions } from 'react-native'
import type { DevicePreferences } from '@/shared/services'

export function usePhonePreferences(): DevicePreferences {
  const [preferredLocale] = useLocales()
  const locale = getFormattingTag(preferredLocale)
  const regionCurrency = preferredLocale.currencyCode
  const timeZone = useCalendars()[0].timeZone ?? undefined
  const { fontScale } = useWindowDimensions()

  return useMemo(
    () => ({ locale, regionCurrency, timeZone, fontScale }),
    [locale, regionCurrency, timeZone, fontScale],
  )
}

/** On iOS the Region setting, which `languageTag` omits, decides the keypad's decimal separator. */
function getFormattingTag(locale: Locale): string {
  const { languageTag, languageCode, languageScriptCode, regionCode } = locale
  if (Platform.OS !== 'ios' || !languageCode) return languageTag
  return [languageCode, languageScriptCode, regionCode].filter(Boolean).join('-')
}
