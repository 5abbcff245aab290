import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Icon, Text } from '@/shared/ui'

interface CardBodyProps {
  title: string
  children: ReactNode
}

export function CardBody({ title, children }: CardBodyProps): ReactNode {
  const isStacked = useIsStackedLayout()
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{title}</Text>
        {children}
      </View>
      {!isStacked && <Icon name="chevron-forward" size={20} tone="muted" />}
    </View>
  )
}
