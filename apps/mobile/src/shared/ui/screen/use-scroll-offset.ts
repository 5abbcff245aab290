import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'

interface ScrollOffset {
  scrollOffset: SharedValue<number>
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void
}

/** Tracks the vertical offset in a shared value, so that scrolling causes no render. */
export function useScrollOffset(): ScrollOffset {
  const scrollOffset = useSharedValue(0)
  return {
    scrollOffset,
    handleScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
  }
}
