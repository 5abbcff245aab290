import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading } from '../text'

const MIN_BACKDROP_HEIGHT = 44

interface SheetProps {
  isOpen: boolean
  title: string
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose(): void
  /** Called once the sheet has left the screen. Android does not report this. */
  onDismiss?(): void
  testID?: string
  children: ReactNode
}

/** A modal panel at the bottom of the screen, for content without a keyboard. */
export function Sheet({
  isOpen,
  title,
  onClose,
  onDismiss,
  testID,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          className="grow outline-0"
          style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
        />
        <View
          testID={testID}
          className="shrink overflow-hidden rounded-t-3xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <ScrollView bounces={false} contentContainerClassName="gap-3 p-gutter pt-6">
            <Heading variant="headline">{title}</Heading>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  )
}
