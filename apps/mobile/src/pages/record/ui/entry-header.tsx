import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Icon, Pill, SplitRow, Text, type IconName } from '@/shared/ui'

const STATUS_ICONS = {
  verified: { name: 'checkmark-circle', tone: 'success' },
  flagged: { name: 'flag', tone: 'warning' },
  queued: { name: 'cloud-upload-outline', tone: 'muted' },
} as const

interface EntryHeaderProps {
  status: keyof typeof STATUS_ICONS
  title: string
  /** Truncated to two lines. */
  preview?: string
  caption?: string
  badge?: string
  trailingIcon?: IconName
}

export function EntryHeader({
  status,
  title,
  preview,
  caption,
  badge,
  trailingIcon,
}: EntryHeaderProps): ReactNode {
  const isStacked = useIsStackedLayout()
  const statusIcon = <Icon {...STATUS_ICONS[status]} size={isStacked ? 30 : 22} />
  const disclosureIcon = trailingIcon && (
    <Icon name={trailingIcon} size={isStacked ? 26 : 18} tone="muted" />
  )
  const labels = (
    <>
      <Text weight="semibold">{title}</Text>
      {preview !== undefined && <Text numberOfLines={2}>{preview}</Text>}
      {caption !== undefined && <Text variant="secondary">{caption}</Text>}
      {badge !== undefined && (
        <View className="items-start pt-1.5">
          <Pill label={badge} />
        </View>
      )}
    </>
  )
  if (isStacked) {
    return (
      <View className="py-3">
        <SplitRow>
          {statusIcon}
          {disclosureIcon}
        </SplitRow>
        {labels}
      </View>
    )
  }
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      {statusIcon}
      <View className="flex-1">{labels}</View>
      {disclosureIcon}
    </View>
  )
}
