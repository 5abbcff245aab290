import { renderHook } from '@testing-library/react-native'
import { Dimensions, Platform } from 'react-native'
import { usePhonePreferences } from './use-phone-preferences'

jest.mock('expo-localization', () => ({
  useLocales: () => [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'DE', currencyCode: 'EUR' },
  ],
  useCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}))

describe('usePhonePreferences', () => {
  it("reports the phone's currency, time zone and font scale", () => {
    expect(renderHook(usePhonePreferences).result.current).toMatchObject({
      regionCurrency: 'EUR',
      timeZone: 'Europe/Berlin',
      fontScale: Dimensions.get('window').fontScale,
    })
  })

  it('applies the separate Region setting of iOS to the locale', () => {
    expect(renderHook(usePhonePreferences).result.current.locale).toBe(
      Platform.select({ ios: 'en-DE', android: 'en-GB' }),
    )
  })

  it('returns the same object while nothing changes', () => {
    const { result, rerender } = renderHook(usePhonePreferences)
    const firstPreferences = result.current

    rerender()

    expect(result.current).toBe(firstPreferences)
  })
})
