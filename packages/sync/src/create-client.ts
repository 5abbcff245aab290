import type { ClientEvent, KinpactClient, SyncStatus } from './contract/client'
import { ClientError } from './contract/errors'
import type { ClientDependencies } from './contract/platform'
import { createDraftActions, toDraft } from './drafts/draft-actions'
import { createLoadGate } from './load-gate'
import { createServices } from './services'

/** Performs no I/O and no curve operation until a method is called. */
export function createClient(dependencies: ClientDependencies): KinpactClient {
  const listeners = new Set<(event: ClientEvent) => void>()
  const services = createServices(dependencies, (event) => {
    for (const listener of listeners) listener(event)
  })
  const { store, serverClock } = services
  const deferUntilLoaded = createLoadGate(() => Promise.all([store.load(), serverClock.load()]))
  const syncStatus: SyncStatus = { isOffline: false }

  return {
    ...deferUntilLoaded({
      ...createDraftActions(services),
      listDecisions: async () => ({
        drafts: store
          .listDrafts()
          .map(toDraft)
          .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
        rounds: [],
        unreadableIds: store.listUnreadableIds(),
      }),
    }),
    getRound: async () => null,
    deleteRound: rejectAction,
    openRound: rejectAction,
    findInvitation: rejectAction,
    joinRound: rejectAction,
    joinSuccessor: rejectAction,
    getAnswerDraft: rejectAction,
    saveAnswerDraft: rejectAction,
    getOwnAnswers: rejectAction,
    commitAnswers: rejectAction,
    recommitAnswers: rejectAction,
    consentToReveal: rejectAction,
    startSigning: rejectAction,
    signRecord: rejectAction,
    acceptRoom: rejectAction,
    addCorrection: rejectAction,
    dismissDiscardedEntries: rejectAction,
    exportRecord: rejectAction,
    syncRound: rejectAction,
    auditRecord: rejectAction,
    syncAllRounds: async () => {},
    startAutomaticSync: () => () => {},
    watchRound: () => () => {},
    getSyncStatus: () => syncStatus,
    getServerTime: serverClock.getTime,
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

async function rejectAction(): Promise<never> {
  throw new ClientError('action_unavailable', 'This client stores only drafts.')
}
