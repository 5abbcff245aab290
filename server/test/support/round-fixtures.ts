import type { RoundDocument, RoundView } from '../../src/domain/documents.js'
import { expectCreated, sendSigned, type TestTarget } from './api-client.js'
import { buildRoundDocument } from './document-builders.js'
import { createSigner, type Signer } from './signer.js'
import { TestRound } from './test-round.js'

export function postRound(
  server: TestTarget,
  organizer: Signer,
  overrides?: Partial<RoundDocument>,
) {
  return postRoundDocument(
    server,
    organizer,
    buildRoundDocument(organizer, server.getTime(), overrides),
  )
}

export function postRoundDocument(server: TestTarget, sender: Signer, round: RoundDocument) {
  const body = { round, displayName: sender.displayName }
  return sendSigned<RoundView>(server, sender, { method: 'POST', path: '/rounds', body })
}

export async function createRound(
  server: TestTarget,
  organizer: Signer,
  overrides?: Partial<RoundDocument>,
) {
  const response = await postRound(server, organizer, overrides)
  expectCreated(response)
  return new TestRound(server, organizer, response.body.round, response.body.joinCode)
}

/** The members are named "Relative 0" (the organizer), "Relative 1" and so on. */
export async function createOpenRound(server: TestTarget, memberCount = 3) {
  const round = await createRound(server, createSigner('Relative 0'))
  for (let index = 1; index < memberCount; index++) {
    expectCreated(await round.postMember(createSigner(`Relative ${index}`)))
  }
  return round
}

/** Of three members, those at `committedIndexes` have committed. */
export async function createRevealingRound(server: TestTarget, committedIndexes = [0, 1]) {
  const round = await createOpenRound(server)
  await commitMembers(
    round,
    committedIndexes.map((index) => round.getMember(index)),
  )
  await round.reachDeadline()
  return round
}

export async function createDecidedRound(server: TestTarget, committedIndexes?: number[]) {
  const round = await createRevealingRound(server, committedIndexes)
  await revealAll(round)
  return round
}

/** A decided round whose record holds only the agreement. */
export async function createAgreedRound(server: TestTarget) {
  const round = await createDecidedRound(server)
  expectCreated(await round.postEntry(round.organizer, round.buildAgreement()))
  return round
}

export async function createSealedRound(server: TestTarget) {
  const round = await createDecidedRound(server)
  await sealRecord(round)
  return round
}

export async function commitMembers(round: TestRound, members = round.members) {
  for (const member of members) expectCreated(await round.postCommitment(member))
}

export async function revealAll(round: TestRound) {
  for (const member of round.listCommittedMembers()) {
    expectCreated(await round.postGrades(member))
    expectCreated(await round.postPartialSum(member, { hasGrades: true }))
  }
}

export async function sealRecord(round: TestRound) {
  expectCreated(await round.postEntry(round.organizer, round.buildAgreement()))
  for (const member of round.listCommittedMembers()) {
    expectCreated(await round.postEntry(member, { kind: 'signature' }))
  }
}
