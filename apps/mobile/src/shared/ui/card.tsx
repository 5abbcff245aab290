import type { ReactNode } from 'react'
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native'
import { cn } from '@/shared/lib/cn'

const BASE_CLASS_NAME = 'gap-3 rounded-card p-4'

const VARIANT_CLASS_NAMES = {
  default: 'border border-border bg-card shadow-card',
  accent: 'bg-accent',
  warning: 'bg-warning-surface',
}

export type CardVariant = keyof typeof VARIANT_CLASS_NAMES

interface CardProps extends ViewProps {
  variant?: CardVariant
}

export function Card({ variant = 'default', className, ...viewProps }: CardProps): ReactNode {
  return (
    <View className={cn(BASE_CLASS_NAME, VARIANT_CLASS_NAMES[variant], className)} {...viewProps} />
  )
}

export function PressableCard({ className, ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={cn(BASE_CLASS_NAME, VARIANT_CLASS_NAMES.default, 'active:bg-muted', className)}
      {...pressableProps}
    />
  )
}
