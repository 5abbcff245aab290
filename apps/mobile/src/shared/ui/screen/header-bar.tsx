import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { navigateBack } from '@/shared/lib/navigation'
import { IconButton } from '../icon-button'
import { Text } from '../text'

export const HEADER_BAR_HEIGHT = 60
const BACKGROUND_FADE_OFFSETS = [0, 12]
const TITLE_FADE_OFFSETS = [24, 44]

interface HeaderBarProps {
  title: string | undefined
  scrollOffset: SharedValue<number>
  hasBackButton: boolean
  action: ReactNode
  /** The scroll offsets between which the title fades in. */
  titleFadeOffsets?: number[]
}

/** Overlays the scroll view. Its background and title fade in as the large title scrolls under it. */
export function HeaderBar({
  title,
  scrollOffset,
  hasBackButton,
  action,
  titleFadeOffsets = TITLE_FADE_OFFSETS,
}: HeaderBarProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_OFFSETS, [0, 1], 'clamp'),
  }))
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), titleFadeOffsets, [0, 1], 'clamp'),
  }))

  return (
    <View className="absolute top-0 right-0 left-0 z-10" style={{ paddingTop: insets.top }}>
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 border-b border-border bg-background" />
      </Animated.View>
      <View className="flex-row items-center gap-2 px-gutter" style={{ height: HEADER_BAR_HEIGHT }}>
        <View className="w-target">
          {hasBackButton && (
            <IconButton
              icon="chevron-back"
              label={t('back')}
              onPress={navigateBack}
              testID="back-button"
            />
          )}
        </View>
        <View aria-hidden className="flex-1">
          <Animated.View style={titleStyle}>
            <Text weight="semibold" numberOfLines={1} className="text-center">
              {title}
            </Text>
          </Animated.View>
        </View>
        <View className="w-target">{action}</View>
      </View>
    </View>
  )
}
