import type { RoundDetails, RoundMember } from '@kinpact/sync'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ActionButton } from './action-button'
import { createSampleDraft, readPhoneRound } from './phone'
import { addRelative, getNextStep, inviteFromRelative, isSimulated, runStep } from './relatives'
import { advanceServerClock } from './server-controls'

/** Otherwise two relatives could both find that the signing has not started. */
const RELATIVE_STEP_SCOPE = { id: 'relative-step' }

export function RoundControls(): ReactNode {
  const { data: round } = useQuery({
    queryKey: ['phone-round'],
    queryFn: readPhoneRound,
    refetchInterval: 500,
  })

  return (
    <>
      <section>
        <h2>1. Open a round</h2>
        <p>Write a decision on the phone and tap Open round, or take a shortcut.</p>
        <ActionButton label="Use a sample draft" action={createSampleDraft} />
        <ActionButton label="Get invited by Ben" action={inviteFromRelative} />
      </section>
      <section>
        <h2>2. Add two relatives, and let them answer</h2>
        <p>Answer on the phone too. Each relative’s button takes their next step.</p>
        {round?.members.filter(isSimulated).map((member) => (
          <RelativeRow key={member.publicKey} round={round} member={member} />
        ))}
        <ActionButton
          label="Add a relative"
          action={round?.state === 'open' ? () => addRelative(round) : undefined}
        />
      </section>
      <section>
        <h2>3. Move the clock</h2>
        <p>Then let the relatives reveal. The organizer starts the signing, and everyone signs.</p>
        <ActionButton
          label="Pass the deadline"
          action={round?.state === 'open' ? () => advanceServerClock(round.deadline) : undefined}
        />
        <ActionButton
          label="Pass the reveal window"
          action={
            round?.state === 'revealing'
              ? () => advanceServerClock(round.revealWindowEnd)
              : undefined
          }
        />
      </section>
    </>
  )
}

function RelativeRow({ round, member }: { round: RoundDetails; member: RoundMember }): ReactNode {
  const step = getNextStep(round, member)
  return (
    <div className="relative-row">
      <strong>{member.displayName}</strong>
      <span>{describeProgress(member)}</span>
      {step && (
        <ActionButton
          label={`${step} as ${member.displayName}`}
          action={() => runStep(round, member, step)}
          scope={RELATIVE_STEP_SCOPE}
        />
      )}
    </div>
  )
}

function describeProgress(member: RoundMember): string {
  if (member.hasSigned) return 'signed'
  if (member.hasRevealed) return 'revealed'
  return member.hasCommitted ? 'answered' : 'joined'
}
