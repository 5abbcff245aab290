import type { RecordFlag, RoundRecord } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/shared/ui'
import { describeFlag } from '../model/record-items'

export function FlagCause({ flag, record }: { flag: RecordFlag; record: RoundRecord }): ReactNode {
  return (
    <View testID="record-flag" className="mb-3 rounded-control bg-warning-surface p-3">
      <Text variant="label" tone="warning">
        {describeFlag(flag, record)}
      </Text>
    </View>
  )
}
