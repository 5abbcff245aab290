import { expect, type Page } from '@playwright/test'
import { captureState } from '../support/capture-state'
import { getScreen } from '../support/device'
import { createDecidedFamily, createFamily, createSealedFamily } from '../support/family'
import type { TestFixtures } from '../support/fixtures'
import { LARGEST_FAMILY } from '../support/largest-family'

const SCREEN = 'screen-round-status'

type Family = Awaited<ReturnType<typeof createFamily>>

async function expectText(page: Page, text: string) {
  await expect(getScreen(page, SCREEN).getByText(text, { exact: true })).toBeVisible()
}

/** Captures the phone of the second member, with reminders allowed, once it shows `expectedText`. */
function captureStatus(
  stateName: string,
  expectedText: string,
  prepareFamily: (family: Family, fixtures: TestFixtures) => unknown,
  familyOptions?: Parameters<typeof createFamily>[1],
) {
  captureState(SCREEN, stateName, async (fixtures) => {
    const family = await createFamily(fixtures.server, familyOptions)
    await prepareFamily(family, fixtures)
    const page = await openStatus(fixtures, family)
    await expectText(page, expectedText)
    return page
  })
}

function openStatus({ openDevice }: TestFixtures, family: Family, roundId = family.round.id) {
  const config = { notificationPermission: 'granted' } as const
  return openDevice({ member: family.members[1], path: `/round/${roundId}`, config })
}

function selectMembers({ members }: Family, ...displayNames: string[]) {
  return displayNames.map((name) => members.find(({ displayName }) => displayName === name)!)
}

captureStatus('not-answered', '2 of 4 have answered', (family) =>
  family.commitAnswers(selectMembers(family, 'Ana', 'Carla')),
)

captureStatus('answered', 'Your answers are in', (family) =>
  family.commitAnswers(selectMembers(family, 'Ana', 'Carla', 'Ben')),
)

captureState(SCREEN, 'recommit', async ({ server, openDevice }) => {
  const family = await createFamily(server)
  await family.commitAnswers()
  const page = await openDevice({ member: family.organizer, path: `/round/${family.round.id}` })
  await expectText(page, 'More relatives have answered')
  return page
})

captureStatus('not-yet-sent', 'You are offline', async (family, { server }) => {
  server.setFaults({ dropConnections: true })
  await family.commitAnswers(selectMembers(family, 'Ben'))
})

captureStatus('too-late', 'Round closed', async (family, { server }) => {
  await family.commitAnswers(selectMembers(family, 'Ana', 'Carla', 'Dev'))
  server.setFaults({ dropConnections: true })
  await family.commitAnswers(selectMembers(family, 'Ben'))
  family.passDeadline()
  server.setFaults({})
})

captureStatus('revealing', '2 of 3 pieces are in', async (family) => {
  await family.commitAnswers(selectMembers(family, 'Ana', 'Ben', 'Carla'))
  family.passDeadline()
  await family.revealAnswers([family.organizer])
})

captureStatus('consent-two-members', 'Share the total anyway', async (family) => {
  await family.commitAnswers(selectMembers(family, 'Ana', 'Ben'))
  family.passDeadline()
})

captureState(SCREEN, 'consent-members-changed', async (fixtures) => {
  const family = await createDecidedFamily(fixtures.server)
  const rerun = await family.organizer.rerunRound(family.round.id)
  for (const member of selectMembers(family, 'Ana', 'Ben', 'Carla')) {
    await member.joinRound(rerun.joinCode)
    await member.commitAnswers(rerun.id, member.answers)
  }
  fixtures.server.clock.set(new Date(rerun.deadline))
  const page = await openStatus(fixtures, family, rerun.id)
  await expectText(page, 'Not the same people answered this time')
  return page
})

captureStatus('consent-reveal-timeout', 'Finish this round', async (family) => {
  await family.commitAnswers()
  family.passDeadline()
  await family.revealAnswers(selectMembers(family, 'Ana', 'Carla', 'Dev'))
  family.passRevealWindow()
})

captureStatus('stalled-too-few-members', 'Too few people answered', async (family) => {
  await family.commitAnswers(selectMembers(family, 'Ben'))
  family.passDeadline()
})

captureStatus('stalled-reveal-timeout', 'Some pieces are still missing', async (family) => {
  await family.commitAnswers()
  family.passDeadline()
  await family.revealAnswers(selectMembers(family, 'Ana', 'Ben', 'Carla'))
  family.passRevealWindow()
})

captureStatus('replaced', 'Join the new round', ({ organizer, round }) =>
  organizer.rerunRound(round.id),
)

captureStatus(
  'successor-closed',
  'The new round can no longer be joined. Ask your family for a code if they started another.',
  async ({ organizer, round }, { server }) => {
    const successor = await organizer.rerunRound(round.id)
    server.clock.set(new Date(Date.parse(successor.deadline) + 1000))
  },
)

captureState(SCREEN, 'decided', async (fixtures) => {
  const page = await openStatus(fixtures, await createDecidedFamily(fixtures.server))
  await expectText(page, 'The result is ready')
  return page
})

captureState(SCREEN, 'sealed', async (fixtures) => {
  const page = await openStatus(fixtures, await createSealedFamily(fixtures.server))
  await expectText(page, 'Signed and sealed')
  return page
})

captureStatus('key-lost', 'This phone has lost its key', async (family) => {
  await family.commitAnswers()
  family.members[1]!.secureStorage.items.clear()
})

captureState(SCREEN, 'reinstall', async ({ server, openDevice }) => {
  const { organizer, round, commitAnswers } = await createFamily(server)
  await commitAnswers()
  organizer.storage.items.clear()
  const page = await openDevice({ member: organizer, path: `/join/${round.joinCode}` })
  await expectText(page, 'You answered before reinstalling')
  return page
})

captureState(SCREEN, 'failed-verification', async (fixtures) => {
  const family = await createFamily(fixtures.server)
  await family.commitAnswers()
  const page = await openStatus(fixtures, family)
  await page.route('**/commitments', async (route) => {
    const { commitments } = await (await route.fetch()).json()
    await route.fulfill({ json: { commitments: commitments.slice(1) } })
  })
  family.passDeadline()
  await expectText(page, 'Someone’s locked answers are missing.')
  return page
})

captureStatus('offline', 'You are offline', async (family, { server }) => {
  await family.commitAnswers(selectMembers(family, 'Ana', 'Ben'))
  server.setFaults({ dropConnections: true })
})

captureStatus(
  'largest',
  '2 of 5 pieces are in',
  async (family) => {
    await family.commitAnswers(family.members.slice(0, 5))
    family.passDeadline()
    await family.revealAnswers([family.organizer])
  },
  LARGEST_FAMILY,
)
