import { MAX_MEMBER_COUNT } from '@kinpact/api'
import { pullRound } from './pull-round'
import { pushCommit } from './push-commit'
import { pushEntries } from './push-entries'
import { pushReveal } from './push-reveal'
import type { RoundSession } from './round-session'
import { VerificationError } from './verification-error'

/** Enough for a write that loses its race against every other member twice. */
const MAX_PUSH_COUNT = 2 * MAX_MEMBER_COUNT

/** Alternates pulls and pushes until the outbox is empty or a push has no effect. */
export async function runSyncLoop(session: RoundSession, isAudit: boolean): Promise<void> {
  try {
    await pullRound(session, isAudit)
    for (let pushCount = 0; pushCount < MAX_PUSH_COUNT; pushCount++) {
      const needsPull = await pushOutbox(session)
      if (!needsPull) return

      const roundBeforePull = session.getRound()
      await pullRound(session)
      if (session.getRound() === roundBeforePull) return
    }
  } catch (error) {
    if (!(error instanceof VerificationError)) throw error
    await session.updateRound(() => ({ verificationFailure: error.failure }))
  }
}

async function pushOutbox(session: RoundSession): Promise<boolean> {
  return (await pushCommit(session)) || (await pushReveal(session)) || pushEntries(session)
}
