import { calculateCosts, listSelectableOptionIds } from '@kinpact/decision'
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
  return canSign(round, member) ? 'Sign' : undefined
}

/** Until an agreement exists, only a relative who can start the signing gets the step. */
function canSign(round: RoundDetails, member: RoundMember): boolean {
  if (!round.outcome || member.hasSigned) return false
  if (round.agreementSummary) return true
  if (listSelectableOptionIds(round.outcome.result).length === 0) return false
  const organizer = round.members.find(({ isOrganizer }) => isOrganizer)
  return member.isOrganizer || !organizer?.hasCommitted
}

export function inviteFromRelative(): Promise<void> {
  return runAsRelative(INVITING_RELATIVE_NAME, async (relative) => {
    const { joinCode } = await relative.openRound()
    openOnPhone(`/join/${joinCode}`)
  })
}

export async function addRelative(round: RoundDetails): Promise<void> {
  const displayName = await findUnusedName(round)
  await runAsRelative(displayName, (relative) => relative.joinRound(round.joinCode))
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

async function findUnusedName(round: RoundDetails): Promise<string> {
  for (let index = 1; ; index++) {
    const { displayName } = getSampleRelative(index)
    if (!(await hasJoined(round, displayName))) return displayName
  }
}

/** `round` is the phone's copy, which lists a relative only after the phone's next sync. */
async function hasJoined(round: RoundDetails, displayName: string): Promise<boolean> {
  if (round.members.some((member) => isSameDisplayName(member.displayName, displayName)))
    return true
  return (await restoreRelative(displayName).client.getRound(round.id)) !== null
}

async function runAsRelative(
  displayName: string,
  action: (relative: SimulatedMember) => Promise<unknown>,
): Promise<void> {
  const relative = restoreRelative(displayName)
  try {
    await action(relative)
  } finally {
    saveRelative(relative)
  }
}

function restoreRelative(displayName: string): SimulatedMember {
  const saved = JSON.parse(localStorage.getItem(RELATIVE_KEY_PREFIX + displayName) ?? '{}')
  return createSimulatedMember({
    apiUrl: readPreviewConfig().apiUrl,
    displayName,
    storage: createMemoryStorage(saved.items),
    secureStorage: createMemorySecureStorage(saved.secureItems),
  })
}

function saveRelative({ displayName, storage, secureStorage }: SimulatedMember): void {
  const items = Object.fromEntries(storage.items)
  const secureItems = Object.fromEntries(secureStorage.items)
  localStorage.setItem(RELATIVE_KEY_PREFIX + displayName, JSON.stringify({ items, secureItems }))
}
