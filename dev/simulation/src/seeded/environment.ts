import type { DevServer } from '@kinpact/dev-server'
import { createNetwork, type Network } from './network'
import { createPhone, type Phone } from './phone'
import { createRandom, type Random } from './random'
import { createTrafficLog, type TrafficLog } from './traffic-log'

const MAX_FAMILY_SIZE = 12

export interface Environment {
  server: DevServer
  random: Random
  network: Network
  trafficLog: TrafficLog
  phones: Phone[]
  /** Errors of actions that nothing waits for. */
  unexpectedErrors: unknown[]
}

export function createEnvironment(server: DevServer, seed: number): Environment {
  const random = createRandom(`${seed}`)
  const trafficLog = createTrafficLog((memberKey, roundId) => {
    const phone = phones.find((candidate) => candidate.hasPublicKey(memberKey))
    return phone?.getHistory(roundId).consentedReasons ?? []
  })
  const network = createNetwork(random, trafficLog)

  // A round's cost grows with the square of its size, so most families are small.
  const familySize = random.generateBoolean(0.1)
    ? random.generateInteger(1, MAX_FAMILY_SIZE)
    : random.pickItem([2, 2, 3, 3, 3, 4])
  const phones: Phone[] = Array.from({ length: familySize }, (_, index) =>
    createPhone({
      apiUrl: server.url,
      displayName: `Member ${index}`,
      network,
      random: createRandom(`${seed}/${index}`),
      getServerTime: () => server.clock.now().getTime(),
    }),
  )
  return { server, random, network, trafficLog, phones, unexpectedErrors: [] }
}

export function setFaultProbability({ network, phones }: Environment, probability: number): void {
  network.setFaultProbability(probability)
  for (const phone of phones) phone.setWriteFailureProbability(probability / 5)
}

/** Delivers every message, which `action` needs in order to settle. */
export async function completeAction<Result>(
  { network }: Environment,
  action: Promise<Result>,
): Promise<Result> {
  const settlement = Promise.allSettled([action])
  await network.deliverMessages()
  await settlement
  return action
}
