import { SAMPLE_DECISION, SAMPLE_FAMILY } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { getScreen } from '../support/device'
import { openDraftScreen } from '../support/draft-screen'
import { createFamily } from '../support/family'
import { test } from '../support/fixtures'
import { countDocuments } from './inspection/database'
import { fillAnswers, submitAnswers } from './steps/answers'
import { enterJoinCode, joinRound, openRound } from './steps/round'
import { expectText, getMemberRow, tapButton } from './steps/screen'

test('acceptance 5: the join code shows the round and its frozen options on a second device', async ({
  databaseUrl,
  server,
  openDevice,
}) => {
  const anaDevice = await openDraftScreen({ databaseUrl, server, openDevice })
  const joinCode = await openRound(anaDevice, 'Ana')
  const benDevice = await openDevice()

  await enterJoinCode(benDevice, joinCode)

  await expectText(benDevice, 'screen-join', SAMPLE_DECISION.title)
  await expectText(benDevice, 'screen-join', 'Fixed')
  for (const { name } of SAMPLE_DECISION.options) await expectText(benDevice, 'screen-join', name)
  await expect(getScreen(benDevice, 'screen-join').getByText(/^\$.* a month$/)).toHaveText([
    '$2,680.00 a month',
    '$1,900.00 a month',
    '$4,500.00 a month',
  ])
  await joinRound(benDevice, 'Ben')
  await expect(getMemberRow(anaDevice, 'Ben')).toBeVisible()
})

test('acceptance 6: a commit after the deadline is rejected with "Round closed"', async ({
  databaseUrl,
  server,
  openDevice,
}) => {
  const family = await createFamily(server)
  const device = await openDevice({ member: family.organizer })
  await tapButton(device, 'screen-decisions', 'Give your answers')
  await fillAnswers(device, SAMPLE_FAMILY[0])

  // A connected device would learn of the deadline and remove Commit before it can be tapped.
  await device.context().setOffline(true)
  family.passDeadline()
  await submitAnswers(device)
  await expectText(device, 'screen-round-status', 'Not yet sent')
  await device.context().setOffline(false)

  await expectText(device, 'screen-round-status', 'Round closed')
  await expect(getScreen(device, 'screen-round-status')).toContainText('they are not counted')
  expect(await countDocuments(databaseUrl, 'commitment')).toBe(0)
})
