import type { DevServer } from '@kinpact/dev-server'
import { createSimulatedMember, SAMPLE_DECISION, type SimulatedMember } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import { createDecidedFamily, createFamily, createSealedFamily } from '../support/family'
import { LARGEST_DECISION, LARGEST_FAMILY } from '../support/largest-family'

const DECISIONS = { testID: 'screen-decisions', path: '/' }
const RECORDS = { testID: 'screen-records', path: '/records' }

/** Captures `tab` on the device of the member that `prepareMember` returns. */
function captureTab(
  tab: typeof DECISIONS,
  stateName: string,
  expectedText: string,
  prepareMember?: (server: DevServer) => Promise<SimulatedMember>,
) {
  captureState(tab.testID, stateName, async ({ server, openDevice }) => {
    const page = await openDevice({ member: await prepareMember?.(server), path: tab.path })
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible()
    return page
  })
}

async function createPartlySignedFamily(server: DevServer) {
  const family = await createDecidedFamily(server)
  await family.organizer.startSigning(family.round.id)
  await family.signRecord(family.members.slice(1, 3))
  return family
}

captureTab(DECISIONS, 'empty', 'No decisions yet')

captureState(DECISIONS.testID, 'start-menu', async ({ openDevice }) => {
  const page = await openDevice()
  await pressButton(page, 'Start or join')
  await expect(page.getByTestId('menu-new-decision')).toBeVisible()
  return page
})

captureTab(DECISIONS, 'open', '2 of 4 have answered', async (server) => {
  const { organizer, members, commitAnswers } = await createFamily(server)
  await commitAnswers(members.slice(1, 3))
  await organizer.createDraft({
    ...SAMPLE_DECISION,
    title: 'Winter help for Grandma',
    periodMonths: 4,
  })
  const otherRound = await organizer.openRound({
    decision: { ...SAMPLE_DECISION, title: 'Dad’s recovery months' },
  })
  await members[1]!.joinRound(otherRound.joinCode)
  await organizer.commitAnswers(otherRound.id, organizer.answers)
  return organizer
})

captureTab(DECISIONS, 'revealing', '2 of 4 pieces are in', async (server) => {
  const family = await createFamily(server)
  await family.commitAnswers()
  family.passDeadline()
  await family.revealAnswers(family.members.slice(0, 2))
  return family.organizer
})

captureTab(DECISIONS, 'decided', 'The result is ready', async (server) => {
  return (await createDecidedFamily(server)).organizer
})

captureTab(DECISIONS, 'stalled', 'Run again', async (server) => {
  const family = await createFamily(server)
  family.passDeadline()
  return family.organizer
})

captureTab(DECISIONS, 'replaced', 'Join the new round', async (server) => {
  const { organizer, members, round } = await createFamily(server)
  await organizer.rerunRound(round.id)
  return members[1]!
})

captureTab(DECISIONS, 'sealed', 'Signed by all 4', async (server) => {
  return (await createSealedFamily(server)).organizer
})

captureTab(DECISIONS, 'not-yet-sent', 'Not yet sent', async (server) => {
  const { organizer, commitAnswers } = await createFamily(server)
  server.setFaults({ dropConnections: true })
  await commitAnswers([organizer])
  return organizer
})

captureTab(DECISIONS, 'offline', 'You are offline', async (server) => {
  const { organizer } = await createFamily(server)
  server.setFaults({ dropConnections: true })
  return organizer
})

captureTab(DECISIONS, 'unreadable', '1 decision cannot be read', async (server) => {
  const member = createSimulatedMember({ apiUrl: server.url, displayName: 'Ana' })
  await member.createDraft()
  await member.storage.setItem('kinpact.decision.corrupt', '{')
  return member
})

captureTab(DECISIONS, 'largest', '2 of 30 have answered', async (server) => {
  const { organizer, members, commitAnswers } = await createFamily(server, LARGEST_FAMILY)
  await commitAnswers(members.slice(1, 3))
  await organizer.createDraft({ ...LARGEST_DECISION, title: 'दादी की देखभाल 🏡' })
  return organizer
})

captureTab(RECORDS, 'empty', 'No records yet')

captureTab(RECORDS, 'signing', '2 of 4 have signed', async (server) => {
  return (await createPartlySignedFamily(server)).organizer
})

captureTab(RECORDS, 'sealed', 'Signed by all 4', async (server) => {
  return (await createSealedFamily(server)).organizer
})

captureTab(RECORDS, 'replaced', 'Replaced', async (server) => {
  const { organizer, round } = await createPartlySignedFamily(server)
  await organizer.rerunRound(round.id)
  return organizer
})

captureTab(RECORDS, 'largest', 'Sealed', async (server) => {
  const options = SAMPLE_DECISION.options.map((option) => ({
    ...option,
    name: LARGEST_DECISION.options[0]!.name,
  }))
  return (await createSealedFamily(server, { decision: { ...LARGEST_DECISION, options } }))
    .organizer
})

captureState(RECORDS.testID, 'flagged', async ({ server, openDevice }) => {
  const { organizer } = await createPartlySignedFamily(server)
  server.setFaults({ dropConnections: true })
  const page = await openDevice({ member: organizer, path: RECORDS.path })
  await page.route(`${server.url}/rounds/*/records*`, async (route) => {
    const response = await route.fetch()
    const json = await response.json()
    for (const entry of json.entries ?? []) entry.createdAt = '2020-01-01T00:00:00.000Z'
    await route.fulfill({ response, json })
  })
  server.setFaults({})
  await page.reload()
  await expect(page.getByText('Flagged')).toBeVisible()
  return page
})
