import { verifyRecordExport } from '@kinpact/protocol'
import { createSimulatedMember, SAMPLE_DECISION, SAMPLE_FAMILY } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { getScreen } from '../support/device'
import { test } from '../support/fixtures'
import { answerRound, commitAnswers } from './steps/answers'
import { writeDraft } from './steps/draft'
import {
  acceptRoom,
  addCorrection,
  exportRecord,
  signAgreement,
  startSigning,
} from './steps/record'
import { enterJoinCode, joinRound, openResult, openRound, passDeadline } from './steps/round'
import { expectText, getMemberRow, tapButton } from './steps/screen'

const [ANA, BEN, CARLA] = SAMPLE_FAMILY
const NOTE = 'The move is in March.'
const CORRECTION = 'The move is in April, not March.'

test('three relatives go from an empty Home to a sealed record while a fourth never answers', async ({
  server,
  openDevice,
}) => {
  test.slow()
  const anaDevice = await openDevice()
  const benDevice = await openDevice()
  const carlaDevice = await openDevice()
  const devices = [anaDevice, benDevice, carlaDevice]

  await test.step('Ana opens a round, and three relatives join', async () => {
    await writeDraft(anaDevice, SAMPLE_DECISION)
    const joinCode = await openRound(anaDevice, 'Ana')
    await enterJoinCode(benDevice, joinCode)
    await joinRound(benDevice, 'Ben')
    await enterJoinCode(carlaDevice, joinCode)
    await joinRound(carlaDevice, 'Carla')
    await createSimulatedMember({ apiUrl: server.url, displayName: 'Dev' }).joinRound(joinCode)
  })

  await test.step('everyone but Dev commits', async () => {
    await answerRound(anaDevice, ANA)
    await commitAnswers(benDevice, BEN)
    await commitAnswers(carlaDevice, CARLA)
    await expectText(anaDevice, 'screen-round-status', '3 of 4 have answered')
  })

  await test.step('each device shows the same result after the deadline', async () => {
    passDeadline(server)
    for (const device of devices) {
      await expect(getMemberRow(device, 'Dev')).toContainText('No answer')
      const result = await openResult(device)
      await expect(result.getByTestId('result-verdict').getByRole('heading')).toHaveText(
        'Move in with family',
      )
      await expect(result.getByTestId('group-totals').getByText(/\d/)).toHaveText([
        '$2,800.00',
        '11',
        '1',
      ])
    }
  })

  await test.step('three signatures seal the record', async () => {
    await startSigning(anaDevice, NOTE)
    await expectText(anaDevice, 'screen-sign', 'You have signed')
    await signAgreement(benDevice)
    await expectText(benDevice, 'screen-sign', 'You have signed')
    await signAgreement(carlaDevice)
    for (const device of devices)
      await expectText(device, 'screen-sign', 'Sealed · signed by all 3')
  })

  await test.step('only Ana, who offered a room, is asked for it', async () => {
    await expect(anaDevice.getByTestId('room-question')).toBeVisible()
    for (const device of [benDevice, carlaDevice]) {
      await expectText(device, 'screen-sign', 'Nobody has taken the room yet')
      await expect(device.getByTestId('room-question')).toBeHidden()
    }
    await acceptRoom(anaDevice)
    await expectText(benDevice, 'screen-sign', 'Ana provides the room')
  })

  await test.step("Ben's correction reaches each device", async () => {
    for (const device of devices) await tapButton(device, 'screen-sign', 'View record')
    await addCorrection(benDevice, CORRECTION)
    for (const device of devices) {
      await expectText(device, 'screen-record', 'All 6 entries verified on this phone')
      await expect(getScreen(device, 'screen-record')).toContainText(CORRECTION)
    }
  })

  await test.step('each device exports the same verifiable record', async () => {
    const recordExport = await exportRecord(anaDevice)
    expect(verifyRecordExport(recordExport)).toMatchObject({ ok: true, isSealed: true })
    expect(recordExport.entries).toMatchObject([
      { body: { kind: 'agreement', note: NOTE } },
      { body: { kind: 'signature' } },
      { body: { kind: 'signature' } },
      { body: { kind: 'signature' } },
      { body: { kind: 'room_acceptance' }, signerKey: recordExport.round.organizerKey },
      { body: { kind: 'correction', correctsSeq: 1, text: CORRECTION } },
    ])
    expect(await exportRecord(benDevice)).toEqual(recordExport)
    expect(await exportRecord(carlaDevice)).toEqual(recordExport)
  })
})
