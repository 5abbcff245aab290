import type { LiveEvent } from '../domain/documents.js'
import { getRoundStatus, isTransitionDue } from '../domain/round-state.js'
import { requireRound, type Round } from '../domain/round.js'
import type { PositionedDocument, RoundTransaction } from '../repository/round-repository.js'
import type { ServiceContext } from './service-context.js'

interface RoundChange {
  round: Round
  addition?: PositionedDocument
  event?: LiveEvent
}

export interface RoundLock {
  round: Round
  /** Read after the lock was granted, since the wait for it can span the deadline. */
  now: Date
  transaction: RoundTransaction
  /** Published once the transaction has committed. */
  events: LiveEvent[]
}

/**
 * Runs `work` in a transaction that holds the round's lock. A due transition is committed first,
 * in its own transaction, so that a refusal from `work` does not roll it back.
 */
export async function runWithRoundLock<Result>(
  context: ServiceContext,
  roundId: string,
  work: (lock: RoundLock) => Promise<Result>,
): Promise<Result> {
  const events: LiveEvent[] = []
  const outcome = await context.repository.runTransaction(async (transaction) => {
    const round = requireRound(await transaction.lockRound(roundId))
    const lock = { round, now: context.clock.now(), transaction, events }
    if (!isTransitionDue(round, lock.now)) return { result: await work(lock) }
    await saveRound(lock, { round })
    return undefined
  })

  for (const event of events) context.eventBus.publish({ roundId, event })
  return outcome ? outcome.result : runWithRoundLock(context, roundId, work)
}

/** Stores and announces the round's due transition, unless another caller already has. */
export function applyDueTransition(context: ServiceContext, roundId: string): Promise<void> {
  return runWithRoundLock(context, roundId, async () => {})
}

/** Stores the changed round with its resulting state, and queues the events that announce it. */
export async function saveRound(lock: RoundLock, change: RoundChange): Promise<void> {
  const { state } = getRoundStatus(change.round, lock.now)
  const round = { ...change.round, storedState: state }

  if (change.addition) await lock.transaction.updateRoundWithDocument(round, change.addition)
  else await lock.transaction.updateRound(round)

  if (change.event) lock.events.push(change.event)
  if (state !== lock.round.storedState || round.nextJoinCode !== lock.round.nextJoinCode) {
    lock.events.push({ type: 'state_changed', state })
  }
}
