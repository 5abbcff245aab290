import { formatJoinCode } from '@kinpact/protocol'
import { SAMPLE_DECISION, SAMPLE_FAMILY } from '@kinpact/simulation'
import { expect, type Locator } from '@playwright/test'
import { getScreen } from '../support/device'
import { createFamily } from '../support/family'
import { test, type TestFixtures } from '../support/fixtures'
import { recordScreenIds } from './inspection/recorders'
import { commitAnswers } from './steps/answers'
import { joinRound, openRoundStatus } from './steps/round'
import { expectText, getTextField, tapButton } from './steps/screen'

const [ANA, BEN] = SAMPLE_FAMILY
const GRADE_COUNT = 6

test('a join link leads to a committed answer in three screens and a confirmation', async ({
  server,
  openDevice,
}) => {
  const { round } = await createFamily(server, { relatives: [ANA] })
  const device = await openDevice({ path: `/join/${round.joinCode}` })
  const readScreenIds = await recordScreenIds(device)

  await joinRound(device, 'Ben')
  await commitAnswers(device, BEN)

  expect(await readScreenIds()).toEqual([
    'screen-join',
    'screen-declare',
    'confirm-sheet',
    'screen-round-status',
  ])
})

test('the Paste button finds the round in a whole shared invitation', async ({
  server,
  openDevice,
}) => {
  const { device, codeField, expectedCode } = await openJoinWithCopiedInvitation({
    server,
    openDevice,
  })

  await tapButton(device, 'screen-join', 'Paste')

  await expect(codeField).toHaveValue(expectedCode)
  await expectText(device, 'screen-join', 'Ana invites you to decide')
})

test('a whole shared invitation pasted into the code field finds the round', async ({
  server,
  openDevice,
}) => {
  const { device, codeField, expectedCode } = await openJoinWithCopiedInvitation({
    server,
    openDevice,
  })

  await codeField.press('ControlOrMeta+V')

  await expect(codeField).toHaveValue(expectedCode)
  await expectText(device, 'screen-join', 'Ana invites you to decide')
})

test('every grade and Commit can be reached at 320×568 with 200% text', async ({
  server,
  openDevice,
}) => {
  const { round } = await createFamily(server, { relatives: [ANA] })
  const device = await openDevice({
    path: `/join/${round.joinCode}`,
    config: { fontScale: 2 },
    contextOptions: { viewport: { width: 320, height: 568 } },
  })
  await joinRound(device, 'Ben')
  const form = getScreen(device, 'screen-declare')
  await getTextField(form, 'Money a month').fill('250')

  const grades = form.getByRole('radio')
  await expect(grades).toHaveCount(SAMPLE_DECISION.options.length * GRADE_COUNT)
  for (const grade of await grades.all()) {
    await scrollToAndTap(grade)
    await expect(grade).toBeChecked()
  }
  await scrollToAndTap(form.getByRole('button', { name: 'Commit' }))
  await scrollToAndTap(device.getByRole('button', { name: 'Commit answers' }))

  await expectText(device, 'screen-round-status', 'Your answers are in')
})

/** Opens Join on an empty device, whose clipboard holds the invitation that the organizer shared. */
async function openJoinWithCopiedInvitation({
  server,
  openDevice,
}: Pick<TestFixtures, 'server' | 'openDevice'>) {
  const { organizer, round } = await createFamily(server, { relatives: [ANA] })
  const anaDevice = await openDevice({ member: organizer })
  await openRoundStatus(anaDevice)
  await tapButton(anaDevice, 'screen-round-status', 'Invite')
  // The preview shares text through the clipboard, which all contexts of a browser have in common.
  await tapButton(anaDevice, 'screen-invitation', 'Share')
  await expect
    .poll(() => anaDevice.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`${SAMPLE_DECISION.title}.+kinpact://join/${round.joinCode}`, 's'))

  const device = await openDevice()
  await tapButton(device, 'screen-decisions', 'Join with code')
  const codeField = getTextField(getScreen(device, 'screen-join'), 'Join code')
  return { device, codeField, expectedCode: formatJoinCode(round.joinCode) }
}

/** Fails if `control` does not fit the viewport, or if another element covers it. */
async function scrollToAndTap(control: Locator) {
  await control.scrollIntoViewIfNeeded()
  // Scroll offsets are whole pixels, so a fraction of a pixel can stay outside.
  await expect(control).toBeInViewport({ ratio: 0.98 })
  await control.tap()
}
