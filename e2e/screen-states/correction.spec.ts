import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import { createSealedFamily } from '../support/family'
import type { TestFixtures } from '../support/fixtures'

const SCREEN = 'screen-correction'

async function openCorrection({ server, openDevice }: TestFixtures) {
  const { organizer, round } = await createSealedFamily(server)
  return openDevice({ member: organizer, path: `/round/${round.id}/correction` })
}

captureState(SCREEN, 'writing', async (fixtures) => {
  const page = await openCorrection(fixtures)
  await page.getByLabel('Your correction').fill('The move is in April, not March.')
  return page
})

captureState(SCREEN, 'choosing-entry', async (fixtures) => {
  const page = await openCorrection(fixtures)
  await page.getByTestId('field-correctsSeq').click()
  await expect(page.getByRole('radio', { name: '2. Ana signed' })).toBeVisible()
  return page
})

captureState(SCREEN, 'field-error', async (fixtures) => {
  const page = await openCorrection(fixtures)
  await pressButton(page, 'Add to the record')
  await expect(page.getByText('Write what should be corrected.')).toBeVisible()
  return page
})
