import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Heading, Text } from '../text'

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View className="gap-0.5">
      <Heading variant="title">{title}</Heading>
      {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
    </View>
  )
}
