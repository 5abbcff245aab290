import { expect, type Page } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import { createDecidedFamily, createSealedFamily, type createFamily } from '../support/family'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_FAMILY } from '../support/largest-family'
import { createSigningFamily, LONGEST_NOTE } from '../support/signing-family'

const SCREEN = 'screen-record'

type Family = Awaited<ReturnType<typeof createFamily>>

function openRecord({ openDevice }: TestFixtures, { organizer, round }: Family) {
  return openDevice({ member: organizer, path: `/round/${round.id}/record` })
}

async function openSealedRecord(fixtures: TestFixtures) {
  const family = await createSealedFamily(fixtures.server)
  await family.organizer.acceptRoom(family.round.id)
  const page = await expectText(await openRecord(fixtures, family), 'Sealed · signed by all 4')
  return { page, family }
}

async function expectText(page: Page, text: string) {
  await expect(page.getByTestId(SCREEN).getByText(text)).toBeVisible()
  return page
}

captureState(SCREEN, 'no-entries', async (fixtures) => {
  const page = await openRecord(fixtures, await createDecidedFamily(fixtures.server))
  return expectText(page, 'Nothing recorded yet')
})

captureState(SCREEN, 'partly-signed', async (fixtures) => {
  const family = await createSigningFamily(fixtures.server)
  await family.signRecord(family.members.slice(1, 3))
  return expectText(await openRecord(fixtures, family), '2 of 4 signed')
})

captureState(SCREEN, 'sealed', async (fixtures) => (await openSealedRecord(fixtures)).page)

captureState(SCREEN, 'corrected', async (fixtures) => {
  const { page, family } = await openSealedRecord(fixtures)
  await family.members[2]!.addCorrection(family.round.id, 'The move is in April, not March.')
  await page.getByTestId('record-entry-1').click()
  return expectText(page, 'Correction by Carla')
})

captureState(SCREEN, 'correction-discarded', async (fixtures) => {
  const family = await createSealedFamily(fixtures.server)
  fixtures.server.setFaults({ dropConnections: true })
  await family.organizer.addCorrection(family.round.id, 'The move is in May.')
  fixtures.server.setFaults({})
  await family.members[2]!.addCorrection(family.round.id, 'The move is in April, not March.')
  return expectText(await openRecord(fixtures, family), 'Your correction was not added')
})

captureState(SCREEN, 'flagged', async (fixtures) => {
  const { page } = await openSealedRecord(fixtures)
  await page.route(/\/records\?after=0$/, async (route) => {
    const response = await route.fetch()
    const json = await response.json()
    json.entries[0].body.note = 'Altered'
    await route.fulfill({ response, json })
  })
  await page.reload()
  await expect(page.getByTestId('record-flag')).toBeVisible()
  return page
})

captureState(SCREEN, 'replaced', async (fixtures) => {
  const family = await createSigningFamily(fixtures.server)
  await family.signRecord(family.members.slice(0, 2))
  await family.members[1]!.rerunRound(family.round.id)
  return expectText(await openRecord(fixtures, family), 'Replaced by a new round')
})

captureState(
  SCREEN,
  'exporting',
  async (fixtures) => (await openSealedRecord(fixtures)).page,
  async (page) => {
    await pressButton(page, 'Export')
    await expect(page.getByTestId('export-pdf')).toBeVisible()
  },
)

captureState(SCREEN, 'deleting', async (fixtures) => {
  const { page } = await openSealedRecord(fixtures)
  await pressButton(page, 'Delete from this phone')
  await expect(page.getByText('The agreement still stands')).toBeVisible()
  return page
})

captureState(SCREEN, 'largest', async (fixtures) => {
  const family = await createSigningFamily(fixtures.server, LARGEST_FAMILY, LONGEST_NOTE)
  await family.organizer.acceptRoom(family.round.id)
  await family.members[1]!.addCorrection(family.round.id, LONGEST_NOTE)
  await family.signRecord()
  return expectText(await openRecord(fixtures, family), 'Sealed · signed by all 30')
})
