import { createSimulatedMember, type SampleDecision } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_DECISION } from '../support/largest-family'

const SCREEN = 'screen-option-editor'

/** Opens a new option if `optionIndex` is undefined. */
async function openOptionEditor(
  { server, openDevice }: TestFixtures,
  optionIndex?: number,
  decision?: SampleDecision,
) {
  const member = createSimulatedMember({ apiUrl: server.url, displayName: 'Ana' })
  const draft = (await member.client.getDraft(await member.createDraft(decision)))!
  const optionId = optionIndex === undefined ? 'new' : draft.options[optionIndex]!.id
  return openDevice({ member, path: `/decision/${draft.id}/option/${optionId}` })
}

captureState(SCREEN, 'new', async (fixtures) => {
  const page = await openOptionEditor(fixtures)
  await expect(page.getByRole('heading', { name: 'New option' })).toBeVisible()
  return page
})

captureState(SCREEN, 'edit', async (fixtures) => {
  const page = await openOptionEditor(fixtures, 1)
  await expect(page.getByText('$1,900.00 a month')).toBeVisible()
  return page
})

captureState(SCREEN, 'field-errors', async (fixtures) => {
  const page = await openOptionEditor(fixtures)
  await page.getByLabel('Upfront cost').fill('5k')
  await page.getByLabel('Monthly cost').fill('1200')
  await page.getByLabel('Travel a month').fill('12.345')
  await pressButton(page, 'Save')
  await expect(page.getByText('Give this option a name.')).toBeVisible()
  return page
})

captureState(SCREEN, 'unsaved-changes', async (fixtures) => {
  const page = await openOptionEditor(fixtures, 1)
  await page.getByLabel('Monthly cost').fill('750')
  await pressButton(page, 'Back')
  await expect(page.getByText('Discard your changes?')).toBeVisible()
  return page
})

captureState(SCREEN, 'largest-amounts', async (fixtures) => {
  const page = await openOptionEditor(fixtures, 0, LARGEST_DECISION)
  await expect(page.getByText('$339,999,999,999.66 a month')).toBeVisible()
  return page
})
