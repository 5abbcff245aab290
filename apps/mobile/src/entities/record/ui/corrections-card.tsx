import type { RoundDetails } from '@kinpact/sync'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatDate } from '@/shared/lib/format-date'
import { Button, Card, Heading, SplitRow, Text } from '@/shared/ui'
import { describeCorrectionTarget, type Correction } from '../model/corrections'

const PAGE_SIZE = 10

interface CorrectionsCardProps {
  heading: string
  round: RoundDetails
  corrections: Correction[]
}

/**
 * A record may hold hundreds of corrections, so the card starts with the latest page. Those that
 * arrive later are always shown. Renders nothing without corrections.
 */
export function CorrectionsCard({ heading, round, corrections }: CorrectionsCardProps): ReactNode {
  const { t } = useTranslation('record')
  const formatDate = useFormatDate()
  const [hiddenCount, setHiddenCount] = useState(Math.max(0, corrections.length - PAGE_SIZE))
  if (corrections.length === 0) return null

  return (
    <Card testID="corrections">
      <Heading>{heading}</Heading>
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('corrections.showEarlier', { hiddenCount })}
          onPress={() => setHiddenCount(Math.max(0, hiddenCount - PAGE_SIZE))}
        />
      )}
      {corrections.slice(hiddenCount).map(({ seq, authorName, createdAt, correctsSeq, text }) => (
        <View key={seq} accessible className="gap-1 border-t border-border pt-3">
          <SplitRow>
            <Text weight="semibold">{authorName}</Text>
            <Text variant="secondary">{formatDate(createdAt, 'timestamp')}</Text>
          </SplitRow>
          <Text>{text}</Text>
          <Text variant="secondary">{describeCorrectionTarget(round, correctsSeq)}</Text>
        </View>
      ))}
    </Card>
  )
}
