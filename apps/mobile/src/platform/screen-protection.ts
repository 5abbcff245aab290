import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'
import type { ScreenProtection } from '@/shared/services'

const MAX_BLUR_INTENSITY = 1

/** Protection stays on until every caller has released it. */
export function createScreenProtection(): ScreenProtection {
  let referenceCount = 0

  return {
    protectScreen() {
      referenceCount += 1
      if (referenceCount === 1) enableProtection()
      return () => {
        referenceCount -= 1
        if (referenceCount === 0) disableProtection()
      }
    },
  }
}

/** iOS needs both calls, because its blur lies below an open sheet. Both platforms lose screenshots. */
function enableProtection(): void {
  void preventScreenCaptureAsync()
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
}

function disableProtection(): void {
  void allowScreenCaptureAsync()
  if (Platform.OS === 'ios') void disableAppSwitcherProtectionAsync()
}
