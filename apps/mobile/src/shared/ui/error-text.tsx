import type { ReactNode } from 'react'
import { View } from 'react-native'
import { getErrorMessage } from '@/shared/lib/error-message'
import { useAnnouncement } from '@/shared/lib/use-announcement'
import { Icon } from './icon'
import { Text, useFontStyle } from './text'

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  const { lineHeight } = useFontStyle('label')
  useAnnouncement(message)
  if (!message) return null

  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="justify-center" style={{ height: lineHeight }}>
        <Icon name="alert-circle" size={16} tone="destructive" />
      </View>
      <Text variant="label" tone="destructive" className="flex-1">
        {message}
      </Text>
    </View>
  )
}

/** Shows a mutation's `error` in the user's words. Renders nothing for null. */
export function ActionError({ error }: { error: Error | null }): ReactNode {
  return error && <ErrorText message={getErrorMessage(error)} />
}
