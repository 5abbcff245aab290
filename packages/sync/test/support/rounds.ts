import { signDocument, type KeyPair, type SignedDocument } from '@kinpact/protocol'
import { SAMPLE_FAMILY, type SampleAnswers } from '@kinpact/simulation'
import { expect } from 'vitest'
import { advanceClockPast, createPhone, type Phone } from './phone'

export const [ANA, BEN, CARLA] = SAMPLE_FAMILY
export const EXPECTED_TOTALS = { money: 2800_00, days: 11, rooms: 1 }

/** The answers of Ana, Ben and Carla. Null or a missing item is a member who stays silent. */
type FamilyAnswers = (SampleAnswers | null)[]

/** Ana is the organizer. */
export async function createOpenRound() {
  const [ana, ben, carla] = [createPhone('Ana'), createPhone('Ben'), createPhone('Carla')]
  const round = await ana.openRound()
  await ben.joinRound(round.joinCode)
  await carla.joinRound(round.joinCode)
  return { ana, ben, carla, phones: [ana, ben, carla], round, roundId: round.id }
}

export async function createAnsweredRound(answers: FamilyAnswers = [ANA, BEN, CARLA]) {
  const family = await createOpenRound()
  for (const [index, phone] of family.phones.entries()) {
    const ownAnswers = answers[index]
    if (ownAnswers) await phone.commitAnswers(family.roundId, ownAnswers)
  }
  return family
}

/** The deadline has passed, and no phone has synced since. */
export async function createClosedRound(answers?: FamilyAnswers) {
  const family = await createAnsweredRound(answers)
  advanceClockPast(family.round.deadline)
  return family
}

export async function createDecidedRound(answers?: FamilyAnswers) {
  const family = await createClosedRound(answers)
  for (const phone of family.phones) await phone.revealAnswers(family.roundId)
  await syncPhones(family)
  return family
}

/** Every phone holds the agreement, and nobody has signed. */
export async function createAgreedRound(answers?: FamilyAnswers) {
  const family = await createDecidedRound(answers)
  await family.ana.startSigning(family.roundId)
  await syncPhones(family)
  return family
}

/** The record holds the agreement, then the signatures of Ana, Ben and Carla. */
export async function createSealedRound() {
  const family = await createAgreedRound()
  for (const phone of family.phones) await phone.signRecord(family.roundId)
  await syncPhones(family)
  return family
}

async function syncPhones({ phones, roundId }: { phones: Phone[]; roundId: string }) {
  for (const phone of phones) await phone.syncRound(roundId)
}

/** For tests in which a member signs a document that their client never would. */
export function readKeyPair(phone: Phone): KeyPair {
  return JSON.parse(phone.secureStorage.items.get('kinpact.device-key')!).data
}

export function getStorageKey(decisionId: string) {
  return `kinpact.decision.${decisionId}`
}

export function editStoredText(phone: Phone, decisionId: string, edit: (text: string) => string) {
  const key = getStorageKey(decisionId)
  phone.storage.items.set(key, edit(phone.storage.items.get(key)!))
}

export function expectNoReveal(phone: Phone) {
  expect(phone.listRoutes()).not.toContain('POST grades')
  expect(phone.listRoutes()).not.toContain('POST partials')
}

/** Changes `document` in place, with a valid signature of `author`. */
export function forgeDocument<Document extends SignedDocument>(
  document: Document,
  changes: Partial<Document>,
  author: Phone,
) {
  const { signature: _signature, ...fields } = { ...document, ...changes }
  Object.assign(document, signDocument(fields, readKeyPair(author)))
}
