import { SAMPLE_FAMILY } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { createFamily } from '../support/family'
import { test } from '../support/fixtures'
import { countDocuments } from './inspection/database'
import { answerRound } from './steps/answers'
import { openResult, openRoundStatus } from './steps/round'
import { expectText, tapButton } from './steps/screen'

const [ANA, BEN] = SAMPLE_FAMILY

test('two members get a total only after each of them consents', async ({
  databaseUrl,
  server,
  openDevice,
}) => {
  const family = await createFamily(server, { relatives: [ANA, BEN] })
  const anaDevice = await openDevice({ member: family.members[0] })
  const benDevice = await openDevice({ member: family.members[1] })
  const devices = [anaDevice, benDevice]
  for (const device of devices) await openRoundStatus(device)
  await answerRound(anaDevice, ANA)
  await answerRound(benDevice, BEN)

  family.passDeadline()
  for (const device of devices)
    await expectText(device, 'screen-round-status', 'Only two of you answered')
  expect(await countDocuments(databaseUrl, 'partial_sum')).toBe(0)

  await tapButton(anaDevice, 'screen-round-status', 'Share the total anyway')
  await expectText(benDevice, 'screen-round-status', '1 of 2 pieces is in')
  expect(await countDocuments(databaseUrl, 'partial_sum')).toBe(1)

  await tapButton(benDevice, 'screen-round-status', 'Share the total anyway')
  for (const device of devices) {
    const result = await openResult(device)
    await expect(result.getByTestId('group-totals')).toContainText('$2,100.00')
  }
})
