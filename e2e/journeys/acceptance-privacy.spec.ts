import { SAMPLE_DECISION, type SampleAnswers } from '@kinpact/simulation'
import { expect, type Page } from '@playwright/test'
import { getScreen } from '../support/device'
import { test, type TestFixtures } from '../support/fixtures'
import { readAllRows } from './inspection/database'
import { findAmount } from './inspection/find-amount'
import { recordStorageWrites, recordTexts, recordTraffic } from './inspection/recorders'
import { answerRound, commitAnswers } from './steps/answers'
import { createOption, writeDraft } from './steps/draft'
import { openRecord, signAgreement, startSigning } from './steps/record'
import { enterJoinCode, joinRound, openResult, openRound, passDeadline } from './steps/round'
import { expectText, tapButton } from './steps/screen'

const GROUP_TOTAL = 1000_00

/** No cost, total or part that follows from these options equals a declared amount. */
const OPTIONS = [
  createOption('Home aide', { monthly: 730_00 }),
  createOption('Day centre', { monthly: 910_00 }),
]

type Member = Awaited<ReturnType<typeof createMember>>

test('acceptance 7: 300, 500 and 200 total 1000, and no screen or document discloses them', async ({
  databaseUrl,
  server,
  openDevice,
}) => {
  test.slow()
  const ana = await createMember({ server, openDevice }, 'Ana', 300_00)
  const ben = await createMember({ server, openDevice }, 'Ben', 500_00)
  const carla = await createMember({ server, openDevice }, 'Carla', 200_00)
  const members = [ana, ben, carla]

  await test.step('each member commits on their own device', async () => {
    await writeDraft(ana.device, { ...SAMPLE_DECISION, options: OPTIONS })
    const joinCode = await openRound(ana.device, ana.displayName)
    await answerRound(ana.device, createAnswers(ana))
    for (const member of [ben, carla]) {
      await enterJoinCode(member.device, joinCode)
      await joinRound(member.device, member.displayName)
      await commitAnswers(member.device, createAnswers(member))
    }
  })

  await test.step('each device shows the group total', async () => {
    passDeadline(server)
    for (const { device } of members) {
      const result = await openResult(device)
      await expect(result.getByTestId('group-totals')).toContainText('$1,000.00')
    }
  })

  await test.step('the members sign, and visit the remaining screens', async () => {
    await startSigning(ana.device)
    for (const { device } of [ben, carla]) await signAgreement(device)
    for (const { device } of members) await visitRemainingScreens(device)
  })

  await test.step("a device's screens show only its owner's amount", async () => {
    for (const member of members) {
      const texts = await member.readTexts()
      expect(listDisclosedNames(texts, members)).toEqual([member.displayName])
      expect(findAmount(texts, GROUP_TOTAL)).not.toEqual([])
    }
  })

  await test.step('nothing that is sent or stored holds a declared amount', async () => {
    for (const { displayName, readTraffic, readStorageWrites } of members) {
      const captures = { ...(await readTraffic()), storageWrites: await readStorageWrites() }
      for (const [source, values] of Object.entries(captures)) {
        expect(values, `${source} of ${displayName}`).not.toEqual([])
        expect(listDisclosedNames(values, members), `${source} of ${displayName}`).toEqual([])
      }
    }
    expect(listDisclosedNames(await readAllRows(databaseUrl), members)).toEqual([])
  })

  await test.step('the same search finds the group total in the agreement', async () => {
    const captures = {
      requests: (await ana.readTraffic()).requests,
      databaseRows: await readAllRows(databaseUrl),
      responses: (await ben.readTraffic()).responses,
      storageWrites: await carla.readStorageWrites(),
    }
    for (const [source, values] of Object.entries(captures)) {
      expect(findAmount(values, GROUP_TOTAL), source).not.toEqual([])
    }
  })
})

/** Opens an empty device, and records all that it renders, transfers and stores. */
async function createMember(
  { server, openDevice }: Pick<TestFixtures, 'server' | 'openDevice'>,
  displayName: string,
  money: number,
) {
  const device = await openDevice()
  return {
    displayName,
    money,
    device,
    readTraffic: await recordTraffic(device, server.url),
    readTexts: await recordTexts(device),
    readStorageWrites: await recordStorageWrites(device),
  }
}

function createAnswers({ money }: Member): SampleAnswers {
  return { capacity: { money, days: 0, room: false }, grades: ['Good', 'Fair'] }
}

/** Returns the names of the members whose declared amount appears in `data`. */
function listDisclosedNames(data: unknown, members: Member[]) {
  return members
    .filter(({ money }) => findAmount(data, money).length > 0)
    .map(({ displayName }) => displayName)
}

/** Starts on Sign. */
async function visitRemainingScreens(device: Page) {
  await expectText(device, 'screen-sign', 'Sealed · signed by all 3')
  await tapButton(device, 'screen-sign', 'Back')
  await tapButton(device, 'screen-result', 'Back')
  await tapButton(device, 'screen-round-status', 'See your answers')
  await expectText(device, 'screen-declare', 'What you can give')
  await tapButton(device, 'screen-declare', 'Back')
  await tapButton(device, 'screen-round-status', 'View options')
  await expect(device.getByTestId('cost-chart')).toBeVisible()
  await tapButton(device, 'screen-cost-breakdown', 'Back')
  await tapButton(device, 'screen-round-status', 'Back')

  await tapButton(device, 'screen-decisions', 'Settings')
  await getScreen(device, 'screen-settings').getByTestId('open-privacy').click()
  await tapButton(device, 'screen-privacy', 'Back')
  await tapButton(device, 'screen-settings', 'Back')

  const record = await openRecord(device)
  await record.getByRole('button', { name: 'Agreed: Home aide' }).click()
  await expect(record.getByTestId('agreement-summary')).toBeVisible()
  await tapButton(device, 'screen-record', 'Add correction')
  await expectText(device, 'screen-correction', 'Your correction')
}
