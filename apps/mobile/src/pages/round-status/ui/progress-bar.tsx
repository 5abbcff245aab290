import type { ReactNode } from 'react'
import { View } from 'react-native'

interface ProgressBarProps {
  /** Spoken by screen readers. */
  label: string
  completedCount: number
  totalCount: number
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      className="h-2 flex-row rounded-full bg-border"
    >
      <View className="rounded-full bg-primary" style={{ flexGrow: completedCount }} />
      <View style={{ flexGrow: totalCount - completedCount }} />
    </View>
  )
}
