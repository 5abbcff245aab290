import { calculateResult, type CareOption, type Totals } from '@kinpact/decision'
import type { Answers, DraftFields, RoundDetails, RoundMember, RoundOutcome } from '@kinpact/sync'
import { createTestServices, NOW } from './services'

export const ROUND_ID = '00000000-0000-4000-8000-0000000000aa'

export const HOME_AIDE: CareOption = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Home aide, mornings',
  upfront: 400_00,
  monthly: 2100_00,
  travelMonthly: 120_00,
  foodStayMonthly: 60_00,
  presenceDays: 4,
  lostEarningsPerDay: 100_00,
  roomNeeded: false,
  position: 0,
}

export const MOVE_IN: CareOption = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Move in with family',
  upfront: 3000_00,
  monthly: 600_00,
  travelMonthly: 80_00,
  foodStayMonthly: 220_00,
  presenceDays: 10,
  lostEarningsPerDay: 100_00,
  roomNeeded: true,
  position: 1,
}

export const ASSISTED_LIVING: CareOption = {
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Assisted living',
  upfront: 2500_00,
  monthly: 4200_00,
  travelMonthly: 100_00,
  foodStayMonthly: 0,
  presenceDays: 2,
  lostEarningsPerDay: 100_00,
  roomNeeded: false,
  position: 2,
}

export const SNAPSHOT = {
  title: 'Care for Mom after the fall',
  periodMonths: 12,
  currency: 'USD',
  options: [HOME_AIDE, MOVE_IN, ASSISTED_LIVING],
}

export function buildMember(
  displayName: string,
  overrides: Partial<RoundMember> = {},
): RoundMember {
  return {
    publicKey: Buffer.from(displayName).toString('hex').padEnd(64, '0'),
    displayName,
    isSelf: displayName === 'Ana',
    isOrganizer: displayName === 'Ben',
    hasCommitted: false,
    hasRevealed: false,
    hasSigned: false,
    ...overrides,
  }
}

/** An open round that Ben organizes, on the phone of Ana, who has not answered. */
export function buildRound(overrides: Partial<RoundDetails> = {}): RoundDetails {
  return {
    id: ROUND_ID,
    snapshot: SNAPSHOT,
    joinedAt: NOW,
    deadline: '2027-01-15T18:00:00.000Z',
    revealWindowEnd: '2027-01-16T18:00:00.000Z',
    state: 'open',
    members: ['Ben', 'Ana', 'Carla'].map((name) => buildMember(name)),
    answerStatus: 'not_answered',
    pendingConsentReasons: [],
    signingStatus: 'unavailable',
    hasQueuedWrites: false,
    isKeyLost: false,
    isRecordFlagged: false,
    joinCode: '7KQ4M2XD',
    safetyCode: '3fa91c07be52',
    record: { entries: [], flags: [], queuedBodies: [], discardedEntries: [] },
    canRecommit: false,
    canAcceptRoom: false,
    canAddCorrection: false,
    canRunAgain: false,
    canDelete: false,
    ...overrides,
  }
}

/** By default MOVE_IN wins and ASSISTED_LIVING lacks money. */
export function buildOutcome(
  totals: Totals = { money: 3000_00, days: 14, rooms: 1 },
  gradesByOptionId: RoundOutcome['gradesByOptionId'] = {
    [HOME_AIDE.id]: ['VeryGood', 'Good', 'Poor'],
    [MOVE_IN.id]: ['Excellent', 'VeryGood', 'Fair'],
    [ASSISTED_LIVING.id]: ['Good', 'Fair', 'Fair'],
  },
): RoundOutcome {
  const result = calculateResult({ ...SNAPSHOT, totals, gradesByOptionId })
  return { result, gradesByOptionId, invalidGradesCount: 0 }
}

export function buildDecidedRound(overrides: Partial<RoundDetails> = {}): RoundDetails {
  return buildRound({
    state: 'decided',
    members: buildRound().members.map((member) => ({
      ...member,
      hasCommitted: true,
      hasRevealed: true,
    })),
    answerStatus: 'committed',
    signingStatus: 'waiting_to_start',
    outcome: buildOutcome(),
    canRunAgain: true,
    ...overrides,
  })
}

export const OWN_ANSWERS: Answers = {
  capacity: { money: 900_00, days: 5, room: true },
  gradeByOptionId: {
    [HOME_AIDE.id]: 'Good',
    [MOVE_IN.id]: 'VeryGood',
    [ASSISTED_LIVING.id]: 'Fair',
  },
}

/** Services whose client reports `round` as its only decision. */
export function createServicesWithRound(
  round: RoundDetails,
  ownAnswers: Answers | null = null,
  services = createTestServices(),
) {
  jest.spyOn(services.client, 'getRound').mockResolvedValue(round)
  jest.spyOn(services.client, 'getOwnAnswers').mockResolvedValue(ownAnswers)
  jest
    .spyOn(services.client, 'listDecisions')
    .mockResolvedValue({ drafts: [], rounds: [round], unreadableIds: [] })
  return services
}

/** Services whose client stores SNAPSHOT, with `overrides`, as a draft. */
export async function createServicesWithDraft(
  overrides: Partial<DraftFields> = {},
  services = createTestServices(),
) {
  const { options, ...fields } = { ...SNAPSHOT, ...overrides }
  const { id: draftId } = await services.client.createDraft(fields)
  await services.client.updateDraft(draftId, { options })
  return { services, draftId }
}
