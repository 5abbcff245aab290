import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactNode } from 'react'
import { withUniwind } from 'uniwind'
import { TONE_CLASS_NAMES, type Tone } from './tone'

const ThemedIonicons = withUniwind(Ionicons)

export type IconName = ComponentProps<typeof Ionicons>['name']

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'default' }: IconProps): ReactNode {
  return (
    <ThemedIonicons
      aria-hidden
      name={name}
      size={size}
      colorClassName={TONE_CLASS_NAMES[tone].icon}
    />
  )
}
