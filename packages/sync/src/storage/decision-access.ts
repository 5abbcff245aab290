import { ClientError } from '../contract/errors'
import type { DecisionStore } from './decision-store'
import type { StoredDraft } from './stored-decision'
import type { StoredRound } from './stored-round'

export function requireDraft(store: DecisionStore, draftId: string): StoredDraft {
  const draft = store.findDraft(draftId)
  if (!draft) throw new ClientError('action_unavailable', `Draft ${draftId} is not stored.`)
  return draft
}

export function requireRound(store: DecisionStore, roundId: string): StoredRound {
  const round = store.findRound(roundId)
  if (!round) throw new ClientError('action_unavailable', `Round ${roundId} is not stored.`)
  return round
}

/** `getChanges` receives the draft as it is once every earlier write has finished. */
export function updateDraft(
  store: DecisionStore,
  draftId: string,
  getChanges: (draft: StoredDraft) => Partial<StoredDraft>,
): Promise<void> {
  return store.writeDecision(draftId, () => {
    const draft = requireDraft(store, draftId)
    return { ...draft, ...getChanges(draft) }
  })
}

/** `getChanges` receives the round as it is once every earlier write has finished. */
export function updateRound(
  store: DecisionStore,
  roundId: string,
  getChanges: (round: StoredRound) => Partial<StoredRound>,
): Promise<void> {
  return store.writeDecision(roundId, () => {
    const round = requireRound(store, roundId)
    return { ...round, ...getChanges(round) }
  })
}
