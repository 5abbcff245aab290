import {
  createSimulatedMember,
  LOW_CAPACITY_FAMILY,
  SAMPLE_FAMILY,
  type SampleAnswers,
  type SimulatedMember,
} from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { getScreen } from '../support/device'
import { createDecidedFamily, createFamily, createSealedFamily } from '../support/family'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_FAMILY } from '../support/largest-family'

const SCREEN = 'screen-result'

type Server = TestFixtures['server']

interface Scenario {
  round: { id: string }
  organizer: SimulatedMember
}

/** Captures the Result on the organizer's phone, once it shows `expectedText`. */
function captureResult(
  stateName: string,
  expectedText: string,
  createScenario: (server: Server) => Promise<Scenario>,
) {
  captureState(SCREEN, stateName, async ({ server, openDevice }) => {
    const { round, organizer } = await createScenario(server)
    const page = await openDevice({ member: organizer, path: `/round/${round.id}/result` })
    await expect(getScreen(page, SCREEN)).toContainText(expectedText)
    return page
  })
}

function createGradedFamily(server: Server, gradesByMember: SampleAnswers['grades'][]) {
  const relatives = SAMPLE_FAMILY.map((relative, index) => ({
    ...relative,
    grades: gradesByMember[index]!,
  }))
  return createDecidedFamily(server, { relatives })
}

/** The last `reinstallCount` members reinstall after committing, which loses their grades. */
async function createReinstalledFamily(server: Server, reinstallCount: number) {
  const { members, round, ...family } = await createFamily(server)
  await family.commitAnswers()
  for (const member of members.slice(-reinstallCount)) {
    const { displayName, secureStorage } = member
    Object.assign(member, createSimulatedMember({ apiUrl: server.url, displayName, secureStorage }))
    await member.joinRound(round.joinCode)
  }
  family.passDeadline()
  await family.revealAnswers()
  return { round, organizer: family.organizer }
}

captureResult('winner', 'Months 1–2', createDecidedFamily)

captureResult('tie-break', 'after a tie-break', (server) =>
  createGradedFamily(server, [
    ['Good', 'Excellent'],
    ['Good', 'Good'],
    ['Poor', 'Good'],
    ['VeryGood', 'Fair'],
  ]),
)

captureResult('exact-tie', 'If you choose “Move in with family”', (server) =>
  createGradedFamily(server, [
    ['Good', 'VeryGood'],
    ['VeryGood', 'Good'],
    ['Good', 'Fair'],
    ['Fair', 'Good'],
  ]),
)

captureResult('poorly-graded-winner', 'is only “Poor”', (server) =>
  createGradedFamily(server, [
    ['Poor', 'Good'],
    ['Reject', 'Poor'],
    ['Reject', 'Poor'],
    ['Fair', 'Reject'],
  ]),
)

captureResult('nothing-fits', 'No option fits declared capacity', (server) =>
  createDecidedFamily(server, { relatives: LOW_CAPACITY_FAMILY }),
)

captureResult('invalid-grades', 'One person’s grades were left out', (server) =>
  createReinstalledFamily(server, 1),
)

captureResult('no-valid-grades', 'No grades could be counted', (server) =>
  createReinstalledFamily(server, SAMPLE_FAMILY.length),
)

captureResult('did-not-answer', 'Nothing is asked of you', async (server) => {
  const family = await createFamily(server, { relatives: [...SAMPLE_FAMILY].reverse() })
  const otherMembers = family.members.slice(1)
  await family.commitAnswers(otherMembers)
  family.passDeadline()
  await family.revealAnswers(otherMembers)
  return family
})

captureResult('key-lost', 'This phone has lost its key', async (server) => {
  const family = await createDecidedFamily(server)
  family.organizer.secureStorage.items.clear()
  return family
})

captureResult('replaced', 'Join the new round', async (server) => {
  const family = await createDecidedFamily(server)
  await family.members[1]!.rerunRound(family.round.id)
  return family
})

captureResult('sealed', 'View the record', createSealedFamily)

captureResult('no-result-yet', 'No result yet', createFamily)

captureResult('largest-family', 'Months 2–60', (server) => {
  return createDecidedFamily(server, LARGEST_FAMILY)
})

captureState(SCREEN, 'failed-verification', async ({ server, openDevice }) => {
  const { organizer, members, round, ...family } = await createFamily(server)
  await family.commitAnswers()
  family.passDeadline()
  await family.revealAnswers([organizer])

  const page = await openDevice({ member: organizer, path: `/round/${round.id}/result` })
  await page.route('**/partials?*', async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), grades: [] } })
  })
  await family.revealAnswers(members.slice(1))
  await expect(page.getByTestId('verification-failure-notice')).toBeVisible()
  return page
})
