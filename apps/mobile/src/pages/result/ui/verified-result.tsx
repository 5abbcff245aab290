import type { RoundDetails, RoundOutcome } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ProgressSteps, VerificationFailureNotice } from '@/entities/round'
import { RunAgainCard } from '@/features/replace-round'
import { DeferredContent, Notice, Screen } from '@/shared/ui'
import { findMainAction } from '../model/main-action'
import { findVerdict } from '../model/verdict'
import { InvalidGradesNotice, PoorMedianNotice } from './grade-notices'
import { GroupTotals } from './group-totals'
import { MainActionButton } from './main-action-button'
import { OptionList } from './option-list'
import { OwnPart } from './own-part'
import { VerdictCard } from './verdict-card'

interface VerifiedResultProps {
  round: RoundDetails
  outcome: RoundOutcome
}

/** `outcome` passed every check when it was stored, so a later failure does not hide it. */
export function VerifiedResult({ round, outcome }: VerifiedResultProps): ReactNode {
  const { t } = useTranslation('result')
  const { snapshot, agreementSummary } = round
  const { totals } = outcome.result
  const verdict = findVerdict(snapshot.options, outcome, agreementSummary?.chosenOptionId)
  const mainAction = findMainAction(round, verdict !== undefined)

  return (
    <Screen
      testID="screen-result"
      title={t('title')}
      subtitle={snapshot.title}
      footer={mainAction && <MainActionButton action={mainAction} round={round} />}
    >
      {round.successor ? (
        <Notice
          icon="refresh"
          title={t('replaced.title')}
          description={t('replaced.description')}
        />
      ) : (
        <ProgressSteps currentStep={agreementSummary ? 'sign' : 'result'} />
      )}
      {round.verificationFailure && (
        <VerificationFailureNotice failure={round.verificationFailure} />
      )}
      <VerdictCard verdict={verdict} snapshot={snapshot} totals={totals} />
      {verdict && <PoorMedianNotice median={verdict.median} />}
      {verdict && <InvalidGradesNotice outcome={outcome} />}
      <OwnPart round={round} options={verdict?.options ?? []} totals={totals} />
      <DeferredContent>
        <GroupTotals totals={totals} currency={snapshot.currency} />
        <OptionList round={round} outcome={outcome} />
        {round.canRunAgain && mainAction !== 'run_again' && (
          <RunAgainCard
            roundId={round.id}
            title={t('rerun.title')}
            description={t('rerun.description')}
          />
        )}
      </DeferredContent>
    </Screen>
  )
}
