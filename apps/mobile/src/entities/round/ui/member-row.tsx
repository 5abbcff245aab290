import type { RoundMember } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { i18n } from '@/shared/i18n'
import { Icon, SplitRow, Text } from '@/shared/ui'
import { Avatar } from './avatar'

interface MemberRowProps {
  member: RoundMember
  /** The index in `round.members`. */
  memberIndex: number
  statusLabel: string
  isDone: boolean
}

export function MemberRow({ member, memberIndex, statusLabel, isDone }: MemberRowProps): ReactNode {
  return (
    <View accessible testID="member-row" className="flex-row items-center gap-3">
      <Avatar displayName={member.displayName} memberIndex={memberIndex} />
      <SplitRow className="flex-1">
        <Text>{formatMemberName(member)}</Text>
        <View className="flex-row items-center gap-1">
          {isDone && <Icon name="checkmark-circle" size={20} tone="success" />}
          <Text variant={isDone ? 'label' : 'secondary'} tone={isDone ? 'success' : 'muted'}>
            {statusLabel}
          </Text>
        </View>
      </SplitRow>
    </View>
  )
}

function formatMemberName({ displayName, isSelf, isOrganizer }: RoundMember): string {
  if (isSelf) return i18n.t('round:member.self', { name: displayName })
  if (isOrganizer) return i18n.t('round:member.organizer', { name: displayName })
  return displayName
}
