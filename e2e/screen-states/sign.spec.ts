import { createSimulatedMember, LOW_CAPACITY_FAMILY, SAMPLE_FAMILY } from '@kinpact/simulation'
import { expect, type Page } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import { createDecidedFamily, createFamily, createSealedFamily } from '../support/family'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_FAMILY } from '../support/largest-family'
import { createSigningFamily, LONGEST_NOTE } from '../support/signing-family'

const SCREEN = 'screen-sign'

type Family = Awaited<ReturnType<typeof createFamily>>

function openSign({ openDevice }: TestFixtures, { members, round }: Family, memberIndex = 0) {
  return openDevice({ member: members[memberIndex], path: `/round/${round.id}/sign` })
}

async function expectText(page: Page, text: string) {
  await expect(page.getByTestId(SCREEN).getByText(text)).toBeVisible()
  return page
}

captureState(SCREEN, 'waiting-to-start', async (fixtures) => {
  const page = await openSign(fixtures, await createDecidedFamily(fixtures.server), 1)
  return expectText(page, 'Waiting for Ana to start')
})

captureState(SCREEN, 'start', async (fixtures) => {
  const page = await openSign(fixtures, await createDecidedFamily(fixtures.server))
  await page.getByLabel('Note (optional)').fill('Ben handles the move.')
  await pressButton(page, /Choose a date/)
  await page.getByTestId('date-picker-confirm').click()
  await expect(page.getByRole('button', { name: 'Remove the date' })).toBeVisible()
  return page
})

captureState(SCREEN, 'start-exact-tie', async (fixtures) => {
  const relatives = SAMPLE_FAMILY.map((relative) => ({ ...relative, grades: [] }))
  const page = await openSign(fixtures, await createDecidedFamily(fixtures.server, { relatives }))
  await page.getByRole('radio', { name: 'Home aide, mornings' }).click()
  return expectText(page, 'we settled the tie ourselves')
})

captureState(SCREEN, 'sign', async (fixtures) => {
  const family = await createDecidedFamily(fixtures.server)
  await family.organizer.startSigning(family.round.id)
  await family.signRecord(family.members.slice(1, 3))
  return expectText(await openSign(fixtures, family), '2 of 4 signed')
})

captureState(SCREEN, 'many-corrections', async (fixtures) => {
  const family = await createSigningFamily(fixtures.server)
  for (let index = 1; index <= 12; index++) {
    await family.organizer.addCorrection(family.round.id, `Visit ${index} moves to Sunday.`)
  }
  await family.members[1]!.syncRound(family.round.id)
  return expectText(await openSign(fixtures, family, 1), 'Show earlier corrections (2)')
})

captureState(
  SCREEN,
  'new-correction',
  async (fixtures) => {
    const family = await createSigningFamily(fixtures.server)
    const page = await expectText(await openSign(fixtures, family, 1), 'What we agreed')
    await family.members[2]!.addCorrection(family.round.id, 'The move is in April, not March.')
    return expectText(page, 'The move is in April')
  },
  async (page) => {
    await pressButton(page, 'Sign')
    await expect(page.getByText('Read this before you sign')).toBeVisible()
  },
)

captureState(SCREEN, 'confirming-room', async (fixtures) => {
  const page = await openSign(fixtures, await createSigningFamily(fixtures.server))
  await pressButton(page, 'Yes, in my home')
  await expect(page.getByText('Provide the room?')).toBeVisible()
  return page
})

captureState(SCREEN, 'not-yet-sent', async (fixtures) => {
  const page = await openSign(fixtures, await createSigningFamily(fixtures.server))
  fixtures.server.setFaults({ dropConnections: true })
  await pressButton(page, 'Sign')
  await expectText(page, 'You are offline')
  return expectText(page, 'Not yet sent')
})

captureState(SCREEN, 'room-taken', async (fixtures) => {
  const relatives = SAMPLE_FAMILY.map((relative) => ({
    ...relative,
    capacity: { ...relative.capacity, room: true },
  }))
  const family = await createSigningFamily(fixtures.server, { relatives })
  fixtures.server.setFaults({ dropConnections: true })
  await family.organizer.acceptRoom(family.round.id)
  fixtures.server.setFaults({})
  await family.members[1]!.acceptRoom(family.round.id)
  return expectText(await openSign(fixtures, family), 'Someone else took the room')
})

captureState(SCREEN, 'signed', async (fixtures) => {
  const page = await openSign(fixtures, await createSigningFamily(fixtures.server), 1)
  await pressButton(page, 'Sign')
  return expectText(page, 'You have signed')
})

captureState(SCREEN, 'sealed', async (fixtures) => {
  const page = await openSign(fixtures, await createSealedFamily(fixtures.server))
  await pressButton(page, 'Not now')
  return expectText(page, 'Sealed · signed by all 4')
})

captureState(SCREEN, 'mismatch', async (fixtures) => {
  const family = await createDecidedFamily(fixtures.server)
  await startSigningWithWrongTotal(fixtures.server, family)
  return expectText(await openSign(fixtures, family, 1), 'The agreement does not match the result')
})

captureState(SCREEN, 'did-not-answer', async (fixtures) => {
  const relatives = [...SAMPLE_FAMILY, { ...SAMPLE_FAMILY[0], displayName: 'Elena' }]
  const family = await createFamily(fixtures.server, { relatives })
  const participants = family.members.slice(0, -1)
  await family.commitAnswers(participants)
  family.passDeadline()
  await family.revealAnswers(participants)
  await family.organizer.startSigning(family.round.id)
  const page = await expectText(await openSign(fixtures, family, 4), 'What we agreed')
  return expectText(page, 'You are not asked to sign')
})

captureState(SCREEN, 'key-lost', async (fixtures) => {
  const family = await createSigningFamily(fixtures.server)
  family.organizer.secureStorage.items.clear()
  return expectText(await openSign(fixtures, family), 'This phone has lost its key')
})

captureState(SCREEN, 'replaced', async (fixtures) => {
  const family = await createSigningFamily(fixtures.server)
  await family.members[1]!.rerunRound(family.round.id)
  return expectText(await openSign(fixtures, family), 'Replaced by a new round')
})

captureState(SCREEN, 'nothing-to-sign', async (fixtures) => {
  const family = await createDecidedFamily(fixtures.server, { relatives: LOW_CAPACITY_FAMILY })
  return expectText(await openSign(fixtures, family), 'Nothing to sign')
})

captureState(SCREEN, 'largest', async (fixtures) => {
  const family = await createSigningFamily(fixtures.server, LARGEST_FAMILY, LONGEST_NOTE)
  await family.signRecord(family.members.slice(1, 4))
  return expectText(await openSign(fixtures, family), '3 of 30 signed')
})

/** Restarts the organizer on storage whose money total was altered, and starts the signing. */
async function startSigningWithWrongTotal(
  server: TestFixtures['server'],
  { organizer, round }: Family,
) {
  const { displayName, storage, secureStorage } = organizer
  for (const [key, json] of storage.items) {
    storage.items.set(key, json.replace('"money":300000', '"money":400000'))
  }
  await createSimulatedMember({
    apiUrl: server.url,
    displayName,
    storage,
    secureStorage,
  }).startSigning(round.id)
}
