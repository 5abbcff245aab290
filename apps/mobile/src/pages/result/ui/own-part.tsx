import type { CareOption, Totals } from '@kinpact/decision'
import type { RoundDetails } from '@kinpact/sync'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { KeyLostNotice, useOwnAnswers } from '@/entities/round'
import { useScreenProtection } from '@/shared/services'
import {
  ActionError,
  Button,
  Card,
  Divider,
  Heading,
  Notice,
  Pill,
  SplitRow,
  Text,
} from '@/shared/ui'
import { ContributionRows } from './contribution-rows'

interface OwnPartProps {
  round: RoundDetails
  /** The winner, the tied options, or none. */
  options: CareOption[]
  totals: Totals
}

/** Shows the member's part, or why they have none. */
export function OwnPart(props: OwnPartProps): ReactNode {
  const { t } = useTranslation('result')
  if (props.round.isKeyLost) return <KeyLostNotice />
  if (props.options.length === 0) return null
  if (props.round.answerStatus === 'committed') return <OwnPartCard {...props} />

  return (
    <Notice
      title={t('ownPart.notAnsweredTitle')}
      description={t('ownPart.notAnsweredDescription')}
    />
  )
}

function OwnPartCard({ round, options, totals }: OwnPartProps): ReactNode {
  const { t } = useTranslation(['result', 'round', 'common'])
  const { data: answers, error, isPending, refetch } = useOwnAnswers(round.id)
  useScreenProtection()

  return (
    <Card testID="own-part">
      <SplitRow>
        <Heading>{t('ownPart.title')}</Heading>
        <Pill icon="lock-closed" label={t('round:onlyYouSeeThis')} />
      </SplitRow>
      {isPending && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          colorClassName="accent-primary"
          className="h-40"
        />
      )}
      {error && (
        <>
          <ActionError error={error} />
          <Button variant="secondary" label={t('common:retry')} onPress={() => void refetch()} />
        </>
      )}
      {answers === null && <Text variant="secondary">{t('ownPart.unreadable')}</Text>}
      {answers &&
        options.map((option) => (
          <Fragment key={option.id}>
            {options.length > 1 && (
              <>
                <Divider />
                <Heading tone="accent">{t('ownPart.tiedOption', { name: option.name })}</Heading>
              </>
            )}
            <ContributionRows
              round={round}
              option={option}
              capacity={answers.capacity}
              totals={totals}
            />
          </Fragment>
        ))}
    </Card>
  )
}
