import { SAMPLE_FAMILY } from '@kinpact/simulation'
import { expect, type Frame, type Page } from '@playwright/test'
import { createStorageState, pressButton } from '../support/device'
import { test as baseTest } from '../support/fixtures'
import { answerRound, commitAnswers } from './steps/answers'
import { signAgreement, startSigning } from './steps/record'
import { joinRound, openResult, openRound } from './steps/round'
import { expectText } from './steps/screen'

const [ANA] = SAMPLE_FAMILY

const test = baseTest.extend<{ phone: Frame }>({
  viewport: { width: 1280, height: 900 },
  storageState: ({ previewUrl, server }, use) =>
    use(createStorageState(previewUrl, { apiUrl: server.url })),
  phone: async ({ page, previewUrl }, use) => {
    await page.goto(previewUrl)
    await page
      .getByTitle('Phone')
      .contentFrame()
      .getByText('No decisions yet')
      .waitFor({ timeout: 90_000 })
    await use(page.frame('phone')!)
    expect(await page.pageErrors()).toEqual([])
  },
})

test.slow()

test('the control panel takes a newcomer from a sample draft to a sealed record', async ({
  page,
  phone,
}) => {
  await decideSampleRound(page, phone)

  await startSigning(phone)
  await expectText(phone, 'screen-sign', 'You have signed')
  await pressButton(page, 'Sign as Ben')
  await pressButton(page, 'Sign as Carla')

  await expectText(phone, 'screen-sign', 'Sealed · signed by all 3')
})

test('"Get invited by Ben" leads to a sealed record', async ({ page, phone }) => {
  await pressButton(page, 'Get invited by Ben')
  await joinRound(phone, 'Ana')
  await commitAnswers(phone, ANA)
  await pressButton(page, 'Add a relative')
  await answerAndRevealAsRelatives(page, phone)
  await openResult(phone)

  await pressButton(page, 'Sign as Ben')
  await pressButton(page, 'Sign as Carla')
  await signAgreement(phone)

  await expectText(phone, 'screen-sign', 'Sealed · signed by all 3')
})

test('a second round reaches its result after the clock has moved', async ({ page, phone }) => {
  await decideSampleRound(page, phone)
  const firstResultUrl = phone.url()

  const result = await decideSampleRound(page, phone)

  await expect(result.getByTestId('result-verdict')).toBeVisible()
  expect(phone.url()).not.toBe(firstResultUrl)
})

/** Ends on the phone's Result screen, which it returns. */
async function decideSampleRound(panel: Page, phone: Frame) {
  await pressButton(panel, 'Use a sample draft')
  await openRound(phone, 'Ana')
  await pressButton(panel, 'Add a relative')
  await pressButton(panel, 'Add a relative')
  await answerRound(phone, ANA)
  await answerAndRevealAsRelatives(panel, phone)
  return openResult(phone)
}

async function answerAndRevealAsRelatives(panel: Page, phone: Frame) {
  await pressButton(panel, 'Answer as Ben')
  await pressButton(panel, 'Answer as Carla')
  await expectText(phone, 'screen-round-status', '3 of 3 have answered')
  await pressButton(panel, 'Pass the deadline')
  await pressButton(panel, 'Reveal as Ben')
  await pressButton(panel, 'Reveal as Carla')
}
