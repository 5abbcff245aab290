import { readFile } from 'node:fs/promises'
import { SAMPLE_DECISION, type SampleDecision } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { captureState, OUTPUT_DIRECTORY } from '../support/capture-state'
import { openDraftScreen } from '../support/draft-screen'
import { createFamily } from '../support/family'
import { test, type TestFixtures } from '../support/fixtures'
import { LARGEST_DECISION } from '../support/largest-family'

const SCREEN = 'screen-cost-breakdown'

const ZERO_AMOUNTS = {
  upfront: 0,
  monthly: 0,
  travelMonthly: 0,
  foodStayMonthly: 0,
  lostEarningsPerDay: 0,
}

function openDraftCosts(fixtures: TestFixtures, overrides?: Partial<SampleDecision>) {
  return openDraftScreen(fixtures, overrides, '/costs')
}

captureState(SCREEN, 'draft', async (fixtures) => {
  const page = await openDraftCosts(fixtures)
  await expect(page.getByTestId('cost-row-1')).toContainText('$25,800.00')
  return page
})

captureState(SCREEN, 'option-lines', async (fixtures) => {
  const page = await openDraftCosts(fixtures)
  await page.getByTestId('cost-bar-1').click()
  await expect(page.getByTestId('option-lines')).toContainText('$600.00 a month')
  return page
})

captureState(SCREEN, 'round', async ({ server, openDevice }) => {
  const { organizer, round } = await createFamily(server)
  const page = await openDevice({ member: organizer, path: `/round/${round.id}/costs` })
  await expect(page.getByText(/These figures are fixed/)).toBeVisible()
  return page
})

captureState(SCREEN, 'no-options', async (fixtures) => {
  const page = await openDraftCosts(fixtures, { options: [] })
  await expect(page.getByRole('heading', { name: 'No options yet' })).toBeVisible()
  return page
})

captureState(SCREEN, 'invalid-period', async (fixtures) => {
  const page = await openDraftCosts(fixtures, { periodMonths: 61 })
  await expect(page.getByText('Choose a period first')).toBeVisible()
  return page
})

captureState(SCREEN, 'all-zero', async (fixtures) => {
  const options = SAMPLE_DECISION.options.map((option) => ({ ...option, ...ZERO_AMOUNTS }))
  const page = await openDraftCosts(fixtures, { options })
  await expect(page.getByText('Every amount is zero')).toBeVisible()
  return page
})

captureState(SCREEN, 'largest-amounts', async (fixtures) => {
  const page = await openDraftCosts(fixtures, LARGEST_DECISION)
  await expect(page.getByTestId('cost-row-0')).toContainText('$20,409,999,999,979.59')
  return page
})

captureState(SCREEN, 'largest-option-lines', async (fixtures) => {
  const page = await openDraftCosts(fixtures, LARGEST_DECISION)
  await page.getByTestId('cost-bar-0').click()
  await expect(page.getByTestId('option-lines')).toContainText('$20,409,999,999,979.59')
  return page
})

const DECISION_BY_DOCUMENT_NAME = {
  'markup-title': { ...SAMPLE_DECISION, title: '<b>Mom & "Dad"</b> / 2027' },
  'largest-amounts': LARGEST_DECISION,
}

for (const [documentName, decision] of Object.entries(DECISION_BY_DOCUMENT_NAME)) {
  test(`cost-document--${documentName}`, async ({ databaseUrl, server, openDevice }) => {
    const page = await openDraftCosts({ databaseUrl, server, openDevice }, decision)
    const download = page.waitForEvent('download')
    await page.getByTestId('share-costs').click()

    const documentPage = await page.context().newPage()
    await documentPage.setContent(await readFile(await (await download).path(), 'utf8'))
    await documentPage.pdf({ format: 'A4', path: `${OUTPUT_DIRECTORY}/${test.info().title}.pdf` })
    await expect(documentPage.getByRole('heading', { level: 1 })).toHaveText(decision.title)
  })
}
