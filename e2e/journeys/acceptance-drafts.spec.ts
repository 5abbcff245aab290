import { SAMPLE_DECISION } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { getScreen } from '../support/device'
import { test } from '../support/fixtures'
import { changeMonthlyCost, createOption, getOptionCards, writeDraft } from './steps/draft'
import { submitOpening } from './steps/round'
import { expectText, getTextField, tapButton } from './steps/screen'

test('acceptance 1: a fresh install shows "No decisions yet" and both buttons', async ({
  openDevice,
}) => {
  const home = getScreen(await openDevice(), 'screen-decisions')

  await expect(home.getByText('No decisions yet')).toBeVisible()
  await expect(home.getByRole('button', { name: 'New decision' })).toBeInViewport()
  await expect(home.getByRole('button', { name: 'Join with code' })).toBeInViewport()
})

test('acceptance 2: "Add option" is disabled in a draft with 6 options', async ({ openDevice }) => {
  const device = await openDevice()
  const options = Array.from({ length: 6 }, (_, index) => createOption(`Option ${index + 1}`))

  await writeDraft(device, { ...SAMPLE_DECISION, options })

  await expect(getOptionCards(device)).toHaveCount(6)
  await expect(device.getByRole('button', { name: 'Add option' })).toBeDisabled()
})

test('acceptance 3: the breakdown shows 1980.00, then 980.00, and 12760.00 in total', async ({
  openDevice,
}) => {
  const device = await openDevice()
  const option = createOption('Home aide', {
    upfront: 1000_00,
    monthly: 500_00,
    travelMonthly: 50_00,
    foodStayMonthly: 30_00,
    presenceDays: 4,
    lostEarningsPerDay: 100_00,
  })
  await writeDraft(device, { ...SAMPLE_DECISION, periodMonths: 12, options: [option] })

  await tapButton(device, 'screen-decision-editor', 'Compare costs')

  const costRow = getScreen(device, 'screen-cost-breakdown').getByTestId('cost-row-0')
  await expect(costRow.getByText('$')).toHaveText(['$1,980.00', '$980.00', '$12,760.00'])
  await expect(costRow.getByRole('group')).toHaveAccessibleName(
    'Home aide, First month: $1,980.00, Later months: $980.00, Total: $12,760.00',
  )
})

test('acceptance 4: Open round with 1 option shows "Add at least 2 options"', async ({
  openDevice,
}) => {
  const device = await openDevice()
  await writeDraft(device, { ...SAMPLE_DECISION, options: [createOption('Home aide')] })

  await tapButton(device, 'screen-decision-editor', 'Open round')

  await expectText(device, 'screen-decision-editor', 'Add at least 2 options')
})

test('acceptance 12: a draft works offline, and Open round shows "Offline – try again"', async ({
  openDevice,
}) => {
  const device = await openDevice()
  const editor = getScreen(device, 'screen-decision-editor')
  // A phone has its fonts in the app bundle, whereas the preview downloads them.
  await device.waitForLoadState('networkidle')
  await device.context().setOffline(true)

  const options = [createOption('Home aide', { monthly: 500_00 }), createOption('Day centre')]
  await writeDraft(device, { ...SAMPLE_DECISION, options })
  await changeMonthlyCost(device, 'Day centre', '640')
  await getTextField(editor, 'What are you deciding?').fill('Care for Dad')
  await tapButton(device, 'screen-decision-editor', 'Back')
  await device.getByRole('button', { name: 'Care for Dad' }).click()
  await expect(getOptionCards(device)).toContainText(['$500.00', '$640.00'])

  await submitOpening(device, 'Ana')

  await expectText(device, 'screen-open-round', 'Offline – try again')
})
