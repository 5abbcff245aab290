import type { RoundMember } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Avatar } from '@/entities/round'

const MAX_AVATAR_COUNT = 4

export function AvatarStack({ members }: { members: RoundMember[] }): ReactNode {
  return (
    <View className="flex-row py-1 pr-2">
      {members.slice(0, MAX_AVATAR_COUNT).map((member, memberIndex) => (
        <Avatar
          key={member.publicKey}
          displayName={member.displayName}
          memberIndex={memberIndex}
          className="-mr-2 border-2 border-card"
        />
      ))}
    </View>
  )
}
