import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading } from '../text'
import { HEADER_BAR_HEIGHT, HeaderBar } from './header-bar'
import { useRefreshControl } from './use-refresh-control'
import { useScrollOffset } from './use-scroll-offset'

/** The large title starts under the header bar, so the small one appears as that is covered. */
const TITLE_FADE_OFFSETS = [4, 16]

export interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType'
> {
  testID: string
  title: string
  /** One `IconButton`. */
  headerAction: ReactNode
  /** Shown between the title and the first item. */
  notices: ReactNode
  items: readonly Item[] | undefined
  renderItem(item: Item): ReactNode
  /** Fills the screen while there are no items. */
  fallback: ReactNode
  /** The height of what overlays the bottom of the list. */
  bottomInset: number
  onRefresh(): Promise<void>
}

/** A virtualized top-level screen whose collapsing title shares a line with its action. */
export function ListScreen<Item>({
  testID,
  title,
  headerAction,
  notices,
  items,
  renderItem,
  fallback,
  bottomInset,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const insets = useSafeAreaInsets()
  const { scrollOffset, handleScroll } = useScrollOffset()
  const refreshControl = useRefreshControl(onRefresh)

  // FlashList throws if a removed cell's layout event arrives late (Shopify/flash-list#2291).
  // So each item count gets a new instance, which starts at offset 0 and never shrinks.
  const listKey = items?.length
  useEffect(() => scrollOffset.set(0), [listKey, scrollOffset])

  return (
    <View testID={testID} className="flex-1 bg-background">
      <HeaderBar
        hasBackButton={false}
        title={title}
        titleFadeOffsets={TITLE_FADE_OFFSETS}
        scrollOffset={scrollOffset}
        action={headerAction}
      />
      <FlashList
        key={listKey}
        tabIndex={0}
        data={items}
        renderItem={({ item }) => <View className="px-gutter pb-3.5">{renderItem(item)}</View>}
        ListHeaderComponent={
          <View className="gap-2.5 px-gutter pb-2.5">
            <View className="justify-center" style={{ height: HEADER_BAR_HEIGHT }}>
              <Heading variant="title">{title}</Heading>
            </View>
            {notices}
          </View>
        }
        ListEmptyComponent={<View className="grow px-gutter">{fallback}</View>}
        contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: bottomInset }}
        // With the default, an item that is inserted at index 0 lands above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        {...listProps}
      />
    </View>
  )
}
