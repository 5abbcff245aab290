import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactNode } from 'react'
import { withUniwind } from 'uniwind'
import { useDevicePreferences } from '@/shared/services'
import { TONE_CLASS_NAMES, type Tone } from './tone'

/** Larger icons are illustrations, and do not follow the font scale. */
const MAX_INLINE_SIZE = 24
const MAX_INLINE_SCALE = 1.4

const ThemedIonicons = withUniwind(Ionicons)

export type IconName = ComponentProps<typeof Ionicons>['name']

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'default' }: IconProps): ReactNode {
  const { fontScale } = useDevicePreferences()
  const scale = size <= MAX_INLINE_SIZE ? Math.min(fontScale, MAX_INLINE_SCALE) : 1
  return (
    <ThemedIonicons
      aria-hidden
      name={name}
      size={Math.round(size * scale)}
      colorClassName={TONE_CLASS_NAMES[tone].icon}
    />
  )
}
