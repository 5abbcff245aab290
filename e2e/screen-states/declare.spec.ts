import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { getScreen, pressButton } from '../support/device'
import { createFamily } from '../support/family'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_DECISION } from '../support/largest-family'

const SCREEN = 'screen-declare'

type Family = Awaited<ReturnType<typeof createFamily>>

function openDeclare({ openDevice }: TestFixtures, { organizer, round }: Family) {
  return openDevice({ member: organizer, path: `/round/${round.id}/declare` })
}

async function openFilledForm(fixtures: TestFixtures, family: Family, moneyText = '900') {
  const page = await openDeclare(fixtures, family)
  await page.getByLabel('Money a month').fill(moneyText)
  await page.getByTestId('field-days-increase').click()
  await page.getByTestId('field-room').click()
  for (const { position } of family.round.snapshot.options) {
    await page.getByTestId(`grade-${position}-${position === 1 ? 'VeryGood' : 'Good'}`).click()
  }
  return page
}

captureState(SCREEN, 'empty', async (fixtures) => {
  const page = await openDeclare(fixtures, await createFamily(fixtures.server))
  await expect(page.getByText('Zero is an answer too.')).toBeVisible()
  return page
})

captureState(SCREEN, 'filled', async (fixtures) => {
  const page = await openFilledForm(fixtures, await createFamily(fixtures.server))
  await page.reload()
  await expect(page.getByTestId('grade-1-VeryGood')).toBeChecked()
  return page
})

captureState(SCREEN, 'incomplete', async (fixtures) => {
  const page = await openDeclare(fixtures, await createFamily(fixtures.server))
  await page.getByTestId('grade-1-Good').click()
  await page.getByTestId('grade-0-Good').click()
  await page.getByLabel('Money a month').fill('0')
  await page.getByRole('heading', { name: 'Your answers' }).click()
  await pressButton(page, 'Commit')
  await expect(page.getByText('Choose a grade for this option.')).toBeInViewport()
  return page
})

captureState(SCREEN, 'confirming', async (fixtures) => {
  const page = await openFilledForm(fixtures, await createFamily(fixtures.server))
  await pressButton(page, 'Commit')
  await expect(page.getByText(/Committing is not yet agreeing/)).toBeVisible()
  return page
})

captureState(SCREEN, 'not-yet-sent', async (fixtures) => {
  const page = await openFilledForm(fixtures, await createFamily(fixtures.server))
  fixtures.server.setFaults({ dropConnections: true })
  await pressButton(page, 'Commit')
  await pressButton(page, 'Commit answers')
  await pressButton(page, 'See your answers')
  await expect(getScreen(page, SCREEN).getByText('Not yet sent')).toBeVisible()
  return page
})

captureState(SCREEN, 'locked', async (fixtures) => {
  const family = await createFamily(fixtures.server)
  await family.commitAnswers([family.organizer])
  const page = await openDeclare(fixtures, family)
  await expect(page.getByText('$900.00')).toBeVisible()
  return page
})

captureState(SCREEN, 'round-closed', async (fixtures) => {
  const family = await createFamily(fixtures.server)
  const page = await openFilledForm(fixtures, family)
  await pressButton(page, 'Commit')
  family.passDeadline()
  await expect(getScreen(page, SCREEN).getByText('Round closed')).toBeVisible()
  return page
})

captureState(SCREEN, 'largest', async (fixtures) => {
  const family = await createFamily(fixtures.server, { decision: LARGEST_DECISION })
  return openFilledForm(fixtures, family, '9999999999.99')
})

captureState(SCREEN, 'largest-confirming', async (fixtures) => {
  const family = await createFamily(fixtures.server, { decision: LARGEST_DECISION })
  const page = await openFilledForm(fixtures, family, '9999999999.99')
  await pressButton(page, 'Commit')
  await expect(page.getByText(/Committing is not yet agreeing/)).toBeVisible()
  return page
})
