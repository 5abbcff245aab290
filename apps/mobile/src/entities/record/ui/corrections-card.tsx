import { useDeferredValue, type ReactNode } from 'react'
import { View } from 'react-native'
import { useFormatDate } from '@/shared/lib/format-date'
import { Card, Heading, SplitRow, Text } from '@/shared/ui'
import type { Correction } from '../model/corrections'

const INITIAL_ROW_COUNT = 8

interface CorrectionsCardProps {
  heading: string
  corrections: Correction[]
}

/** Renders nothing without corrections. */
export function CorrectionsCard({ heading, corrections }: CorrectionsCardProps): ReactNode {
  const formatDate = useFormatDate()
  // A record may hold hundreds, so the rows below the viewport follow in a background render.
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT)
  if (corrections.length === 0) return null

  return (
    <Card testID="corrections">
      <Heading>{heading}</Heading>
      {corrections.slice(0, rowLimit).map(({ seq, authorName, createdAt, targetLabel, text }) => (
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
