import type { RoundSummary } from '@kinpact/sync'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useTimeRemaining } from '@/entities/round'
import { useIsStackedLayout } from '@/shared/lib/use-is-stacked-layout'
import { Card, Icon, Pill, SplitRow, Text } from '@/shared/ui'
import { describeRound } from '../model/card-descriptions'
import { getRoundStatus } from '../model/round-status'
import { AvatarStack } from './avatar-stack'
import { CardBody } from './card-body'
import { NextActionButton } from './next-action-button'
import { QueuedPill, StatusPill } from './status-pill'

/** The summary and the action are siblings, since VoiceOver cannot reach a nested button. */
export const RoundCard = memo(function RoundCard({ round }: { round: RoundSummary }): ReactNode {
  return (
    <Card className="gap-0 p-0">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/round/${round.id}`)}
        testID="round-card"
        className="gap-3 p-4 active:opacity-60"
      >
        <StatusRow round={round} />
        <CardBody title={round.snapshot.title}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            {round.nextAction && <AvatarStack members={round.members} />}
            <Text variant="secondary">{describeRound(round)}</Text>
          </View>
        </CardBody>
      </Pressable>
      {round.nextAction && (
        // The key resets the button's error when FlashList recycles this card for another round.
        <View key={round.id} className="gap-2.5 px-4 pb-4">
          <NextActionButton round={round} action={round.nextAction} />
        </View>
      )}
    </Card>
  )
})

function StatusRow({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation('home')
  const status = getRoundStatus(round)
  return (
    <SplitRow>
      <View className="max-w-full flex-row flex-wrap gap-1.5">
        <StatusPill status={status} />
        {round.hasQueuedWrites && <QueuedPill />}
        {round.answerStatus === 'too_late' && <Pill label={t('answersNotCounted')} tone="muted" />}
      </View>
      {status === 'open' && <Countdown deadline={round.deadline} />}
      {status === 'revealing' && <Countdown deadline={round.revealWindowEnd} />}
    </SplitRow>
  )
}

function Countdown({ deadline }: { deadline: string }): ReactNode {
  const { t } = useTranslation('home')
  const duration = useTimeRemaining(deadline)
  const isStacked = useIsStackedLayout()
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {!isStacked && <Icon name="time-outline" size={16} tone="muted" />}
      <Text variant="secondary" className="shrink">
        {t('timeLeft', { duration })}
      </Text>
    </View>
  )
}
