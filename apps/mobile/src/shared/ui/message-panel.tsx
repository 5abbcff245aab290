import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from './icon'
import { Heading, Text } from './text'

interface MessagePanelProps {
  illustration: ReactNode
  title: string
  description: string
  /** Actions, shown below the text. */
  children?: ReactNode
}

/** Fills a screen that has no content: an empty list, a failure or a missing item. */
export function MessagePanel({
  illustration,
  title,
  description,
  children,
}: MessagePanelProps): ReactNode {
  return (
    <View className="grow justify-center gap-3 py-6">
      <View className="items-center">{illustration}</View>
      <Heading variant="headline" className="text-center">
        {title}
      </Heading>
      <Text tone="muted" className="mb-2 text-center">
        {description}
      </Text>
      {children}
    </View>
  )
}

interface IconBadgeProps {
  icon: IconName
  tone: 'accent' | 'warning'
}

export function IconBadge({ icon, tone }: IconBadgeProps): ReactNode {
  return (
    <View
      className={cn(
        'size-22 items-center justify-center rounded-full',
        tone === 'accent' ? 'bg-accent' : 'bg-warning-surface',
      )}
    >
      <Icon name={icon} size={40} tone={tone} />
    </View>
  )
}
