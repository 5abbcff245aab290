import { useState, type ReactNode, type Ref } from 'react'
import { View } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HEADER_BAR_HEIGHT, HeaderBar } from './header-bar'
import { PinnedFooter, useCanPinFooter } from './pinned-footer'
import { ScreenTitle } from './screen-title'
import { useRefreshControl } from './use-refresh-control'
import { useScrollOffset } from './use-scroll-offset'

/** Keeps a focused field's hint or error visible above the footer. */
const FOCUSED_FIELD_MARGIN = 56

interface ScreenProps {
  testID: string
  title?: string
  subtitle?: string
  /** One `IconButton`. */
  headerAction?: ReactNode
  /** Stays above the keyboard. With large text on a small phone, it follows the content instead. */
  footer?: ReactNode
  isFooterAlwaysPinned?: boolean
  /** Enables pull to refresh. */
  onRefresh?(): Promise<void>
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
  children: ReactNode
}

/** A scrolling stack screen with a back button, a collapsing title and a footer. */
export function Screen({
  testID,
  title,
  subtitle,
  headerAction,
  footer,
  isFooterAlwaysPinned = false,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const canPinFooter = useCanPinFooter()
  const { scrollOffset, handleScroll } = useScrollOffset()
  const refreshControl = useRefreshControl(onRefresh)
  const [footerHeight, setFooterHeight] = useState(0)
  const hasPinnedFooter = Boolean(footer) && (isFooterAlwaysPinned || canPinFooter)

  return (
    <View testID={testID} className="flex-1 bg-background">
      <HeaderBar hasBackButton title={title} scrollOffset={scrollOffset} action={headerAction} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        testID="screen-scroll-view"
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        extraKeyboardSpace={hasPinnedFooter ? -insets.bottom : 0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: insets.top + HEADER_BAR_HEIGHT,
          paddingBottom: hasPinnedFooter ? 0 : insets.bottom,
        }}
        refreshControl={refreshControl}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      >
        <View className="grow gap-3.5 px-gutter pt-1 pb-6">
          {title !== undefined && <ScreenTitle title={title} subtitle={subtitle} />}
          {children}
          {!hasPinnedFooter && footer}
        </View>
      </KeyboardAwareScrollView>
      {hasPinnedFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <PinnedFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </PinnedFooter>
        </KeyboardStickyView>
      )}
    </View>
  )
}
