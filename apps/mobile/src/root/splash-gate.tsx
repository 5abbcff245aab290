import Ionicons from '@expo/vector-icons/Ionicons'
import { FONT_FAMILIES } from '@kinpact/tokens'
import { useFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { Uniwind } from 'uniwind'
import { useSettings } from '@/entities/settings'

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('../../assets/fonts/Outfit-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../../assets/fonts/Outfit-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../../assets/fonts/Outfit-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/Outfit-Bold.ttf'),
  ...Ionicons.font,
}

void SplashScreen.preventAutoHideAsync()

/** Keeps the splash screen up until the fonts and the chosen appearance are applied. */
export function SplashGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const settingsQuery = useSettings()
  const appearance = settingsQuery.data?.appearance
  const isReady = (areFontsLoaded || fontError !== null) && settingsQuery.isFetched

  useEffect(() => {
    if (appearance) Uniwind.setTheme(appearance)
  }, [appearance])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return isReady ? children : null
}
