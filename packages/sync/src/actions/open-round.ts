import type { RoundDocument, RoundView } from '@kinpact/api'
import { createRoundDocument, generateId } from '@kinpact/protocol'
import { ClientError } from '../contract/errors'
import { catchNoAccess, isRefusal } from '../engine/api-errors'
import type { Services } from '../services/services'
import { deleteDraft, requireDraft, updateDraft } from '../storage/decision-access'
import type { DecisionStore } from '../storage/decision-store'
import type { StoredDraft } from '../storage/stored-decision'
import { validateDeadline, validateSnapshot, validateText } from './input-validation'
import { storeRound, verifyRound } from './store-round'

interface OpenRoundInput {
  draftId: string
  displayName: string
  deadline: string
}

export async function openRound(services: Services, input: OpenRoundInput): Promise<string> {
  const { store } = services
  const openedRound = store
    .listRounds()
    .find(({ openedDraftId }) => openedDraftId === input.draftId)
  if (openedRound && !store.findDraft(input.draftId)) return openedRound.id

  const draft = requireDraft(store, input.draftId)
  const displayName = validateText(input.displayName, 'displayName')
  const document = await signRound(services, draft, validateDeadline(input.deadline))
  const view = await postRound(services, document, displayName)

  const matchesRequest =
    view.round.signature === document.signature && view.members[0]?.displayName === displayName
  if (!matchesRequest) {
    await prepareReplacement(services, document, view)
    await markAsRerun(services, draft)
    return openRound(services, input)
  }

  await storeRound(services, { document, view, openedDraftId: draft.id })
  const wasEditedConcurrently = (store.findDraft(draft.id) ?? draft) !== draft
  await (wasEditedConcurrently ? markAsRerun(services, draft) : deleteDraft(store, draft.id))
  return document.id
}

/** Completes an `openRound` that was interrupted between storing the round and deleting its draft. */
export async function deleteOpenedDrafts(store: DecisionStore): Promise<void> {
  const rounds = store.listRounds()
  const openedDrafts = store
    .listDrafts()
    .filter(({ id, reservedRoundId }) =>
      rounds.some((round) => round.id === reservedRoundId && round.openedDraftId === id),
    )
  // A storage that takes no writes must still load.
  await Promise.allSettled(openedDrafts.map(({ id }) => deleteDraft(store, id)))
}

async function signRound(
  services: Services,
  draft: StoredDraft,
  deadline: string,
): Promise<RoundDocument> {
  const fields = {
    id: draft.reservedRoundId,
    decisionId: draft.decisionId,
    deadline,
    snapshot: validateSnapshot(draft),
    ...(draft.previousRoundId && (await fetchRerunFields(services, draft.previousRoundId))),
  }
  const { keyPair } = await services.keyStore.findOrCreateKey()
  return services.runBlockingTask(() => createRoundDocument(fields, keyPair))
}

/** Asks the server, since the old round may have been decided after this phone's last sync. */
async function fetchRerunFields(
  { api }: Services,
  previousRoundId: string,
): Promise<Pick<RoundDocument, 'previousRoundId' | 'previousMemberKeys'>> {
  const view = await catchNoAccess(api.getRound(previousRoundId))
  if (!view) {
    throw new ClientError('rerun_refused', `This key has no access to round ${previousRoundId}.`)
  }
  const committedKeys = view.members
    .filter(({ committedAt }) => committedAt)
    .map(({ publicKey }) => publicKey)
  const previousMemberKeys =
    view.state === 'decided' ? committedKeys.sort() : view.round.previousMemberKeys
  return { previousRoundId, ...(previousMemberKeys && { previousMemberKeys }) }
}

/** Resolves to the round that holds `round.id`, which an earlier attempt may have opened. */
async function postRound(
  { api }: Services,
  round: RoundDocument,
  displayName: string,
): Promise<RoundView> {
  try {
    return await api.createRound({ round, displayName })
  } catch (cause) {
    if (!isRefusal(cause)) throw cause
    // Every other field was validated before signing.
    if (cause.code === 'invalid_request') {
      throw new ClientError('deadline_out_of_range', cause.message, { cause })
    }
    const earlierView = await catchNoAccess(api.getRound(round.id))
    if (earlierView) return earlierView
    throw round.previousRoundId ? new ClientError('rerun_refused', cause.message, { cause }) : cause
  }
}

/**
 * An earlier attempt opened the round, its response was lost, and the member has changed something
 * since. That round is frozen, so the changes take effect by replacing it.
 */
async function prepareReplacement(
  services: Services,
  document: RoundDocument,
  earlierView: RoundView,
): Promise<void> {
  const earlierDocument = earlierView.round
  if (
    earlierDocument.id !== document.id ||
    earlierDocument.organizerKey !== document.organizerKey
  ) {
    throw new ClientError('invalid_round', `The view does not match round ${document.id}.`)
  }
  await verifyRound(services, earlierDocument)
  // Nobody has seen its join code, unless it is a rerun: then the old round's members were offered it.
  if (earlierDocument.previousRoundId) {
    await storeRound(services, { document: earlierDocument, view: earlierView })
  }
}

/** Makes `draft` a rerun of the round that now holds its reserved ID. */
function markAsRerun({ store, generateRandomBytes }: Services, draft: StoredDraft): Promise<void> {
  return updateDraft(store, draft.id, () => ({
    previousRoundId: draft.reservedRoundId,
    reservedRoundId: generateId(generateRandomBytes),
  }))
}
