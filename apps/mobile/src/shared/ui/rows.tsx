import { Children, type ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'

interface RowProps {
  children: ReactNode
  className?: string
}

/** Lays its children out in equal columns, or stacks them when the text is large. */
export function Columns({ children, className }: RowProps): ReactNode {
  const isStacked = useIsStackedLayout()
  return (
    <View className={cn('gap-2.5', !isStacked && 'flex-row', className)}>
      {Children.map(
        children,
        (child) => child && <View className={cn(!isStacked && 'flex-1')}>{child}</View>,
      )}
    </View>
  )
}

/** Puts its children at opposite ends of a line, and wraps those that do not fit. */
export function SplitRow({ children, className }: RowProps): ReactNode {
  return (
    <View
      className={cn('flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1', className)}
    >
      {children}
    </View>
  )
}
