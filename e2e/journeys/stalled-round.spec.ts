import { SAMPLE_DECISION } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { createFamily } from '../support/family'
import { test } from '../support/fixtures'
import { countDocuments } from './inspection/database'
import { getOptionCards } from './steps/draft'
import { openResult, openRoundStatus } from './steps/round'
import { expectText, getMemberRow, tapButton } from './steps/screen'

test('a stalled round is decided when the absent member returns and finishes it', async ({
  databaseUrl,
  server,
  openDevice,
}) => {
  const family = await createFamily(server)
  await family.commitAnswers()
  family.passDeadline()
  await family.revealAnswers(family.members.slice(1, 3))
  const anaDevice = await openDevice({ member: family.organizer })
  await openRoundStatus(anaDevice)
  await expectText(anaDevice, 'screen-round-status', '3 of 4 pieces are in')

  family.passRevealWindow()
  await expectText(anaDevice, 'screen-round-status', 'Some pieces are still missing')
  await expect(getMemberRow(anaDevice, 'Dev')).toContainText('Not yet')

  const lateDevice = await openDevice({ member: family.members[3] })
  await tapButton(lateDevice, 'screen-decisions', 'Review and continue')
  await expectText(lateDevice, 'screen-round-status', 'This round is waiting for your piece')
  expect(await countDocuments(databaseUrl, 'partial_sum')).toBe(3)
  await tapButton(lateDevice, 'screen-round-status', 'Finish this round')

  for (const device of [anaDevice, lateDevice]) {
    const result = await openResult(device)
    await expect(result.getByTestId('group-totals')).toContainText('$3,000.00')
  }
})

test('a round with one answer stalls without revealing it, and offers Run again', async ({
  databaseUrl,
  server,
  openDevice,
}) => {
  const family = await createFamily(server)
  await family.commitAnswers([family.organizer])
  const device = await openDevice({ member: family.organizer })
  await openRoundStatus(device)
  await expectText(device, 'screen-round-status', 'Your answers are in')

  family.passDeadline()

  await expectText(device, 'screen-round-status', 'Too few people answered')
  await tapButton(device, 'screen-round-status', 'Run again')
  await expect(getOptionCards(device)).toContainText(
    SAMPLE_DECISION.options.map(({ name }) => name),
  )
  expect(await countDocuments(databaseUrl, 'partial_sum')).toBe(0)
  expect(await countDocuments(databaseUrl, 'grades')).toBe(0)
})
