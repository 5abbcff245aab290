import { FONT_FAMILIES } from '@kinpact/tokens'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import { cn } from '@/shared/lib/cn'

const PALETTES = [
  { background: 'bg-avatar-teal', text: 'text-avatar-teal-foreground' },
  { background: 'bg-avatar-indigo', text: 'text-avatar-indigo-foreground' },
  { background: 'bg-avatar-orange', text: 'text-avatar-orange-foreground' },
  { background: 'bg-avatar-pink', text: 'text-avatar-pink-foreground' },
]

interface AvatarProps {
  displayName: string
  /** The index in `round.members`, which gives a member one colour on every screen. */
  memberIndex: number
  className?: string
}

/** Decorative, so its initial keeps one size at every font scale. */
export function Avatar({ displayName, memberIndex, className }: AvatarProps): ReactNode {
  const palette = PALETTES[memberIndex % PALETTES.length]
  const [initial] = displayName.toUpperCase()
  return (
    <View
      aria-hidden
      className={cn(
        'size-9 items-center justify-center rounded-full',
        palette?.background,
        className,
      )}
    >
      <Text
        allowFontScaling={false}
        className={cn('text-base', palette?.text)}
        style={{ fontFamily: FONT_FAMILIES.semibold }}
      >
        {initial}
      </Text>
    </View>
  )
}
