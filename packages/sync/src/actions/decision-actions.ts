import type { KinpactClient } from '../contract/client'
import { ClientError } from '../contract/errors'
import { canDelete } from '../rounds/available-actions'
import type { Services } from '../services/services'
import { toDraft } from './draft-actions'

type DecisionActions = Pick<KinpactClient, 'listDecisions' | 'getRound' | 'deleteRound'>

export function createDecisionActions({ store, keyStore, roundCache }: Services): DecisionActions {
  /** Rounds stay readable on a locked phone, and their key does not count as lost. */
  async function detectLostKey(): Promise<void> {
    await keyStore.findKey().catch(() => null)
  }

  return {
    async listDecisions() {
      await detectLostKey()
      return {
        drafts: store.listDrafts().map(toDraft),
        rounds: store.listRounds().map(roundCache.getSummary),
        unreadableIds: store.listUnreadableIds(),
      }
    },
    async getRound(roundId) {
      await detectLostKey()
      const round = store.findRound(roundId)
      return round ? roundCache.getDetails(round) : null
    },
    async deleteRound(roundId) {
      await detectLostKey()
      await store.writeDecision(roundId, (round) => {
        if (round?.kind !== 'round') return round
        if (!canDelete(round, roundCache.getContext(round))) {
          throw new ClientError('action_unavailable', `Round ${roundId} is still in progress.`)
        }
        const { id, ownKey, ownPartialSum } = round
        return { kind: 'tombstone', id, ownKey, ownPartialSum }
      })
      // The round that this one replaced no longer links to it.
      roundCache.evictStaleRounds()
    },
  }
}
