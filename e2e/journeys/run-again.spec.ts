import { LOW_CAPACITY_FAMILY } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { getScreen } from '../support/device'
import { createDecidedFamily, createFamily } from '../support/family'
import { test } from '../support/fixtures'
import { answerRound, commitAnswers } from './steps/answers'
import { changeMonthlyCost } from './steps/draft'
import { signAgreement, startSigning } from './steps/record'
import { openResult, openRound, openRoundStatus, passDeadline } from './steps/round'
import { expectText, getMemberRow, getTextField, tapButton } from './steps/screen'

test('when nothing fits, the family runs the round again with a lower cost and seals it', async ({
  server,
  openDevice,
}) => {
  test.slow()
  const { members } = await createDecidedFamily(server, {
    relatives: LOW_CAPACITY_FAMILY.slice(0, 3),
  })
  const [ana, ben, carla] = [members[0]!, members[1]!, members[2]!]
  const anaDevice = await openDevice({ member: ana })
  const benDevice = await openDevice({ member: ben })

  const joinCode = await test.step('Ana lowers a cost and opens a new round', async () => {
    await openRoundStatus(anaDevice)
    await expect(await openResult(anaDevice)).toContainText('No option fits declared capacity')
    await tapButton(anaDevice, 'screen-result', 'Run again')
    await changeMonthlyCost(anaDevice, 'Home aide, mornings', '1000')
    return openRound(anaDevice, 'Ana')
  })
  const { id: roundId } = await carla.joinRound(joinCode)

  await test.step('Ben joins with one tap, and his capacity is not prefilled', async () => {
    await tapButton(benDevice, 'screen-decisions', 'Join the new round')
    await tapButton(benDevice, 'screen-round-status', 'Give your answers')
    await expect(getTextField(getScreen(benDevice, 'screen-declare'), 'Money a month')).toHaveValue(
      '',
    )
  })

  await test.step('the same answers now cover the cheaper option', async () => {
    await commitAnswers(benDevice, ben.answers)
    await answerRound(anaDevice, ana.answers)
    await carla.commitAnswers(roundId, carla.answers)
    passDeadline(server)
    await carla.revealAnswers(roundId)
    for (const device of [anaDevice, benDevice]) {
      const verdict = (await openResult(device)).getByTestId('result-verdict')
      await expect(verdict.getByRole('heading')).toHaveText('Home aide, mornings')
    }
  })

  await test.step('three signatures seal the new round', async () => {
    await startSigning(anaDevice)
    await signAgreement(benDevice)
    await carla.signRecord(roundId)
    await expectText(anaDevice, 'screen-sign', 'Sealed · signed by all 3')
    await expectText(benDevice, 'screen-sign', 'Sealed · signed by all 3')
  })
})

test('any member can run a stalled round again when the organizer never returns', async ({
  server,
  openDevice,
}) => {
  const family = await createFamily(server)
  await family.commitAnswers()
  family.passDeadline()
  await family.revealAnswers(family.members.slice(1))
  family.passRevealWindow()
  const benDevice = await openDevice({ member: family.members[1] })
  const carlaDevice = await openDevice({ member: family.members[2] })
  await openRoundStatus(carlaDevice)

  await tapButton(benDevice, 'screen-decisions', 'Run again')
  await openRound(benDevice, 'Ben')

  await expectText(carlaDevice, 'screen-round-status', 'A new round has replaced this one')
  await tapButton(carlaDevice, 'screen-round-status', 'Join the new round')
  await expect(getMemberRow(carlaDevice, 'Ben')).toContainText('organizer')
  await expect(getMemberRow(benDevice, 'Carla')).toContainText('Not yet')
})
