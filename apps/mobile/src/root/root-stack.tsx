import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useCSSVariable, useUniwind } from 'uniwind'
import { useReminders } from '@/features/reminders'
import { useSyncTriggers } from './use-sync-triggers'

export function RootStack(): ReactNode {
  const isDark = useUniwind().theme === 'dark'
  const background = String(useCSSVariable('--color-background'))
  const isMotionReduced = useReducedMotion()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  useSyncTriggers()
  useReminders()

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      />
    </ThemeProvider>
  )
}
