import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { Text, useFontStyle } from './text'

interface LegendItem {
  label: string
  colorClassName: string
}

/** Names a chart's colours. Screen readers get the chart's own summary instead. */
export function Legend({ items }: { items: LegendItem[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3.5 gap-y-1">
      {items.map(({ label, colorClassName }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <Swatch colorClassName={colorClassName} />
          <Text variant="secondary" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function Swatch({ colorClassName }: Pick<LegendItem, 'colorClassName'>): ReactNode {
  const size = useFontStyle('secondary').fontSize * 0.8
  return <View className={cn('rounded-sm', colorClassName)} style={{ width: size, height: size }} />
}
