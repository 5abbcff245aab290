import { calculateCosts } from '@kinpact/decision'
import { MAX_AMOUNT_MINOR_UNITS } from '@kinpact/money'
import { isSameDisplayName } from '@kinpact/protocol'
import {
  createSimulatedMember,
  getSampleRelative,
  type SampleAnswers,
  type SimulatedMember,
} from '@kinpact/simulation'
import type { RoundDetails, RoundMember } from '@kinpact/sync'
import { createMemorySecureStorage, createMemoryStorage } from '@kinpact/sync/testing'
import { readPreviewConfig } from '../preview-config'
import { openOnPhone } from './phone'

const RELATIVE_KEY_PREFIX = 'preview:relative:'
const INVITING_RELATIVE_NAME = 'Ben'

export type RelativeStep = 'Answer' | 'Reveal' | 'Sign'

export function isSimulated(member: RoundMember): boolean {
  return !member.isSelf && localStorage.getItem(RELATIVE_KEY_PREFIX + member.displayName) !== null
}

export function getNextStep(round: RoundDetails, member: RoundMember): RelativeStep | undefined {
  if (round.successor || round.stalledReason === 'too_few_members') return undefined
  if (round.state === 'open') return member.hasCommitted ? undefined : 'Answer'
  if (!member.hasCommitted) return undefined
  if (!member.hasRevealed) return 'Reveal'
  return round.state === 'decided' && !member.hasSigned ? 'Sign' : undefined
}

export function inviteFromRelative(): Promise<void> {
  return runAsRelative(INVITING_RELATIVE_NAME, async (relative) => {
    const { joinCode } = await relative.openRound()
    openOnPhone(`/join/${joinCode}`)
  })
}

export function addRelative(round: RoundDetails): Promise<void> {
  return runAsRelative(findUnusedName(round), (relative) => relative.joinRound(round.joinCode))
}

export function runStep(
  round: RoundDetails,
  member: RoundMember,
  step: RelativeStep,
): Promise<void> {
  return runAsRelative(member.displayName, (relative) => {
    if (step === 'Answer') return relative.commitAnswers(round.id, createAnswers(round, member))
    if (step === 'Reveal') return relative.revealAnswers(round.id)
    return signAsRelative(relative, round.id)
  })
}

async function signAsRelative(relative: SimulatedMember, roundId: string): Promise<void> {
  const { signingStatus } = await relative.syncRound(roundId)
  if (signingStatus === 'waiting_to_start') throw new Error('The organizer starts the signing.')
  if (signingStatus === 'can_start') await relative.startSigning(roundId)

  const { canAcceptRoom } = await relative.signRecord(roundId)
  if (canAcceptRoom) await relative.acceptRoom(roundId)
}

/** Any two such relatives cover every option, so that any decision can reach a record. */
function createAnswers(round: RoundDetails, member: RoundMember): SampleAnswers {
  const { options, periodMonths } = round.snapshot
  const maxTotalCost = Math.max(
    ...options.map((option) => calculateCosts(option, periodMonths).totalCost),
  )
  const maxDays = Math.max(...options.map((option) => option.presenceDays))

  return {
    grades: getSampleRelative(round.members.indexOf(member)).grades,
    capacity: {
      money: Math.min(Math.ceil(maxTotalCost / periodMonths / 2), MAX_AMOUNT_MINOR_UNITS),
      days: Math.ceil(maxDays / 2),
      room: true,
    },
  }
}

function findUnusedName({ members }: RoundDetails): string {
  for (let index = 1; ; index++) {
    const { displayName } = getSampleRelative(index)
    if (!members.some((member) => isSameDisplayName(member.displayName, displayName)))
      return displayName
  }
}

/** Restores the relative's key and storage before `action`, and saves them after it. */
async function runAsRelative(
  displayName: string,
  action: (relative: SimulatedMember) => Promise<unknown>,
): Promise<void> {
  const storageKey = RELATIVE_KEY_PREFIX + displayName
  const saved = JSON.parse(localStorage.getItem(storageKey) ?? '{}')
  const storage = createMemoryStorage(saved.items)
  const secureStorage = createMemorySecureStorage(saved.secureItems)
  const { apiUrl } = readPreviewConfig()

  try {
    await action(createSimulatedMember({ apiUrl, displayName, storage, secureStorage }))
  } finally {
    const items = Object.fromEntries(storage.items)
    const secureItems = Object.fromEntries(secureStorage.items)
    localStorage.setItem(storageKey, JSON.stringify({ items, secureItems }))
  }
}
