import assert from 'node:assert/strict'
import { ClientError, type RoundDetails } from '@kinpact/sync'
import { completeAction, setFaultProbability, type Environment } from './environment'
import { ignoreClientError, performNextAction, performOptionalAction } from './member-behavior'
import type { Phone } from './phone'

const DEADLINE_OFFSET_MS = 2 * 60 * 60 * 1000
const FAULT_PROBABILITIES = [0.05, 0.1, 0.25]
const MAX_OPEN_ATTEMPT_COUNT = 200

/** Runs a round and its reruns under faults, then finishes them without. Resolves to their IDs. */
export async function runScenario(environment: Environment): Promise<string[]> {
  const { phones, random } = environment
  const organizer = random.pickItem(phones)
  const draftId = await organizer.getMember().createDraft()

  const roundIds: string[] = []
  let round = await openRound(environment, organizer, draftId)
  while (round) {
    roundIds.push(round.id)
    round = await simulateRound(environment, round)
  }
  await finishRounds(environment, roundIds)
  return roundIds
}

/** Retries as a person would, at times after an edit. Resolves to undefined for a refused rerun. */
async function openRound(
  environment: Environment,
  phone: Phone,
  draftId: string,
): Promise<RoundDetails | undefined> {
  const { server, random } = environment
  const deadline = new Date(server.clock.now().getTime() + DEADLINE_OFFSET_MS).toISOString()
  setFaultProbability(environment, random.pickItem(FAULT_PROBABILITIES))
  if (random.generateBoolean(0.2)) phone.scheduleKill(random.generateInteger(1, 2))

  for (let attemptCount = 0; attemptCount < MAX_OPEN_ATTEMPT_COUNT; attemptCount++) {
    const { client, displayName } = phone.getMember()
    try {
      const opening = client.openRound({ draftId, displayName, deadline })
      return await phone.getMember().getRound(await completeAction(environment, opening))
    } catch (error) {
      if (error instanceof ClientError && error.code === 'rerun_refused') return undefined
      ignoreClientError(error)
    }
    if (random.generateBoolean(0.3)) {
      await client.updateDraft(draftId, { title: `Edit ${attemptCount}` }).catch(ignoreClientError)
    }
  }
  assert.fail(`Draft ${draftId} did not open in ${MAX_OPEN_ATTEMPT_COUNT} attempts.`)
}

/** Resolves to the round that replaced `round`, if any. */
async function simulateRound(
  environment: Environment,
  round: RoundDetails,
): Promise<RoundDetails | undefined> {
  const { server, random } = environment
  await simulatePasses(environment, round, random.generateInteger(3, 6))
  const earlySuccessor = random.generateBoolean(0.05) && (await rerunRound(environment, round.id))
  if (earlySuccessor) return earlySuccessor

  server.clock.set(new Date(round.deadline))
  await simulatePasses(environment, round, random.pickItem([1, 4, 8, 12]))
  if (random.generateBoolean(0.4)) {
    server.clock.set(new Date(round.revealWindowEnd))
    await simulatePasses(environment, round, random.generateInteger(1, 5))
  }
  return random.generateBoolean(0.25) ? rerunRound(environment, round.id) : undefined
}

/** In each pass, every member who is not silent starts one action. Their requests interleave. */
async function simulatePasses(
  environment: Environment,
  round: RoundDetails,
  passCount: number,
): Promise<void> {
  const { phones, random, network, unexpectedErrors } = environment
  const activePhones = phones.filter(() => !random.generateBoolean(0.07))

  for (let passIndex = 0; passIndex < passCount; passIndex++) {
    const waitingPhones = new Set(activePhones)
    while (waitingPhones.size > 0) {
      const phone = random.pickItem([...waitingPhones])
      waitingPhones.delete(phone)
      simulateAction(environment, phone, round)
        .catch(ignoreClientError)
        .catch((error: unknown) => unexpectedErrors.push(error))
      await network.deliverMessages(random.pickItem([0, 3, 8, 20]))
    }
  }
}

async function simulateAction(
  { random }: Environment,
  phone: Phone,
  { id, joinCode }: RoundDetails,
): Promise<unknown> {
  if (random.generateBoolean(0.15)) phone.scheduleKill(random.generateInteger(0, 4))
  const { client, displayName } = phone.getMember()

  const round = await client.getRound(id)
  if (!round) {
    await client.syncAllRounds()
    const { rounds } = await client.listDecisions()
    const previousRound = rounds.find(({ successor }) => successor?.joinCode === joinCode)
    if (previousRound) return client.joinSuccessor(previousRound.id)
    return client.joinRound({ joinCode, displayName })
  }
  const isOptionalAction = random.generateBoolean(round.canAcceptRoom ? 0.6 : 0.25)
  if (isOptionalAction) return performOptionalAction(phone, round, random)
  return (await performNextAction(phone, round, random)) || client.syncRound(id)
}

async function rerunRound(
  environment: Environment,
  roundId: string,
): Promise<RoundDetails | undefined> {
  const candidates: Phone[] = []
  for (const phone of environment.phones) {
    const round = await phone.getMember().client.getRound(roundId)
    if (round?.canRunAgain) candidates.push(phone)
  }
  if (candidates.length === 0) return undefined

  const phone = environment.random.pickItem(candidates)
  const draft = await phone.getMember().client.createRerunDraft(roundId).catch(ignoreClientError)
  return draft && openRound(environment, phone, draft.id)
}

/** Without faults, every member syncs and does what the app asks, until nothing changes. */
async function finishRounds(environment: Environment, roundIds: string[]): Promise<void> {
  const { phones, random, trafficLog } = environment
  setFaultProbability(environment, 0)

  let hasChanged = true
  while (hasChanged) {
    const acceptedCount = trafficLog.acceptedDocuments.length
    const syncs = phones.map((phone) => phone.getMember().client.syncAllRounds())
    await completeAction(environment, Promise.all(syncs))
    hasChanged = trafficLog.acceptedDocuments.length > acceptedCount

    for (const phone of phones) {
      const { client } = phone.getMember()
      // On an overloaded host, a held request can reach the client's real timeout.
      if (client.getSyncStatus().isOffline) hasChanged = true
      for (const round of await Promise.all(roundIds.map(client.getRound))) {
        if (round && (await performNextAction(phone, round, random))) hasChanged = true
      }
    }
  }
}
