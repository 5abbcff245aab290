import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFormatDate } from '@/shared/lib/format-date'
import { Card, Heading, SplitRow, Text } from '@/shared/ui'
import type { Correction } from '../model/corrections'

interface CorrectionsCardProps {
  heading: string
  corrections: Correction[]
}

/** Renders nothing without corrections. */
export function CorrectionsCard({ heading, corrections }: CorrectionsCardProps): ReactNode {
  const formatDate = useFormatDate()
  if (corrections.length === 0) return null

  return (
    <Card testID="corrections">
      <Heading>{heading}</Heading>
      {corrections.map(({ seq, authorName, createdAt, targetLabel, text }) => (
        <View key={seq} accessible className="gap-1 border-t border-border pt-3">
          <SplitRow>
            <Text weight="semibold">{authorName}</Text>
            <Text variant="secondary">{formatDate(createdAt, 'timestamp')}</Text>
          </SplitRow>
          <Text>{text}</Text>
          <Text variant="secondary">{targetLabel}</Text>
        </View>
      ))}
    </Card>
  )
}
