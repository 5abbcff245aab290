import type { RecordEntryBody } from '@kinpact/api'
import type { Answers, ConsentReason } from '@kinpact/sync'
import { createMemorySecureStorage, createMemoryStorage } from '@kinpact/sync/testing'
import { createSimulatedMember, type SimulatedMember } from '../simulated-member'
import type { Network } from './network'
import type { Random } from './random'

const MINUTE_MS = 60_000
const CLOCK_SKEWS_MS = [0, 0, 3, -10, 10, -600, 3000].map((minutes) => minutes * MINUTE_MS)

/** What the person did in one round. It is the truth against which the phones are checked. */
interface RoundHistory {
  answers?: Answers
  isCommitAcknowledged: boolean
  consentedReasons: ConsentReason[]
  acknowledgedEntries: (Pick<RecordEntryBody, 'kind'> & { text?: string })[]
}

export interface Phone {
  /** Starts the app again if it was killed. */
  getMember(): SimulatedMember
  getHistory(roundId: string): RoundHistory
  hasPublicKey(publicKey: string): boolean
  /** Kills the app right after `writeCount` more storage writes. */
  scheduleKill(writeCount: number): void
  /** Also cancels a scheduled kill. */
  setWriteFailureProbability(probability: number): void
}

interface PhoneOptions {
  apiUrl: string
  displayName: string
  network: Network
  random: Random
  getServerTime(): number
}

export function createPhone(options: PhoneOptions): Phone {
  const { apiUrl, displayName, network, random, getServerTime } = options
  const storage = createMemoryStorage()
  const secureStorage = createMemorySecureStorage()
  const clockSkewMs = random.pickItem(CLOCK_SKEWS_MS)
  const historyByRoundId = new Map<string, RoundHistory>()
  let runningMember: SimulatedMember | undefined
  let publicKey: string | null = null
  let remainingWriteCount = Infinity
  let writeFailureProbability = 0

  function scheduleKill(writeCount: number): void {
    remainingWriteCount = writeCount > 0 ? writeCount : Infinity
    if (writeCount === 0) runningMember = undefined
  }

  function startApp(): SimulatedMember {
    function assertRunning(): void {
      if (member !== runningMember) throw new Error('The app was killed.')
    }

    async function runWrite(write: () => Promise<void>): Promise<void> {
      assertRunning()
      if (random.generateBoolean(writeFailureProbability)) throw new Error('The storage is full.')
      await write()
      scheduleKill(remainingWriteCount - 1)
      assertRunning()
    }

    const member: SimulatedMember = createSimulatedMember({
      apiUrl,
      displayName,
      secureStorage,
      storage: {
        ...storage,
        setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
        removeItem: (key) => runWrite(() => storage.removeItem(key)),
      },
      clock: { now: () => getServerTime() + clockSkewMs },
      generateRandomBytes: random.generateBytes,
      yieldToEventLoop: () => Promise.resolve(),
      async fetch(request) {
        assertRunning()
        publicKey = request.headers.get('Kinpact-Key')
        return network.fetch(request)
      },
    })
    return member
  }

  return {
    getMember: () => (runningMember ??= startApp()),
    getHistory(roundId) {
      const history = historyByRoundId.get(roundId) ?? {
        isCommitAcknowledged: false,
        consentedReasons: [],
        acknowledgedEntries: [],
      }
      historyByRoundId.set(roundId, history)
      return history
    },
    hasPublicKey: (key) => key === publicKey,
    scheduleKill,
    setWriteFailureProbability(probability) {
      writeFailureProbability = probability
      remainingWriteCount = Infinity
    },
  }
}
