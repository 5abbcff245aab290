import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The pill, plus the part of the central button that rises above it. */
const CONTENT_HEIGHT = 78
const MIN_BOTTOM_PADDING = 12

interface TabBarLayout {
  /** Measured from the bottom of the window. */
  height: number
  paddingBottom: number
}

export function useTabBarLayout(): TabBarLayout {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING)
  return { height: CONTENT_HEIGHT + paddingBottom, paddingBottom }
}
