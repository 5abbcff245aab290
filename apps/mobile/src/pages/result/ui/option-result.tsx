import type { Snapshot } from '@kinpact/api'
import { calculateShortfall, type CareOption, type InfeasibilityReason } from '@kinpact/decision'
import type { RoundOutcome } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatAmount } from '@/shared/lib/use-format-amount'
import { AmountText, Heading, Pill, SplitRow, Text } from '@/shared/ui'
import { GradeBar } from './grade-bar'
import { formatMedian } from './grade-labels'

interface OptionResultProps {
  option: CareOption
  snapshot: Snapshot
  outcome: RoundOutcome
}

export function OptionResult({ option, snapshot, outcome }: OptionResultProps): ReactNode {
  const median = outcome.result.medians[option.id]
  const grades = outcome.gradesByOptionId[option.id]

  return (
    <View className="gap-1.5" testID={`result-option-${option.position}`}>
      <SplitRow>
        <Heading variant="body" weight="semibold">
          {option.name}
        </Heading>
        <FeasibilityPills reasons={outcome.result.reasons[option.id] ?? []} />
      </SplitRow>
      <ShortfallLines option={option} snapshot={snapshot} outcome={outcome} />
      {median && grades && (
        <>
          <GradeBar grades={grades} median={median} />
          <Text variant="label">{formatMedian(median)}</Text>
        </>
      )}
    </View>
  )
}

function FeasibilityPills({ reasons }: { reasons: InfeasibilityReason[] }): ReactNode {
  const { t } = useTranslation('result')
  if (reasons.length === 0) return <Pill icon="checkmark" label={t('options.feasible')} />

  return (
    <View accessible className="max-w-full flex-row flex-wrap items-center gap-1.5">
      <Text variant="label" tone="warning">
        {t('options.infeasible')}
      </Text>
      {reasons.map((reason) => (
        <Pill key={reason} tone="warning" label={t(`options.reasons.${reason}`)} />
      ))}
    </View>
  )
}

function ShortfallLines({ option, snapshot, outcome: { result } }: OptionResultProps): ReactNode {
  const { t } = useTranslation('result')
  const formatAmount = useFormatAmount(snapshot.currency)
  const reasons = result.reasons[option.id] ?? []
  const shortfall = calculateShortfall(option, result.totals, snapshot.periodMonths)
  const descriptions = {
    money: t('options.shortfall.money', {
      amount: formatAmount(shortfall.money),
      count: snapshot.periodMonths,
    }),
    days: t('options.shortfall.days', { count: shortfall.days }),
    room: t('options.shortfall.room'),
  }

  return reasons.map((reason) => (
    <AmountText key={reason} variant="secondary">
      {descriptions[reason]}
    </AmountText>
  ))
}
