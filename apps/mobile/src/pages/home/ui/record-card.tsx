import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { getRecordStatus } from '@/entities/record'
import { useFormatDate } from '@/shared/lib/format-date'
import { PressableCard, SplitRow, Text } from '@/shared/ui'
import { describeRecord } from '../model/card-descriptions'
import type { RecordItem } from '../model/record-items'
import { CardBody } from './card-body'
import { QueuedPill, StatusPill } from './status-pill'

export const RecordCard = memo(function RecordCard({ round }: { round: RecordItem }): ReactNode {
  const formatDate = useFormatDate()
  const { snapshot, agreementSummary } = round
  const chosenOption = snapshot.options.find(({ id }) => id === agreementSummary.chosenOptionId)

  return (
    <PressableCard
      onPress={() => router.navigate(`/round/${round.id}/record`)}
      testID="record-card"
    >
      <SplitRow>
        <StatusPill status={getRecordStatus(round)} />
        <Text variant="secondary">{formatDate(agreementSummary.createdAt, 'date')}</Text>
      </SplitRow>
      <CardBody title={snapshot.title}>
        <Text>{chosenOption?.name}</Text>
        <Text variant="secondary">{describeRecord(round)}</Text>
      </CardBody>
      {round.hasQueuedWrites && (
        <SplitRow>
          <QueuedPill />
        </SplitRow>
      )}
    </PressableCard>
  )
})
