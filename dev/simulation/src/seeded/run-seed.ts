import type { DevServer } from '@kinpact/dev-server'
import type { RoundDetails } from '@kinpact/sync'
import { assertRoundIsCorrect, assertTrafficIsSafe } from './assertions'
import { createEnvironment } from './environment'
import type { Phone } from './phone'
import { runScenario } from './scenario'

/**
 * Rejects if an assertion fails, and otherwise resolves to labels for the cases that occurred.
 * A server takes each seed once, since a seed determines its round IDs.
 */
export async function runSeed(server: DevServer, seed: number): Promise<Set<string>> {
  const environment = createEnvironment(server, seed)
  const roundIds = await runScenario(environment)
  assertTrafficIsSafe(environment)

  const labels = [`members: ${String(environment.phones.length).padStart(2)}`]
  for (const roundId of roundIds) {
    const round = await assertRoundIsCorrect(environment, roundId)
    labels.push(`round: ${describeFinalState(round)}`)
    for (const phone of environment.phones) labels.push(...(await listPhoneLabels(phone, roundId)))
  }
  return new Set(labels)
}

function describeFinalState({ state, stalledReason, successor }: RoundDetails): string {
  if (state === 'decided') return successor ? 'decided_and_replaced' : 'no_feasible_option'
  return stalledReason ?? state
}

async function listPhoneLabels(phone: Phone, roundId: string): Promise<string[]> {
  const round = await phone.getMember().client.getRound(roundId)
  if (!round) return []
  const { consentedReasons, acknowledgedEntries } = phone.getHistory(roundId)
  return [
    `answer: ${round.answerStatus}`,
    ...consentedReasons.map((reason) => `consent: ${reason}`),
    ...acknowledgedEntries.map(({ kind }) => `entry: ${kind}`),
    ...round.record.discardedEntries.map(({ cause }) => `discarded: ${cause}`),
  ]
}
