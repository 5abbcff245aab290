import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from './icon'

interface IconButtonProps {
  icon: IconName
  /** Spoken by screen readers. */
  label: string
  onPress(): void
  isDisabled?: boolean
  testID?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  testID,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      className={cn(
        'size-target items-center justify-center rounded-full border border-border bg-card active:bg-muted',
        isDisabled && 'opacity-45',
      )}
    >
      <Icon name={icon} />
    </Pressable>
  )
}
