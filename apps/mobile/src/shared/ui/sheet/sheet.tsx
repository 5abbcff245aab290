import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading } from '../text'
import { Overlay, type OverlayProps } from './overlay'

const MIN_BACKDROP_HEIGHT = 44

interface SheetProps extends Omit<OverlayProps, 'animationType'> {
  testID?: string
}

/** A modal panel at the bottom of the screen, for content without a keyboard. */
export function Sheet({ testID, children, ...overlayProps }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <Overlay animationType="fade" {...overlayProps}>
      <View className="flex-1 bg-scrim">
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={overlayProps.onClose}
          className="grow outline-0"
          style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
        />
        <View
          testID={testID}
          className="shrink overflow-hidden rounded-t-3xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <ScrollView bounces={false} contentContainerClassName="gap-3 p-gutter pt-6">
            <Heading variant="headline">{overlayProps.title}</Heading>
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  )
}
