import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { TONE_CLASS_NAMES, type Tone } from './tone'

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  secondary: { className: 'bg-muted', tone: 'default' },
  destructive: { className: 'bg-destructive', tone: 'onDestructive' },
  dashed: { className: 'rounded-card border border-dashed border-input', tone: 'primary' },
  link: { className: 'min-h-target py-2', tone: 'primary' },
} satisfies Record<string, { className: string; tone: Tone }>

export interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  className?: string
  testID?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className,
  testID,
}: ButtonProps): ReactNode {
  const { className: variantClassName, tone } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      className={cn(
        'min-h-13 flex-row items-center justify-center gap-2 rounded-control px-3 py-3 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-45',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden colorClassName={TONE_CLASS_NAMES[tone].icon} />}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}
