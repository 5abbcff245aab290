import { ClientError } from '../contract/errors'
import { parseInput } from '../parse-input'
import type { DecisionStore } from './decision-store'
import { storedDraftSchema, type StoredDraft } from './stored-decision'
import { storedRoundSchema, type StoredRound } from './stored-round'

// Each write is parsed first. That refuses what the next start could not read, and gives equal
// values the same property order, so that the store recognizes a write that changes nothing.

const roundChangesSchema = storedRoundSchema.partial()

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

export function insertDraft(store: DecisionStore, draft: StoredDraft): Promise<void> {
  return store.writeDecision(draft.id, () => parseInput(storedDraftSchema, draft, 'draft'))
}

/** Keeps a round that is already stored, and takes over the partial sum of a tombstone. */
export function insertRound(store: DecisionStore, round: StoredRound): Promise<void> {
  return store.writeDecision(round.id, (current) => {
    if (current && current.kind !== 'tombstone') return current
    return parseInput(
      storedRoundSchema,
      { ...round, ownPartialSum: current?.ownPartialSum },
      'round',
    )
  })
}

/** `getChanges` receives the draft as it is once every earlier write has finished. */
export function updateDraft(
  store: DecisionStore,
  draftId: string,
  getChanges: (draft: StoredDraft) => Partial<StoredDraft>,
): Promise<void> {
  return store.writeDecision(draftId, () => {
    const draft = requireDraft(store, draftId)
    return parseInput(storedDraftSchema, { ...draft, ...getChanges(draft) }, 'draft')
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
    return { ...round, ...parseInput(roundChangesSchema, getChanges(round), 'round') }
  })
}

export function deleteDraft(store: DecisionStore, draftId: string): Promise<void> {
  return store.writeDecision(draftId, (current) =>
    current?.kind === 'draft' ? undefined : current,
  )
}
