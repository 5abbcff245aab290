import { expect } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import { openDraftScreen } from '../support/draft-screen'
import { createFamily } from '../support/family'

const SCREEN = 'screen-invitation'

captureState(SCREEN, 'open', async (fixtures) => {
  const page = await openDraftScreen(fixtures)
  await pressButton(page, 'Open round')
  await page.getByLabel('Your name').fill('Ana')
  await pressButton(page, 'Open round')
  await expect(page.getByTestId('join-code')).toBeVisible()
  return page
})

captureState(SCREEN, 'copied', async ({ server, openDevice }) => {
  const { organizer, round } = await createFamily(server)
  const page = await openDevice({ member: organizer, path: `/round/${round.id}/invitation` })
  await pressButton(page, 'Copy')
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible()
  return page
})

captureState(SCREEN, 'closed', async ({ server, openDevice }) => {
  const { organizer, round, passDeadline } = await createFamily(server)
  passDeadline()
  const page = await openDevice({ member: organizer, path: `/round/${round.id}/invitation` })
  await expect(page.getByRole('heading', { name: 'Round closed' })).toBeVisible()
  return page
})
