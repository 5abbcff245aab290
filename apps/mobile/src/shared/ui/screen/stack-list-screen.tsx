import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HEADER_BAR_HEIGHT, HeaderBar } from './header-bar'
import { PinnedFooter, useCanPinFooter } from './pinned-footer'
import { ScreenTitle } from './screen-title'
import { useRefreshControl } from './use-refresh-control'
import { useScrollOffset } from './use-scroll-offset'

interface StackListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  testID: string
  title: string
  subtitle: string
  beforeItems: ReactNode
  afterItems: ReactNode
  /** With large text on a small phone it precedes the items, of which there may be hundreds. */
  footer: ReactNode
  onRefresh(): Promise<void>
}

/** The virtualized counterpart of `Screen`, for content without a keyboard. */
export function StackListScreen<Item>({
  testID,
  title,
  subtitle,
  beforeItems,
  afterItems,
  footer,
  onRefresh,
  ...listProps
}: StackListScreenProps<Item>): ReactNode {
  const insets = useSafeAreaInsets()
  const { scrollOffset, handleScroll } = useScrollOffset()
  const refreshControl = useRefreshControl(onRefresh)
  const hasPinnedFooter = useCanPinFooter()

  return (
    <View testID={testID} className="flex-1 bg-background">
      <HeaderBar hasBackButton title={title} scrollOffset={scrollOffset} action={null} />
      <FlashList
        tabIndex={0}
        ListHeaderComponent={
          <View className="gap-3.5 px-gutter pt-1 pb-3.5">
            <ScreenTitle title={title} subtitle={subtitle} />
            {beforeItems}
            {!hasPinnedFooter && footer}
          </View>
        }
        ListFooterComponent={<View className="px-gutter pt-3.5 pb-6">{afterItems}</View>}
        contentContainerStyle={{
          paddingTop: insets.top + HEADER_BAR_HEIGHT,
          paddingBottom: hasPinnedFooter ? 0 : insets.bottom,
        }}
        // With the default, a notice that appears before the items lands above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        {...listProps}
      />
      {hasPinnedFooter && <PinnedFooter>{footer}</PinnedFooter>}
    </View>
  )
}
