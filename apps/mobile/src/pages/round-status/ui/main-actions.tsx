import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { RunAgainButton, SuccessorButton } from '@/features/replace-round'
import { Columns } from '@/shared/ui'
import { findMainAction, findReminderKind } from '../model/round-actions'
import { ConsentButton } from './consent-button'
import { RemindFamilyButton } from './remind-family-button'
import { RoundLink } from './round-link'

export function MainActions({ round }: { round: RoundDetails }): ReactNode {
  const reminderKind = findReminderKind(round)
  return (
    <>
      <MainActionButton round={round} />
      <Columns>
        <RoundLink roundId={round.id} name="viewOptions" variant="secondary" />
        {reminderKind && <RemindFamilyButton round={round} kind={reminderKind} />}
      </Columns>
    </>
  )
}

function MainActionButton({ round }: { round: RoundDetails }): ReactNode {
  switch (findMainAction(round)) {
    case 'answer':
      return <RoundLink roundId={round.id} name="answer" />
    case 'consent':
      return <ConsentButton round={round} />
    case 'successor':
      return <SuccessorButton round={round} />
    case 'run_again':
      return <RunAgainButton roundId={round.id} />
    case 'result':
      return <RoundLink roundId={round.id} name="seeResult" />
    case 'record':
      return <RoundLink roundId={round.id} name="seeRecord" />
    case undefined:
      return null
  }
}
