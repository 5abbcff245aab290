import type { RoundDetails, RoundOutcome } from '@kinpact/sync'
import { router } from 'expo-router'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Card, Divider, Heading, Text } from '@/shared/ui'
import { sortOptionsByRank } from '../model/verdict'
import { OptionResult } from './option-result'

interface OptionListProps {
  round: RoundDetails
  outcome: RoundOutcome
}

export function OptionList({ round: { id, snapshot }, outcome }: OptionListProps): ReactNode {
  const { t } = useTranslation('result')
  const hasMedians = Object.keys(outcome.result.medians).length > 0

  return (
    <>
      <Heading className="mt-1">{t('options.title')}</Heading>
      <Card>
        {sortOptionsByRank(snapshot.options, outcome).map((option, index) => (
          <Fragment key={option.id}>
            {index > 0 && <Divider />}
            <OptionResult option={option} snapshot={snapshot} outcome={outcome} />
          </Fragment>
        ))}
      </Card>
      {hasMedians && <Text variant="secondary">{t('options.medianHint')}</Text>}
      <Button
        variant="link"
        icon="bar-chart-outline"
        label={t('options.compareCosts')}
        onPress={() => router.navigate(`/round/${id}/costs`)}
      />
    </>
  )
}
