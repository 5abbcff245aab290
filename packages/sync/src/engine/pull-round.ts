import { pullCommitments } from './pull-commitments'
import { pullRecord } from './pull-record'
import { pullReveals } from './pull-reveals'
import { pullView } from './pull-view'
import type { RoundSession } from './round-session'

/** Fetches the view, then verifies and stores the documents that it announces. */
export async function pullRound(session: RoundSession, isAudit = false): Promise<void> {
  await pullView(session)
  await pullCommitments(session)
  await pullReveals(session)
  if (session.getRound().verificationFailure) {
    await session.updateRound(() => ({ verificationFailure: undefined }))
  }
  await pullRecord(session, isAudit)
}
