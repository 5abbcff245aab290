import type { ApiDependencies } from './dependencies'
import type {
  Commitment,
  GradesDocument,
  PartialSum,
  PartialSumList,
  RecordEntry,
  RoundDocument,
  RoundInvitation,
  RoundView,
  WriteReceipt,
} from './documents'
import { openLiveSocket } from './live-socket'
import {
  commitmentListSchema,
  partialSumListSchema,
  recordEntryListSchema,
  roundInvitationSchema,
  roundViewSchema,
  writeReceiptSchema,
} from './response-schemas'
import { createServerClock, type ServerClock } from './server-clock'
import { createTransport } from './transport'

/** Requests reject with `ApiError`. The documents that they return are well-shaped but unverified. */
export interface ApiClient {
  serverClock: ServerClock
  createRound(body: { round: RoundDocument; displayName: string }): Promise<RoundView>
  findRoundByCode(joinCode: string): Promise<RoundInvitation>
  joinRound(roundId: string, body: { joinCode: string; displayName: string }): Promise<RoundView>
  getRound(roundId: string): Promise<RoundView>
  publishCommitment(commitment: Commitment): Promise<WriteReceipt>
  listCommitments(roundId: string): Promise<Commitment[]>
  publishGrades(grades: GradesDocument): Promise<WriteReceipt>
  publishPartialSum(partialSum: PartialSum): Promise<WriteReceipt>
  /** Skips the first `offset` partial sums, in publication order. */
  listPartialSums(roundId: string, offset: number): Promise<PartialSumList>
  appendRecordEntry(entry: RecordEntry): Promise<WriteReceipt>
  listRecordEntries(roundId: string, afterSeq: number): Promise<RecordEntry[]>
  /**
   * Calls `onChange` when the round should be refetched: after each event, and after each
   * connection or refusal, since events are not replayed. Returns the function that closes the socket.
   */
  openLiveSocket(roundId: string, onChange: () => void): () => void
}

export function createApiClient(dependencies: ApiDependencies): ApiClient {
  const { apiUrl, clock, createWebSocket, signRequest } = dependencies
  const serverClock = createServerClock(clock)
  const sendRequest = createTransport(dependencies, serverClock)

  async function createLiveSocketUrl(roundId: string): Promise<string> {
    const path = `/rounds/${roundId}/live`
    const timestamp = new Date(serverClock.now()).toISOString()
    const { publicKey, signature } = await signRequest({ method: 'GET', path, timestamp, body: '' })
    const query = new URLSearchParams({ publicKey, timestamp, signature })
    return `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}${path}?${query}`
  }

  return {
    serverClock,
    createRound: (body) => sendRequest(roundViewSchema, (http) => http.POST('/rounds', { body })),
    findRoundByCode: (code) =>
      sendRequest(roundInvitationSchema, (http) =>
        http.GET('/rounds/by-code/{code}', { params: { path: { code } } }),
      ),
    joinRound: (id, body) =>
      sendRequest(roundViewSchema, (http) =>
        http.POST('/rounds/{id}/members', { params: { path: { id } }, body }),
      ),
    getRound: (id) =>
      sendRequest(roundViewSchema, (http) =>
        http.GET('/rounds/{id}', { params: { path: { id } } }),
      ),
    publishCommitment: (body) =>
      sendRequest(writeReceiptSchema, (http) =>
        http.POST('/rounds/{id}/commitments', { params: { path: { id: body.roundId } }, body }),
      ),
    listCommitments: (id) =>
      sendRequest(commitmentListSchema, (http) =>
        http.GET('/rounds/{id}/commitments', { params: { path: { id } } }),
      ).then(({ commitments }) => commitments),
    publishGrades: (body) =>
      sendRequest(writeReceiptSchema, (http) =>
        http.POST('/rounds/{id}/grades', { params: { path: { id: body.roundId } }, body }),
      ),
    publishPartialSum: (body) =>
      sendRequest(writeReceiptSchema, (http) =>
        http.POST('/rounds/{id}/partials', { params: { path: { id: body.roundId } }, body }),
      ),
    listPartialSums: (id, offset) =>
      sendRequest(partialSumListSchema, (http) =>
        http.GET('/rounds/{id}/partials', { params: { path: { id }, query: { offset } } }),
      ),
    appendRecordEntry: (body) =>
      sendRequest(writeReceiptSchema, (http) =>
        http.POST('/rounds/{id}/records', { params: { path: { id: body.roundId } }, body }),
      ),
    listRecordEntries: (id, after) =>
      sendRequest(recordEntryListSchema, (http) =>
        http.GET('/rounds/{id}/records', { params: { path: { id }, query: { after } } }),
      ).then(({ entries }) => entries),
    openLiveSocket: (id, onChange) =>
      openLiveSocket({ createSignedUrl: () => createLiveSocketUrl(id), createWebSocket, onChange }),
  }
}
