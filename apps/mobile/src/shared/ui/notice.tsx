import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useAnnouncement } from '@/shared/lib/use-announcement'
import { Card, type CardVariant } from './card'
import type { IconName } from './icon'
import { InfoRow } from './info-row'
import type { Tone } from './tone'

export type NoticeVariant = 'info' | 'success' | 'accent' | 'warning'

interface NoticeStyle {
  card: CardVariant
  icon: IconName
  iconTone: Tone
  textTone?: Tone
}

const VARIANTS: Record<NoticeVariant, NoticeStyle> = {
  info: { card: 'default', icon: 'information-circle-outline', iconTone: 'primary' },
  success: { card: 'default', icon: 'checkmark-circle', iconTone: 'success' },
  accent: { card: 'accent', icon: 'shield-checkmark', iconTone: 'accent', textTone: 'accent' },
  warning: { card: 'warning', icon: 'alert-circle', iconTone: 'warning', textTone: 'warning' },
}

interface NoticeProps {
  title: string
  description?: string
  variant?: NoticeVariant
  icon?: IconName
  testID?: string
  /** Actions, shown below the text. */
  children?: ReactNode
}

/** States the current status. Screen readers announce `title` when it appears or changes. */
export function Notice({
  title,
  description,
  variant = 'info',
  icon,
  testID,
  children,
}: NoticeProps): ReactNode {
  const { card, icon: defaultIcon, ...tones } = VARIANTS[variant]
  useAnnouncement(useIsFocused() ? title : undefined)

  return (
    <Card variant={card} role="status" testID={testID}>
      <InfoRow icon={icon ?? defaultIcon} title={title} description={description} {...tones} />
      {children}
    </Card>
  )
}
