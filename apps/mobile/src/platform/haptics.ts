import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import type { Haptics } from '@/shared/services'

export const haptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
}
