import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useServices } from './services-context'

/** Covers the app in the app switcher while the calling screen has focus. */
export function useScreenProtection(): void {
  const { screenProtection } = useServices()
  useFocusEffect(useCallback(() => screenProtection.protectScreen(), [screenProtection]))
}
