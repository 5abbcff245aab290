import type { CorrectionBody, RecordEntryBody } from '@kinpact/api'
import { listSelectableOptionIds } from '@kinpact/decision'
import { isSameJson } from '@kinpact/protocol'
import type { RecordActions } from '../contract/client'
import { ClientError } from '../contract/errors'
import type { SyncRunner } from '../engine/sync-runner'
import { listEntries } from '../rounds/record-state'
import {
  canAcceptRoom,
  canAddCorrection,
  getSigningStatus,
  listAgreementMembers,
} from '../rounds/signing-rule'
import type { Services } from '../services/services'
import { requireRound, updateRound } from '../storage/decision-access'
import type { StoredRound } from '../storage/stored-round'
import { validateOptionalText, validateText } from './input-validation'
import { createWriteQueue, type WriteInputs } from './write-queue'

type RoundChanges = Partial<StoredRound>
type AgreementInput = Parameters<RecordActions['startSigning']>[1]
type CorrectionInput = Parameters<RecordActions['addCorrection']>[1]

export function createRecordActions(services: Services, runner: SyncRunner): RecordActions {
  const { store } = services
  const queueWrite = createWriteQueue(services, runner)

  return {
    startSigning: (roundId, input) =>
      queueWrite(roundId, (inputs) => queueAgreement(inputs, input)),
    signRecord: (roundId, readSeq) =>
      queueWrite(roundId, (inputs) => queueSignature(inputs, readSeq)),
    acceptRoom: (roundId, readSeq) =>
      queueWrite(roundId, (inputs) => queueRoomAcceptance(inputs, readSeq)),
    addCorrection: (roundId, input) =>
      queueWrite(roundId, (inputs) => queueCorrection(inputs, input)),
    dismissDiscardedEntries: (roundId) =>
      updateRound(store, roundId, ({ record }) => ({
        record: { ...record, discardedEntries: [] },
      })),
    async exportRecord(roundId) {
      const round = requireRound(store, roundId)
      return { version: 1, round: round.document, entries: listEntries(round) }
    },
  }
}

function queueAgreement({ round, context }: WriteInputs, input: AgreementInput): RoundChanges {
  if (hasOwnEntry(round, 'agreement')) return {}
  const { outcome } = round
  assertAvailable(outcome && getSigningStatus(round, context) === 'can_start', 'startSigning')

  const { chosenOptionId, reviewDate } = input
  if (!listSelectableOptionIds(outcome.result).includes(chosenOptionId)) {
    throw new ClientError('invalid_input', `chosenOptionId ${chosenOptionId} did not win or tie.`)
  }
  const note = validateOptionalText(input.note, 'note')
  const body: RecordEntryBody = {
    kind: 'agreement',
    members: listAgreementMembers(round),
    result: outcome.result,
    chosenOptionId,
    ...(note && { note }),
    ...(reviewDate && { reviewDate }),
  }
  return queueEntry(round, body, 0)
}

function queueSignature({ round, context }: WriteInputs, readSeq: number): RoundChanges {
  if (hasOwnEntry(round, 'signature')) return {}
  assertAvailable(getSigningStatus(round, context) === 'can_sign', 'signRecord')
  assertHeldSeq(round, readSeq, 'readSeq')
  return queueEntry(round, { kind: 'signature' }, readSeq)
}

function queueRoomAcceptance(inputs: WriteInputs, readSeq: number): RoundChanges {
  const { round, context, deviceKey } = inputs
  if (hasOwnEntry(round, 'room_acceptance')) return {}
  const hasOfferedRoom = deviceKey.decryptSecrets(round).answers?.capacity.room
  assertAvailable(hasOfferedRoom && canAcceptRoom(round, context), 'acceptRoom')
  assertHeldSeq(round, readSeq, 'readSeq')
  return queueEntry(round, { kind: 'room_acceptance' }, readSeq)
}

function queueCorrection({ round, context }: WriteInputs, input: CorrectionInput): RoundChanges {
  const { correctsSeq, readSeq } = input
  assertAvailable(canAddCorrection(round, context), 'addCorrection')
  assertHeldSeq(round, readSeq, 'readSeq')
  assertHeldSeq(round, correctsSeq, 'correctsSeq')

  const text = validateText(input.text, 'note')
  const body: CorrectionBody = { kind: 'correction', correctsSeq, text }
  const isRepeated = listOwnBodies(round, readSeq).some((ownBody) => isSameJson(ownBody, body))
  return isRepeated ? {} : queueEntry(round, body, readSeq)
}

function queueEntry({ outbox }: StoredRound, body: RecordEntryBody, readSeq: number): RoundChanges {
  return { outbox: { ...outbox, entries: [...outbox.entries, { body, readSeq }] } }
}

function hasOwnEntry(round: StoredRound, kind: RecordEntryBody['kind']): boolean {
  return listOwnBodies(round, 0).some((body) => body.kind === kind)
}

/** Returns this member's entries after `afterSeq`, the queued ones included. */
function listOwnBodies(round: StoredRound, afterSeq: number): RecordEntryBody[] {
  const ownEntries = listEntries(round)
    .slice(afterSeq)
    .filter(({ signerKey }) => signerKey === round.ownKey)
  return [...ownEntries, ...round.outbox.entries].map(({ body }) => body)
}

function assertAvailable(isAvailable: unknown, actionName: string): asserts isAvailable {
  if (isAvailable) return
  throw new ClientError('action_unavailable', `The round's state does not allow ${actionName}.`)
}

function assertHeldSeq({ record }: StoredRound, seq: number, parameterName: string): void {
  if (record.entries[seq - 1]) return
  throw new ClientError('invalid_input', `${parameterName} ${seq} is not an entry of the record.`)
}
