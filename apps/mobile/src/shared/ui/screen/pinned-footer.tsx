import type { ReactNode } from 'react'
import { useWindowDimensions, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDevicePreferences } from '@/shared/services'

/** Below this window height, divided by the font scale, a pinned footer crowds the content out. */
const MIN_PINNED_FOOTER_HEIGHT = 400

export function useCanPinFooter(): boolean {
  return useWindowDimensions().height / useDevicePreferences().fontScale >= MIN_PINNED_FOOTER_HEIGHT
}

/** `onLayout` reports the height without the safe area. */
export function PinnedFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className="gap-2.5 px-gutter py-3" onLayout={onLayout}>
        {children}
      </View>
    </View>
  )
}
