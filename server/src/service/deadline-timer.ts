import type { Logger } from 'pino'
import { applyDueTransition } from './round-lock.js'
import type { ServiceContext } from './service-context.js'

const CHECK_INTERVAL_MS = 1000
const BATCH_SIZE = 100

interface DeadlineTimer {
  /** Runs a check as soon as any running one has finished. */
  checkNow(): void
  stop(): Promise<void>
}

/** Announces deadlines and reveal timeouts. No state depends on this timer. */
export function startDeadlineTimer(context: ServiceContext, logger: Logger): DeadlineTimer {
  let lastCheck = Promise.resolve()
  let timeout = setTimeout(checkNow, CHECK_INTERVAL_MS)
  let isStopped = false

  function checkNow(): void {
    if (!isStopped) lastCheck = lastCheck.then(runCheck)
  }

  async function runCheck(): Promise<void> {
    const roundCount = await applyDueTransitions(context).catch((error: unknown) => {
      logger.error({ error }, 'deadline check failed')
      return 0
    })
    clearTimeout(timeout)
    timeout = setTimeout(checkNow, roundCount === BATCH_SIZE ? 0 : CHECK_INTERVAL_MS)
  }

  async function stopTimer(): Promise<void> {
    isStopped = true
    await lastCheck
    clearTimeout(timeout)
  }

  return { checkNow, stop: stopTimer }
}

/** Handles one batch of due rounds, and returns their count. */
export async function applyDueTransitions(context: ServiceContext): Promise<number> {
  const roundIds = await context.repository.listDueRoundIds(context.clock.now(), BATCH_SIZE)
  for (const roundId of roundIds) await applyDueTransition(context, roundId)
  return roundIds.length
}
