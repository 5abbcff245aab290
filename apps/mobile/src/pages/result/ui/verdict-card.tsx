import type { Snapshot } from '@kinpact/api'
import type { Totals } from '@kinpact/decision'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { i18n } from '@/shared/i18n'
import { Card, Heading, Text } from '@/shared/ui'
import type { Verdict, WinReason } from '../model/verdict'
import { CostNotes } from './cost-notes'
import { formatGrade, formatMedian } from './grade-labels'

interface VerdictCardProps<Value> {
  verdict: Value
  snapshot: Snapshot
  totals: Totals
}

export function VerdictCard({
  verdict,
  ...costProps
}: VerdictCardProps<Verdict | undefined>): ReactNode {
  if (!verdict) return <NothingFitsCard />
  if (verdict.kind === 'tie') return <TieCard verdict={verdict} {...costProps} />
  return <WinnerCard verdict={verdict} {...costProps} />
}

function WinnerCard({
  verdict: { options, median, reason },
  ...costProps
}: VerdictCardProps<Extract<Verdict, { kind: 'winner' }>>): ReactNode {
  const { t } = useTranslation('result')
  const [winner] = options
  return (
    <Card variant="accent" className="gap-1.5" testID="result-verdict">
      <Text variant="secondary" tone="accent">
        {t(`winner.label.${reason.kind}`)}
      </Text>
      <Heading variant="headline" tone="accent">
        {winner.name}
      </Heading>
      {median && (
        <Text weight="semibold" tone="accent">
          {formatMedian(median)}
        </Text>
      )}
      <Text variant="secondary" tone="accent">
        {formatWinReason(reason)}
      </Text>
      <CostNotes option={winner} {...costProps} />
    </Card>
  )
}

function TieCard({
  verdict: { options, median },
  ...costProps
}: VerdictCardProps<Verdict>): ReactNode {
  const { t } = useTranslation('result')
  return (
    <Card variant="accent" testID="result-verdict">
      <View className="gap-1.5">
        <Heading variant="headline" tone="accent">
          {median ? t('tie.label') : t('tie.ungradedLabel')}
        </Heading>
        {median && (
          <>
            <Text weight="semibold" tone="accent">
              {formatMedian(median)}
            </Text>
            <Text variant="secondary" tone="accent">
              {t('tie.reason')}
            </Text>
          </>
        )}
        <Text variant="secondary" tone="accent">
          {t('tie.advice')}
        </Text>
      </View>
      {options.map((option) => (
        <View key={option.id} className="gap-1 border-t border-accent-foreground/20 pt-3">
          <Heading tone="accent">{option.name}</Heading>
          <CostNotes option={option} {...costProps} />
        </View>
      ))}
    </Card>
  )
}

function NothingFitsCard(): ReactNode {
  const { t } = useTranslation('result')
  return (
    <Card variant="warning" className="gap-1.5" testID="result-verdict">
      <Heading variant="headline" tone="warning">
        {t('nothingFits.title')}
      </Heading>
      <Text tone="warning">{t('nothingFits.description')}</Text>
    </Card>
  )
}

function formatWinReason(reason: WinReason): string {
  if (!('runnerUp' in reason)) return i18n.t(`result:winner.reason.${reason.kind}`)
  return i18n.t(`result:winner.reason.${reason.kind}`, {
    name: reason.runnerUp.name,
    winnerGrade: formatGrade(reason.winnerGrade),
    runnerUpGrade: formatGrade(reason.runnerUpGrade),
  })
}
