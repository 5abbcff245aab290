import { useWindowDimensions } from 'react-native'
import { useDevicePreferences } from '@/shared/services'

const MIN_ROW_LAYOUT_WIDTH = 310

/** True if the window is too narrow, at the current font scale, for text side by side. */
export function useIsStackedLayout(): boolean {
  const { width } = useWindowDimensions()
  const { fontScale } = useDevicePreferences()
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH
}
