import { SAMPLE_DECISION } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { configureDevice, pressButton } from '../support/device'
import { openDraftScreen } from '../support/draft-screen'
import { createFamily } from '../support/family'
import { LARGEST_DECISION } from '../support/largest-family'

const SCREEN = 'screen-decision-editor'

captureState(SCREEN, 'no-options', async ({ openDevice }) => {
  const page = await openDevice()
  await pressButton(page, 'New decision')
  await expect(page.getByText('0 of 6')).toBeVisible()
  return page
})

captureState(
  SCREEN,
  'one-option',
  (fixtures) => openDraftScreen(fixtures, { options: SAMPLE_DECISION.options.slice(0, 1) }),
  async (page) => {
    await pressButton(page, 'Open round')
    await expect(page.getByText('Add at least 2 options')).toBeVisible()
  },
)

captureState(SCREEN, 'three-options', async (fixtures) => {
  const page = await openDraftScreen(fixtures)
  await expect(page.getByText('3 of 6')).toBeVisible()
  return page
})

captureState(SCREEN, 'six-options', async (fixtures) => {
  const page = await openDraftScreen(fixtures, LARGEST_DECISION)
  await expect(page.getByRole('button', { name: 'Add option' })).toBeDisabled()
  return page
})

captureState(SCREEN, 'invalid-fields', async (fixtures) => {
  const page = await openDraftScreen(fixtures, { title: '' })
  await page.getByLabel('Period in months').fill('61')
  await pressButton(page, 'Open round')
  await expect(page.getByText('Say what you are deciding.')).toBeVisible()
  return page
})

captureState(SCREEN, 'save-failed', async (fixtures) => {
  const page = await openDraftScreen(fixtures)
  await configureDevice(page, { storageFault: 'writes_fail' })
  await page.getByLabel('What are you deciding?').fill('Care for Mom this spring')
  await expect(page.getByText('Your last change is not saved')).toBeVisible()
  return page
})

captureState(SCREEN, 'currency-picker', async (fixtures) => {
  const page = await openDraftScreen(fixtures)
  await pressButton(page, 'Currency: USD')
  await page.getByLabel('Search').pressSequentially('rupees')
  await expect(page.getByText('Indian Rupee')).toBeVisible()
  return page
})

captureState(SCREEN, 'currency-refused', async (fixtures) => {
  const page = await openDraftScreen(fixtures, {
    options: [{ ...SAMPLE_DECISION.options[0], monthly: 2100_50 }],
  })
  await pressButton(page, 'Currency: USD')
  await page.getByLabel('Search').fill('yen')
  await page.getByTestId('currency-JPY').click()
  await expect(page.getByText('JPY has no decimals.')).toBeVisible()
  return page
})

captureState(SCREEN, 'delete', async (fixtures) => {
  const page = await openDraftScreen(fixtures)
  await pressButton(page, 'More actions')
  await page.getByTestId('delete-draft').click()
  await expect(page.getByText('Delete this draft?')).toBeVisible()
  return page
})

captureState(SCREEN, 'run-again', async ({ server, openDevice }) => {
  const family = await createFamily(server)
  family.passDeadline()
  const page = await openDevice({ member: family.organizer })
  await pressButton(page, 'Run again')
  await expect(page.getByText('This replaces the earlier round')).toBeVisible()
  return page
})
