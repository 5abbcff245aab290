import { MAX_OPTION_COUNT, type CareOption } from '@kinpact/decision'
import { generateId } from '@kinpact/protocol'
import { Mutex } from 'async-mutex'
import type { DraftActions } from '../contract/client'
import type { Draft, DraftFields, OptionInput } from '../contract/draft'
import { ClientError } from '../contract/errors'
import type { Services } from '../services/services'
import {
  deleteDraft,
  insertDraft,
  requireDraft,
  requireRound,
  updateDraft,
} from '../storage/decision-access'
import type { StoredDraft } from '../storage/stored-decision'

type DraftOrigin = Pick<StoredDraft, 'decisionId' | 'previousRoundId'>

export function createDraftActions(services: Services): DraftActions {
  const { store, serverClock, generateRandomBytes } = services
  const rerunMutex = new Mutex()

  async function addDraft(fields: DraftFields, origin?: DraftOrigin): Promise<Draft> {
    const { title, periodMonths, currency, options } = fields
    const draft: StoredDraft = {
      kind: 'draft',
      id: generateId(generateRandomBytes),
      createdAt: serverClock.getTimestamp(),
      title,
      periodMonths,
      currency,
      options,
      decisionId: generateId(generateRandomBytes),
      reservedRoundId: generateId(generateRandomBytes),
      ...origin,
    }
    await insertDraft(store, draft)
    return toDraft(draft)
  }

  function upsertOption(options: CareOption[], input: OptionInput): CareOption[] {
    if (options.some(({ id }) => id === input.id)) {
      return options.map((option) => (option.id === input.id ? { ...option, ...input } : option))
    }
    if (options.length >= MAX_OPTION_COUNT) {
      throw new ClientError('invalid_input', `A draft holds at most ${MAX_OPTION_COUNT} options.`)
    }
    return [...options, { ...input, id: generateId(generateRandomBytes), position: options.length }]
  }

  function updateOptions(
    draftId: string,
    update: (options: CareOption[]) => CareOption[],
  ): Promise<void> {
    return updateDraft(store, draftId, ({ options }) => ({
      options: update(options).map((option, position) => ({ ...option, position })),
    }))
  }

  async function createRerunDraft(roundId: string): Promise<Draft> {
    const existingDraft = store.listDrafts().find((draft) => draft.previousRoundId === roundId)
    if (existingDraft) return toDraft(existingDraft)

    const { snapshot, decisionId } = requireRound(store, roundId).document
    return addDraft(snapshot, { decisionId, previousRoundId: roundId })
  }

  return {
    async getDraft(draftId) {
      const draft = store.findDraft(draftId)
      return draft ? toDraft(draft) : null
    },
    createDraft: (fields) => addDraft({ ...fields, options: [] }),
    updateDraft: (draftId, changes) => updateDraft(store, draftId, () => changes),
    saveOption: (draftId, input) =>
      updateOptions(draftId, (options) => upsertOption(options, input)),
    deleteOption: (draftId, optionId) =>
      updateOptions(draftId, (options) => options.filter(({ id }) => id !== optionId)),
    duplicateDraft: (draftId) => addDraft(requireDraft(store, draftId)),
    deleteDraft: (draftId) => deleteDraft(store, draftId),
    createRerunDraft: (roundId) => rerunMutex.runExclusive(() => createRerunDraft(roundId)),
  }
}

export function toDraft(draft: StoredDraft): Draft {
  const { id, createdAt, title, periodMonths, currency, options, previousRoundId } = draft
  return { id, createdAt, title, periodMonths, currency, options, previousRoundId }
}
