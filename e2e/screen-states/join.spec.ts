import { expect, type Page } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'
import { createFamily } from '../support/family'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_FAMILY } from '../support/largest-family'

const SCREEN = 'screen-join'
const LOOKUP_URL = '**/rounds/by-code/*'

async function openInvitation(
  { server, openDevice }: TestFixtures,
  familyOptions?: Parameters<typeof createFamily>[1],
) {
  const { round } = await createFamily(server, familyOptions)
  const page = await openDevice({ path: `/join/${round.joinCode}` })
  await expect(page.getByRole('heading', { name: round.snapshot.title })).toBeVisible()
  return page
}

async function joinAs(page: Page, displayName: string) {
  await page.getByLabel('Your name').fill(displayName)
  await pressButton(page, 'Join')
}

captureState(SCREEN, 'empty', ({ openDevice }) => openDevice({ path: '/join' }))

captureState(SCREEN, 'invitation', (fixtures) => openInvitation(fixtures))

captureState(SCREEN, 'code-not-found', async ({ openDevice }) => {
  const page = await openDevice({ path: '/join/7KQ4M2XD' })
  await expect(page.getByText('Code not found')).toBeVisible()
  return page
})

captureState(SCREEN, 'round-closed', async ({ server, openDevice }) => {
  const family = await createFamily(server)
  family.passDeadline()
  const page = await openDevice({ path: `/join/${family.round.joinCode}` })
  await expect(page.getByText('Round closed')).toBeVisible()
  return page
})

captureState(SCREEN, 'offline', async ({ server, openDevice }) => {
  server.setFaults({ dropConnections: true })
  const page = await openDevice({ path: '/join/7KQ4M2XD' })
  await expect(page.getByText('Offline – try again')).toBeVisible()
  return page
})

captureState(SCREEN, 'name-taken', async (fixtures) => {
  const page = await openInvitation(fixtures)
  await joinAs(page, 'bEN ')
  await expect(page.getByText(/already has that name/)).toBeVisible()
  return page
})

captureState(SCREEN, 'full', async (fixtures) => {
  const page = await openInvitation(fixtures, LARGEST_FAMILY)
  await joinAs(page, 'Elena')
  await expect(page.getByText(/This round is full/)).toBeVisible()
  return page
})

captureState(SCREEN, 'too-many-tries', async ({ openDevice }) => {
  const page = await openDevice({ path: '/join' })
  await page.route(LOOKUP_URL, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Too many requests.' } }),
  )
  await page.getByLabel('Join code').fill('7KQ4M2XD')
  await expect(page.getByText(/Too many tries/)).toBeVisible()
  return page
})

captureState(SCREEN, 'failed-hash-check', async ({ server, openDevice }) => {
  const { round } = await createFamily(server)
  const page = await openDevice({ path: '/join' })
  await page.route(LOOKUP_URL, async (route) => {
    const json = await (await route.fetch()).json()
    json.round.snapshot.options[0].monthly = 1
    await route.fulfill({ json })
  })
  await page.getByLabel('Join code').fill(round.joinCode)
  await expect(page.getByText(/do not match what the organizer signed/)).toBeVisible()
  return page
})

captureState(SCREEN, 'key-lost', async ({ server, openDevice }) => {
  const { organizer, round } = await createFamily(server)
  organizer.secureStorage.items.clear()
  const page = await openDevice({ member: organizer, path: `/join/${round.joinCode}` })
  await expect(page.getByText(/cannot join this round again/)).toBeVisible()
  return page
})
