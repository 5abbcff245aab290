import type { ReactNode } from 'react'
import { Modal, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

export interface OverlayProps {
  isOpen: boolean
  title: string
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose(): void
  /** Called once the overlay has left the screen. Android does not report this. */
  onDismiss?(): void
  animationType: 'fade' | 'slide'
  children: ReactNode
}

/** A transparent modal layer that covers the whole window, the system bars included. */
export function Overlay({
  isOpen,
  title,
  onClose,
  onDismiss,
  animationType,
  children,
}: OverlayProps): ReactNode {
  const isMotionReduced = useReducedMotion()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : animationType}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View className="flex-1" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </Modal>
  )
}
