import { ClientError } from '../contract/errors'
import type { KeyValueStorage } from '../contract/platform'
import { createKeyedMutex } from '../keyed-mutex'
import type { RunBlockingTask } from '../services/blocking-task-queue'
import { readDecisions } from './read-decisions'
import { runStorageOperation } from './storage-operation'
import {
  DECISION_KEY_PREFIX,
  decisionFormat,
  type StoredDecision,
  type StoredDraft,
} from './stored-decision'
import type { StoredRound } from './stored-round'

/** Maps the stored decision to its next value. Undefined stands for no entry. */
type Updater = (current: StoredDecision | undefined) => StoredDecision | undefined

/** A write-through cache of one storage entry per decision. Reads are valid after `loadDecisions`. */
export interface DecisionStore {
  loadDecisions(): Promise<void>
  /** Also true for a tombstone and for an unreadable entry. */
  hasEntry(id: string): boolean
  /** Throws `unreadable_decision` for an entry that could not be parsed. */
  findDecision(id: string): StoredDecision | undefined
  findDraft(id: string): StoredDraft | undefined
  findRound(id: string): StoredRound | undefined
  findRoundByCode(joinCode: string): StoredRound | undefined
  /** Newest first. */
  listDrafts(): StoredDraft[]
  /** Newest first. */
  listRounds(): StoredRound[]
  listUnreadableIds(): string[]
  /** Runs after every earlier write to `id`, and writes nothing if the value is unchanged. */
  writeDecision(id: string, update: Updater): Promise<void>
}

export function createDecisionStore(
  storage: KeyValueStorage,
  runBlockingTask: RunBlockingTask,
  onChange: (id: string) => void,
): DecisionStore {
  const decisionById = new Map<string, StoredDecision>()
  const unreadableIds = new Set<string>()
  const runExclusive = createKeyedMutex()

  async function loadDecisions(): Promise<void> {
    // The cache fills in one task, so that a sync trigger never sees only some of the decisions.
    for (const { id, decision } of await readDecisions(storage, runBlockingTask)) {
      if (decision) decisionById.set(id, decision)
      else unreadableIds.add(id)
    }
  }

  function findDecision(id: string): StoredDecision | undefined {
    if (unreadableIds.has(id)) {
      throw new ClientError('unreadable_decision', `The stored decision ${id} cannot be parsed.`)
    }
    return decisionById.get(id)
  }

  function findDraft(id: string): StoredDraft | undefined {
    const decision = findDecision(id)
    return decision?.kind === 'draft' ? decision : undefined
  }

  function findRound(id: string): StoredRound | undefined {
    const decision = findDecision(id)
    return decision?.kind === 'round' ? decision : undefined
  }

  /** Runs for each replaced round of a list, so it avoids the sort in `listRounds`. */
  function findRoundByCode(joinCode: string): StoredRound | undefined {
    for (const decision of decisionById.values()) {
      if (decision.kind === 'round' && decision.view.joinCode === joinCode) return decision
    }
    return undefined
  }

  function listRounds(): StoredRound[] {
    const rounds = [...decisionById.values()].filter((decision) => decision.kind === 'round')
    return rounds.sort((left, right) => compareTimestamps(right.joinedAt, left.joinedAt))
  }

  function listDrafts(): StoredDraft[] {
    const drafts = [...decisionById.values()].filter((decision) => decision.kind === 'draft')
    return drafts.sort((left, right) => compareTimestamps(right.createdAt, left.createdAt))
  }

  async function saveEntry(decision: StoredDecision): Promise<void> {
    const { id } = decision
    const text = decisionFormat.serialize(decision)
    const current = decisionById.get(id)
    if (current && decisionFormat.serialize(current) === text) return

    await runStorageOperation(() => storage.setItem(DECISION_KEY_PREFIX + id, text))
    decisionById.set(id, decision)
    onChange(id)
  }

  async function removeEntry(id: string): Promise<void> {
    await runStorageOperation(() => storage.removeItem(DECISION_KEY_PREFIX + id))
    decisionById.delete(id)
    onChange(id)
  }

  function writeDecision(id: string, update: Updater): Promise<void> {
    return runExclusive(id, async () => {
      const current = findDecision(id)
      const next = update(current)
      if (next !== current) await (next ? saveEntry(next) : removeEntry(id))
    })
  }

  return {
    loadDecisions,
    hasEntry: (id) => decisionById.has(id) || unreadableIds.has(id),
    findDecision,
    findDraft,
    findRound,
    findRoundByCode,
    listDrafts,
    listRounds,
    listUnreadableIds: () => [...unreadableIds],
    writeDecision,
  }
}

/** ISO 8601 timestamps in UTC sort as text. */
function compareTimestamps(left: string, right: string): number {
  return Number(left > right) - Number(left < right)
}
