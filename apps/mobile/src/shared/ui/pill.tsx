import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from './icon'
import { Text } from './text'

const BACKGROUND_CLASS_NAMES = {
  accent: 'bg-accent',
  warning: 'bg-warning-surface',
  muted: 'bg-muted',
}

export interface PillProps {
  label: string
  tone?: keyof typeof BACKGROUND_CLASS_NAMES
  icon?: IconName
}

export function Pill({ label, tone = 'accent', icon }: PillProps): ReactNode {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1',
        BACKGROUND_CLASS_NAMES[tone],
      )}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  )
}
