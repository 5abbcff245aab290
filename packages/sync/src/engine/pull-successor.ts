import type { Services } from '../services/services'
import type { StoredRound } from '../storage/stored-round'
import { isClosedToJoining } from './api-errors'
import type { RoundSession } from './round-session'

/** Stores why a replaced round no longer offers its successor. Until then, it is one request. */
export async function pullSuccessor(services: Services, session: RoundSession): Promise<void> {
  const { view, successorStatus: storedStatus } = session.getRound()
  if (!view.nextJoinCode || storedStatus) return

  const successorStatus = await fetchSuccessorStatus(services, view.nextJoinCode)
  if (successorStatus) await session.updateRound(() => ({ successorStatus }))
}

async function fetchSuccessorStatus(
  { api, store }: Services,
  joinCode: string,
): Promise<StoredRound['successorStatus']> {
  if (store.findRoundByCode(joinCode)) return 'joined'
  try {
    const { round } = await api.findRoundByCode(joinCode)
    // A tombstone and an unreadable entry have no join code, so only the ID identifies them.
    return store.hasEntry(round.id) ? 'joined' : undefined
  } catch (error) {
    if (isClosedToJoining(error)) return 'closed'
    throw error
  }
}
