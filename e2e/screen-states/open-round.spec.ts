import { SAMPLE_DECISION } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import { openDraftScreen } from '../support/draft-screen'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_DECISION } from '../support/largest-family'

const SCREEN = 'screen-open-round'

async function openFilledForm(fixtures: TestFixtures) {
  const page = await openDraftScreen(fixtures, {}, '/open')
  await page.getByLabel('Your name').fill('Ana')
  return page
}

captureState(SCREEN, 'ready', openFilledForm)

captureState(SCREEN, 'too-few-options', async (fixtures) => {
  const options = SAMPLE_DECISION.options.slice(0, 1)
  const page = await openDraftScreen(fixtures, { options }, '/open')
  await expect(page.getByText('Add at least 2 options')).toBeVisible()
  return page
})

captureState(SCREEN, 'deadline-out-of-range', async (fixtures) => {
  const page = await openFilledForm(fixtures)
  await page.getByRole('radio', { name: 'Pick a time' }).click()
  await page.getByTestId('date-picker-input').fill('2020-01-15T18:00')
  await pressButton(page, 'Done')
  await expect(page.getByText('Choose a time between 1 hour and 30 days')).toBeVisible()
  return page
})

captureState(SCREEN, 'sending', async (fixtures) => {
  const page = await openFilledForm(fixtures)
  await page.route(`${fixtures.server.url}/rounds`, () => {})
  await pressButton(page, 'Open round')
  await expect(page.getByText('Opening…')).toBeVisible()
  return page
})

captureState(SCREEN, 'offline', async (fixtures) => {
  const page = await openFilledForm(fixtures)
  fixtures.server.setFaults({ dropConnections: true })
  await pressButton(page, 'Open round')
  await expect(page.getByText('Offline – try again')).toBeVisible()
  return page
})

captureState(SCREEN, 'largest', async (fixtures) => {
  const page = await openDraftScreen(fixtures, LARGEST_DECISION, '/open')
  await pressButton(page, 'Open round')
  await expect(page.getByText('Enter the name your family knows you by.')).toBeVisible()
  return page
})
