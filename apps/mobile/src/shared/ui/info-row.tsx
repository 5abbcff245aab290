import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import type { Tone } from './tone'

interface InfoRowProps {
  icon: IconName
  title: string
  description?: string
  iconTone?: Tone
  textTone?: Tone
}

export function InfoRow({
  icon,
  title,
  description,
  iconTone = 'primary',
  textTone,
}: InfoRowProps): ReactNode {
  const isStacked = useIsStackedLayout()
  return (
    <View className={isStacked ? 'items-start gap-1' : 'flex-row gap-3'}>
      <Icon name={icon} tone={iconTone} />
      <View className={cn('gap-0.5', isStacked ? 'self-stretch' : 'flex-1')}>
        <Text weight="semibold" tone={textTone}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" tone={textTone}>
            {description}
          </Text>
        )}
      </View>
    </View>
  )
}
