import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HEADER_BAR_HEIGHT, HeaderBar } from './header-bar'
import { LoadingState } from './query-states'

/** Usually shown for one frame, so it omits the costly keyboard-aware scroll view of `Screen`. */
export function LoadingScreen({ testID }: { testID: string }): ReactNode {
  const insets = useSafeAreaInsets()
  const scrollOffset = useSharedValue(0)
  return (
    <View testID={testID} className="flex-1 overflow-hidden bg-background">
      <HeaderBar hasBackButton title={undefined} scrollOffset={scrollOffset} action={null} />
      <View className="mt-1 px-gutter" style={{ paddingTop: insets.top + HEADER_BAR_HEIGHT }}>
        <LoadingState />
      </View>
    </View>
  )
}
