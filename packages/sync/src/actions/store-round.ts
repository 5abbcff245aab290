import type { RoundDocument, RoundView } from '@kinpact/api'
import { hashCanonicalJson, isSameJson, verifyRoundDocument } from '@kinpact/protocol'
import { ClientError } from '../contract/errors'
import { listVerifiedMemberKeys } from '../rounds/round-state'
import type { Services } from '../services/services'
import { insertRound } from '../storage/decision-access'
import { toStoredView } from '../storage/stored-view'

/** Throws `invalid_round` unless `document` is safe to join. */
export async function verifyRound(services: Services, document: RoundDocument): Promise<void> {
  const isValid = await services.runBlockingTask(() => verifyRoundDocument(document))
  if (isValid && !hasInvalidPreviousMemberKeys(services, document)) return
  throw new ClientError('invalid_round', `The document of round ${document.id} does not verify.`)
}

/** `document` is verified, or was signed by this phone. */
export async function storeRound(
  { store, keyStore, serverClock }: Services,
  input: { document: RoundDocument; view: RoundView; openedDraftId?: string },
): Promise<void> {
  const { document, view, openedDraftId } = input
  const { keyPair } = await keyStore.findOrCreateKey()
  const memberKeys = view.members.map(({ publicKey }) => publicKey)
  const listsBothKeys = [keyPair.publicKey, document.organizerKey].every((key) =>
    memberKeys.includes(key),
  )
  if (!listsBothKeys || !isSameJson(view.round, document)) {
    throw new ClientError('invalid_round', `The view does not match round ${document.id}.`)
  }

  await insertRound(store, {
    kind: 'round',
    id: document.id,
    ownKey: keyPair.publicKey,
    joinedAt: serverClock.getTimestamp(),
    openedDraftId,
    document,
    roundHash: hashCanonicalJson(document),
    view: toStoredView(view),
    outbox: { entries: [] },
    hasLockedAnswers: false,
    consentedReasons: [],
    reveals: [],
    record: { entries: [], corruptSeqs: [], flags: [], discardedEntries: [] },
  })
  await serverClock.saveOffset()
}

/** A wrong `previousMemberKeys` would skip the consent that a changed group requires. */
function hasInvalidPreviousMemberKeys({ store }: Services, document: RoundDocument): boolean {
  const previousRound = store.listRounds().find(({ id }) => id === document.previousRoundId)
  if (!previousRound?.outcome) return false
  return !isSameJson(document.previousMemberKeys, listVerifiedMemberKeys(previousRound))
}
